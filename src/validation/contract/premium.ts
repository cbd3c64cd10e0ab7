import type { Call } from "./call";

export const premiumCalls = {} as const satisfies Record<string, Call>;

export const premiumRefusals = {} as const;
