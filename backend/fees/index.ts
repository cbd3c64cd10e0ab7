import type { Resource } from "../http/route";

export const fees: Resource = () => {};
