import type { Resource } from "../http/route";

export const premium: Resource = () => {};
