import type { Discipline } from "../../validation/basics";
import type { SessionPlan } from "../../validation/records/session";
import type { Programme } from "../../validation/records/simulatorRun";

export type CallCode =
  | "positions"
  | "startSighting"
  | "thirtySeconds"
  | "endSighting"
  | "startMatch"
  | "tenMinutes"
  | "fiveMinutes"
  | "stopUnload"
  | "loadFirstSeries"
  | "loadNextSeries"
  | "loadShot"
  | "start"
  | "stop"
  | "resultsFinal"
  | (typeof DECISIONS)[keyof typeof DECISIONS];

export type Step = {
  kind: "positions" | "sighting" | "wait" | "match" | "load" | "series" | "shot";
  /** Which series or shot of the final this is. */
  number?: number;
  seconds: number;
  /** In seconds from the step's start. "Stop" ends its own step, so a pause never holds it back. */
  calls: [at: number, code: CallCode][];
};

/** The call that ends each shot after which a place is decided. */
const DECISIONS = {
  12: "eighth",
  14: "seventh",
  16: "sixth",
  18: "fifth",
  20: "fourth",
  22: "bronze",
  24: "gold",
} as const;

const MINUTE = 60;

const wait = (seconds: number): Step => ({ kind: "wait", seconds, calls: [] });

const sighting = (seconds: number, end: CallCode): Step => ({
  kind: "sighting",
  seconds,
  calls: [
    [0, "startSighting"],
    [seconds - 30, "thirtySeconds"],
    [seconds, end],
  ],
});

const onCommand = (firing: Omit<Step, "calls">, load: CallCode, stop: CallCode): Step[] => [
  { kind: "load", seconds: 5, calls: [[0, load]] },
  {
    ...firing,
    calls: [
      [0, "start"],
      [firing.seconds, stop],
    ],
  },
];

const series = (number: number, load: CallCode): Step[] =>
  onCommand({ kind: "series", number, seconds: 250 }, load, "stop");

const singleShot = (number: number): Step[] =>
  onCommand(
    { kind: "shot", number, seconds: 50 },
    "loadShot",
    DECISIONS[number as keyof typeof DECISIONS] ?? "stop",
  );

const qualification = (): Step[] => [
  sighting(15 * MINUTE, "endSighting"),
  wait(30),
  {
    kind: "match",
    seconds: 75 * MINUTE,
    calls: [
      [0, "startMatch"],
      [65 * MINUTE, "tenMinutes"],
      [70 * MINUTE, "fiveMinutes"],
      [75 * MINUTE, "stopUnload"],
    ],
  },
];

const final = (discipline: Discipline): Step[] => [
  { kind: "positions", seconds: discipline === "rifle" ? 30 : 10, calls: [[0, "positions"]] },
  sighting(5 * MINUTE, "stopUnload"),
  wait(60),
  ...series(1, "loadFirstSeries"),
  wait(20),
  ...series(2, "loadNextSeries"),
  ...Array.from({ length: 14 }, (_, index) => [wait(20), ...singleShot(11 + index)]).flat(),
  { ...wait(20), calls: [[20, "resultsFinal"]] },
];

export const stepsOf = (programme: Programme, discipline: Discipline): Step[] =>
  programme === "final" ? final(discipline) : qualification();

/** A final is scored in decimals for both guns, and a qualification only for rifle. */
export const planOf = (programme: Programme, discipline: Discipline): SessionPlan => ({
  discipline,
  type: "match",
  plannedShots: programme === "final" ? 24 : 60,
  decimal: programme === "final" || discipline === "rifle",
});
