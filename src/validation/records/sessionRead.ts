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
/**
 * Set where the sights were moved after `shot`, and the fact is about one side of that only: the
 * shots `from` that one up to the move, or `from` the move to the end.
 */
const sights = z.object({ side: z.enum(["before", "after"]), shot: count, from: count }).nullable();
/** Set where only some `of` the hits have a direction. */
const basis = z.object({ placed: count, of: count }).nullable();
/** The latest shots still sat off centre. */
const endedOff = z.boolean();
const way = z.enum([
  "high",
  "highRight",
  "right",
  "lowRight",
  "low",
  "lowLeft",
  "left",
  "highLeft",
]);
const end = z.enum(["start", "finish"]);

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
  /** `within` is the centre's distance from the middle, plus what rough directions leave open. */
  fact("centred", { centre, within: z.int().min(0), sights, basis }),
]);

const slippedSchema = z.discriminatedUnion("code", [
  alike,
  fact("weakShots", { shots: numbers, tenths, ...price }),
  fact("direction", { count, of: count, tenths, way, from: hour, to: hour }),
  fact("weakSeries", { ...ranked, end: end.nullable(), beyondChance: z.boolean() }),
  fact("weakEnd", { end, count, average, ...price }),
  /** A fall in score. It has `widened` where the positions show that the group grew. */
  fact("fade", { ...halves, widened: z.boolean() }),
  fact("offCentre", { centre, endedOff, cost: tenths, sights, basis }),
  /** From about `shot` on. The cost is that of sitting off centre, before or after. */
  fact("moved", {
    shot: count,
    by: centre,
    asTight: z.boolean(),
    endedOff,
    cost: tenths,
    sights,
    basis,
  }),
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

/** A slip of this session that shows in `count` `of` the like sessions, this one included. */
const recurringSchema = z.object({
  slip: z.discriminatedUnion("code", [
    fact("weakSeries", { series: count }),
    fact("direction", { way }),
    fact("weakEnd", { end }),
  ]),
  count,
  of: count,
});

/** Codes and numbers only, so that each reader gets the words of their own language. */
export const sessionReadSchema = z.object({
  sessionId: idSchema,
  held: z.array(heldSchema).max(MOST_FACTS.held),
  slipped: z.array(slippedSchema).max(MOST_FACTS.slipped),
  /** Places in the list of counted shots, from 0, the most telling first. */
  keyShotIdxs: z.array(count).max(MOST_KEY_SHOTS),
  flags: z.array(z.enum(["below7", "snatch"])).max(2),
  /**
   * What best explains the snatch flag, where it is raised. Only `trigger` is a warning. It is
   * `unclear` where chance is unlikely, and the log cannot tell the trigger from the sights.
   */
  snatchCause: z.enum(["trigger", "offCentre", "chance", "unclear"]).nullable(),
  comparedWith: z.int().min(0).max(MOST_COMPARED),
  /** Null where there were too few comparable sessions. */
  comparison: comparisonSchema.nullable(),
  recurring: recurringSchema.nullable(),
});

export type Held = z.infer<typeof heldSchema>;
export type Slipped = z.infer<typeof slippedSchema>;
export type Sights = z.infer<typeof sights>;
export type Basis = z.infer<typeof basis>;
export type Recurring = z.infer<typeof recurringSchema>;
export type GapCause = z.infer<typeof causeSchema>;
export type Comparison = z.infer<typeof comparisonSchema>;
export type SessionRead = z.infer<typeof sessionReadSchema>;
export type SessionWithRead = Session & { read: SessionRead };
