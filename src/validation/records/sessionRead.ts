import { z } from "zod";
import { idSchema, LIMITS } from "../basics";
import type { Session } from "./session";

export const MOST_FACTS = { held: 3, slipped: 4 };
export const MOST_KEY_SHOTS = 3;
export const MOST_COMPARED = 10;

/** A number of shots, or the number of a shot or series, counted from 1. */
const count = z.int().min(0).max(LIMITS.maxPlannedShots);
const numbers = z.array(count).min(1).max(LIMITS.maxPlannedShots);
/** A score, a total or a price in points, as a count of tenths. */
const tenths = z.int().min(0).max(10_000);
/** Points per shot, to two decimals. */
const average = z.number();
const hour = z.int().min(1).max(12);
/** The group's centre, in hundredths of a millimetre. */
const centre = z.object({ x: z.int(), y: z.int() });
/** Set where the fact is about the shots before or after the last move of the sights only. */
const sights = z.object({ side: z.enum(["before", "after"]), shot: count }).nullable();

const fact = <Code extends string, Figures extends z.ZodRawShape>(
  code: Code,
  figures: Figures,
): z.ZodObject<{ code: z.ZodLiteral<Code> } & Figures> =>
  z.object({ code: z.literal(code), ...figures });

const alike = fact("alike", { tenths });
/** Equal series are named together, and `gap` is to the average of the other full ones. */
const ranked = { series: numbers, total: tenths, gap: tenths };
/** The totals of the first and the last `half` of `count` full series. */
const halves = { count, half: count, first: tenths, last: tenths };
/** What some shots cost against the average of the `others`. */
const price = { cost: tenths, others: average };

const heldSchema = z.discriminatedUnion("code", [
  alike,
  fact("floor", { tenths }),
  fact("bestShots", { shots: numbers, tenths, gap: tenths }),
  fact("bestSeries", ranked),
  fact("equalSeries", { total: tenths }),
  fact("steady", { range: tenths }),
  fact("rise", halves),
  fact("tenRun", { from: count, to: count }),
  fact("recovered", { tenths }),
  fact("centred", { centre, sights }),
]);

const slippedSchema = z.discriminatedUnion("code", [
  alike,
  fact("weakShots", { shots: numbers, tenths, ...price }),
  fact("direction", {
    count,
    of: count,
    tenths,
    way: z.enum(["high", "highRight", "right", "lowRight", "low", "lowLeft", "left", "highLeft"]),
    from: hour,
    to: hour,
  }),
  fact("weakSeries", {
    ...ranked,
    end: z.enum(["start", "finish"]).nullable(),
    beyondChance: z.boolean(),
  }),
  fact("weakEnd", { end: z.enum(["start", "finish"]), count, average, ...price }),
  fact("fade", halves),
  fact("offCentre", { centre, cost: tenths, sights }),
  fact("tall", { cost: tenths, sights }),
  fact("wide", { cost: tenths, sights }),
]);

/** `usual` is what the same rank of shots or series averaged in the comparable sessions. */
const causeSchema = z.discriminatedUnion("code", [
  fact("shots", { count, total: tenths, usual: tenths }),
  fact("series", { series: count, total: tenths, usual: tenths }),
  fact("offCentre", { centredTotal: tenths }),
  fact("spread", { perShot: average }),
]);

const comparisonSchema = z.object({
  code: z.enum(["above", "slightlyAbove", "level", "slightlyBelow", "below"]),
  total: tenths,
  average: tenths,
  /** No comparable session scored as much. */
  best: z.boolean(),
  /** Scoring modes were mixed, so every total here is in whole rings. */
  mixed: z.boolean(),
  /** Where most of the difference lies. Null where there is too little to explain. */
  cause: causeSchema.nullable(),
});

/** Codes and numbers only, so that each reader gets the words of their own language. */
export const sessionReadSchema = z.object({
  sessionId: idSchema,
  held: z.array(heldSchema).max(MOST_FACTS.held),
  slipped: z.array(slippedSchema).max(MOST_FACTS.slipped),
  /** Places in the list of counted shots, from 0, the most telling first. */
  keyShotIdxs: z.array(count).max(MOST_KEY_SHOTS),
  flags: z.array(z.enum(["below7", "snatch"])).max(2),
  /** What best explains the snatch flag, where it is raised. Only `trigger` is a warning. */
  snatchCause: z.enum(["trigger", "offCentre", "chance"]).nullable(),
  comparedWith: z.int().min(0).max(MOST_COMPARED),
  /** Null where there were too few comparable sessions. */
  comparison: comparisonSchema.nullable(),
});

export type Held = z.infer<typeof heldSchema>;
export type Slipped = z.infer<typeof slippedSchema>;
export type Sights = z.infer<typeof sights>;
export type GapCause = z.infer<typeof causeSchema>;
export type Comparison = z.infer<typeof comparisonSchema>;
export type SessionRead = z.infer<typeof sessionReadSchema>;
export type SessionWithRead = Session & { read: SessionRead };
