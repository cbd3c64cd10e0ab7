import { z } from "zod";
import { idSchema, LIMITS } from "../basics";
import type { Session } from "./session";

export const MOST_FACTS = 3;
export const MOST_KEY_SHOTS = 3;
export const MOST_COMPARED = 10;

/** A number of shots, or the number of a shot or series, counted from 1. */
const count = z.int().min(0).max(LIMITS.maxPlannedShots);
/** A score, a total or a price in points, as a count of tenths. */
const tenths = z.int().min(0).max(10_000);
/** From the face's centre to the group's: hundredths of a millimetre, and a direction on a clock. */
const offset = { distance: z.int().min(0).max(150_000), clock: z.int().min(1).max(12) };

const fact = <Code extends string, Numbers extends z.ZodRawShape>(
  code: Code,
  numbers: Numbers,
): z.ZodObject<{ code: z.ZodLiteral<Code> } & Numbers> =>
  z.object({ code: z.literal(code), ...numbers });

const heldSchema = z.discriminatedUnion("code", [
  fact("perfect", { tenths }),
  fact("floor", { tenths }),
  fact("mostly", { count, tenths }),
  fact("bestShot", { shot: count, tenths, lead: tenths }),
  fact("bestSeries", { series: count, total: tenths, tens: count }),
  fact("steady", { count, low: tenths, high: tenths }),
  fact("rise", { series: count, first: tenths, last: tenths }),
  fact("centred", offset),
]);

const slippedSchema = z.discriminatedUnion("code", [
  fact("misses", { count, cost: tenths, dropped: tenths }),
  fact("oneShot", { shot: count, tenths, cost: tenths, dropped: tenths }),
  fact("lowShots", { count, tenths, cost: tenths, dropped: tenths }),
  fact("weakSeries", { series: count, total: tenths, cost: tenths }),
  fact("fade", { series: count, first: tenths, last: tenths }),
  fact("offCentre", { ...offset, cost: tenths }),
  fact("tall", { cost: tenths }),
  fact("wide", { cost: tenths }),
]);

const comparisonSchema = z.object({
  code: z.enum(["above", "slightlyAbove", "level", "slightlyBelow", "below"]),
  total: tenths,
  average: tenths,
  /** No comparable session scored as much. */
  best: z.boolean(),
  /** Scoring modes were mixed, so `total` and `average` are in whole rings. */
  mixed: z.boolean(),
});

/** Codes and integers only, so that each reader gets the words of their own language. */
export const sessionReadSchema = z.object({
  sessionId: idSchema,
  held: z.array(heldSchema).max(MOST_FACTS),
  slipped: z.array(slippedSchema).max(MOST_FACTS),
  /** Places in the list of counted shots, from 0, the most telling first. */
  keyShotIdxs: z.array(count).max(MOST_KEY_SHOTS),
  flags: z.array(z.enum(["below7", "snatch"])).max(2),
  comparedWith: z.int().min(0).max(MOST_COMPARED),
  /** Null where there were too few comparable sessions. */
  comparison: comparisonSchema.nullable(),
});

export type Held = z.infer<typeof heldSchema>;
export type Slipped = z.infer<typeof slippedSchema>;
export type Comparison = z.infer<typeof comparisonSchema>;
export type SessionRead = z.infer<typeof sessionReadSchema>;
export type SessionWithRead = Session & { read: SessionRead };
