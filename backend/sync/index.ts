import type { Resource } from "../http/route";

export const sync: Resource = () => {};
