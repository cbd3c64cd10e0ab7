import type { Resource } from "../http/route";

export const competitions: Resource = () => {};
