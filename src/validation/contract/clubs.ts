import type { Call } from "./call";

export const clubCalls = {} as const satisfies Record<string, Call>;

export const clubRefusals = {} as const;
