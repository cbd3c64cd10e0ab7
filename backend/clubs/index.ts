import type { Resource } from "../http/route";

export const clubs: Resource = () => {};
