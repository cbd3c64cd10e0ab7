export type RangeTables = Record<never, never>;
