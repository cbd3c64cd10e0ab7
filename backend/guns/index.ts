import type { Resource } from "../http/route";

export const guns: Resource = () => {};
