import type { Call } from "./call";

export const rangeCalls = {} as const satisfies Record<string, Call>;

export const rangeRefusals = {} as const;
