import type { Call } from "./call";

export const syncCalls = {} as const satisfies Record<string, Call>;

export const syncRefusals = {} as const;
