import { z } from "zod";
import {
  disciplineSchema,
  handSchema,
  idSchema,
  instantSchema,
  LIMITS,
  longTextSchema,
  sessionTypeSchema,
} from "../basics";

export const MAX_TENTHS = 109;
export const SHOT_SOURCES = ["keypad", "voice", "plot", "scan"] as const;

const hundredths = z.int().min(-100_000).max(100_000);

/** Hundredths of a millimetre from the centre, x to the right and y up. */
const positionSchema = z.object({ x: hundredths, y: hundredths });

/** A shot's number and session are given by the list that holds it. */
export const shotSchema = z.object({
  /** Unique within its session. */
  id: z.int().min(0),
  /** The score, as an integer count of tenths. */
  tenths: z.int().min(0).max(MAX_TENTHS),
  innerTen: z.boolean(),
  position: positionSchema.nullable(),
  source: z.enum(SHOT_SOURCES),
  at: instantSchema,
  /** The position was placed from a direction, and not measured. */
  estimated: z.literal(true).optional(),
  /** The sights were moved after this shot. */
  sightsMoved: z.literal(true).optional(),
});

export const sessionPlanSchema = z.object({
  discipline: disciplineSchema,
  type: sessionTypeSchema,
  plannedShots: z.int().min(LIMITS.minPlannedShots).max(LIMITS.maxPlannedShots),
  decimal: z.boolean(),
});

export const sessionSchema = sessionPlanSchema.extend({
  id: idSchema,
  userId: idSchema,
  hand: handSchema,
  status: z.enum(["draft", "active", "finished"]),
  startedAt: instantSchema,
  finishedAt: instantSchema.nullable(),
  feeling: z.int().min(1).max(5).nullable(),
  note: longTextSchema,
  /** The counted shots, in firing order. */
  shots: z.array(shotSchema).max(LIMITS.maxPlannedShots),
  sighters: z.array(shotSchema).max(LIMITS.sighters),
});

/** What a list shows of a session, known without reading its shots. */
export const sessionSummarySchema = sessionSchema
  .omit({ shots: true, sighters: true })
  .extend({ shotCount: z.int().min(0), totalTenths: z.int().min(0), innerTens: z.int().min(0) });

export type Position = z.infer<typeof positionSchema>;
export type Shot = z.infer<typeof shotSchema>;
export type SessionPlan = z.infer<typeof sessionPlanSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type SessionSummary = z.infer<typeof sessionSummarySchema>;
