import type { Resource } from "../http/route";

export const billing: Resource = () => {};
