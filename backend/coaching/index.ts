import type { Resource } from "../http/route";

export const coaching: Resource = () => {};
