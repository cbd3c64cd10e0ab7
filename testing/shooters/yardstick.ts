import { makeRead } from "../../src/rules/read/makeRead";
import type { Position } from "../../src/validation/records/session";
import type { SessionRead } from "../../src/validation/records/sessionRead";
import { buildSession, seededRandom } from "../builders/sessionBuilders";
import { type HabitName, HABITS } from "./habits";
import { type Fired, type Shooter, type Truth, TRUTHS, zeroAt } from "./truths";

/** The share of sessions that may show a false cause or false advice, and that must find a clear fault. */
export const MOST_FALSE = 0.08;
export const LEAST_FOUND = 0.9;

export type Cell = Omit<Shooter, "hand"> & { name: string; truth: Truth; habit: HabitName };

const rifle = (sigma: number, decimal = true) => ({ discipline: "rifle", decimal, sigma }) as const;
const pistol = (sigma: number) => ({ discipline: "pistol", decimal: false, sigma }) as const;

/** In 60 shots, these score about 630, 612, 560 in whole rings and 507; and 590, 570, 536 and 460. */
const LEVELS = [
  rifle(0.9),
  rifle(1.5),
  rifle(2.3, false),
  rifle(5),
  ...[4.2, 6.5, 10, 18].map(pistol),
];

export const CELLS: Cell[] = Object.entries(TRUTHS).flatMap(([name, truth]) =>
  (Object.keys(HABITS) as HabitName[]).flatMap((habit) =>
    LEVELS.flatMap((level) =>
      [20, 40, 60].map((count) => ({ name, truth, habit, count, ...level })),
    ),
  ),
);

const ALL_PLACED: HabitName[] = ["plotted", "slid"];
const BAD_SHOTS_PLACED: HabitName[] = [...ALL_PLACED, "below 10", "below 9", "worst sixth"];

/** Faults that the log shows well enough for silence to be a failure. */
export const CLEAR_FAULTS: Cell[] = [
  { name: "snatching", truth: TRUTHS.snatching, ...pistol(6.5), habits: BAD_SHOTS_PLACED },
  { name: "sights 1.1 mm off", truth: zeroAt([-0.78, -0.78]), ...rifle(1.3), habits: ALL_PLACED },
  { name: "2 mm up from shot 31", truth: zeroAt([0, 2], 30), ...rifle(1.2), habits: ALL_PLACED },
].flatMap(({ habits, ...cell }) => habits.map((habit) => ({ ...cell, habit, count: 60 })));

/** Every cause that the read names, and every claim about order, with whether it is true. */
const claimsOf = (read: SessionRead, { fault, zero, corrected }: Fired, habit: HabitName) => {
  const isTheWay = ({ x, y }: Position) =>
    zero !== undefined &&
    x * zero[0] + y * zero[1] > Math.SQRT1_2 * Math.hypot(x, y) * Math.hypot(...zero);
  const claims = [...read.held, ...read.slipped].flatMap((fact): [string, boolean][] => {
    switch (fact.code) {
      case "offCentre":
        return [
          fact.endedOff
            ? ["sights", isTheWay(fact.centre) && !corrected]
            : ["offset", isTheWay(fact.centre)],
        ];
      case "moved": {
        const away = corrected ? { x: -fact.by.x, y: -fact.by.y } : fact.by;
        return [["move", fault === "move" && isTheWay(away) && !(corrected && fact.endedOff)]];
      }
      case "fade":
        return fact.widened ? [["fade", fault === "fade"]] : [];
      case "weakSeries":
        return fact.beyondChance ? [["dip", fault === "fade" || fault === "move"]] : [];
      case "centred":
        return [["centred", zero === undefined]];
      case "tall":
      case "wide":
        return [["shape", false]];
      case "tenRun":
      case "weakEnd":
      case "recovered":
        return [["order", !habit.startsWith("cards")]];
      default:
        return [];
    }
  });
  if (read.snatchCause === "trigger") claims.push(["trigger", fault === "trigger"]);
  if (read.snatchCause === "offCentre") claims.push(["lean", zero !== undefined]);
  return claims;
};

/** The shares of sessions that found the fault and that said something false, and how often each claim was false. */
export type Outcome = {
  sessions: number;
  found: number;
  wrong: number;
  falseClaims: Record<string, number>;
};

/** Reads sessions of the cell, with either hand in turn, until there are `enough`. */
export const simulate = (
  { truth, habit, ...level }: Cell,
  seed: number,
  enough: (soFar: Outcome) => boolean,
): Outcome => {
  const random = seededRandom(seed);
  const falseClaims: Record<string, number> = {};
  for (let sessions = 1, found = 0, wrong = 0; ; sessions++) {
    const hand = sessions % 2 ? "right" : "left";
    const fired = truth(random, { ...level, hand });
    const { discipline, decimal } = level;
    const plotted = buildSession(fired.places, { discipline, decimal, hand });
    const read = makeRead({ ...plotted, shots: HABITS[habit](plotted, random) }, []);
    const claims = claimsOf(read, fired, habit);
    const untrue = claims.filter(([, holds]) => !holds);
    for (const [claim] of untrue) falseClaims[claim] = (falseClaims[claim] ?? 0) + 1;
    if (untrue.length > 0) wrong++;
    if (claims.some(([claim, holds]) => holds && claim === fired.fault)) found++;
    const outcome = { sessions, found: found / sessions, wrong: wrong / sessions, falseClaims };
    if (enough(outcome)) return outcome;
  }
};
