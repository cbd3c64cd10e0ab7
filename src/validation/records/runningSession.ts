import { z } from "zod";
import { idSchema, instantSchema } from "../basics";
import { sessionSchema, shotSchema } from "./session";

/** Takes `remove` shots out of a list at `index`, and puts `insert` in their place. */
const spliceSchema = z.object({
  list: z.enum(["shots", "sighters"]),
  index: z.int().min(0),
  remove: z.int().min(0),
  insert: z.array(shotSchema),
});

const stageSchema = z.enum(["sighting", "shooting", "debrief"]);

/** What one Undo takes back: a change of shots, the sights' mark, or the start of the count. */
const stepSchema = z.object({
  kind: z.enum(["shots", "sights", "countStart"]),
  splices: z.array(spliceSchema),
});

const undoStepSchema = stepSchema.extend({
  /** The change was made while sighting. */
  sighting: z.boolean(),
});

/** One entry of the running session's journal: a step, or with none an Undo. */
export const moveSchema = z.object({
  step: stepSchema.nullable(),
  /** The step is part of the one before, and is taken back with it. */
  joins: z.literal(true).optional(),
  stage: stageSchema,
  activeAt: instantSchema,
});

export const runningSessionSchema = z.object({
  session: sessionSchema,
  stage: stageSchema,
  /** The debrief was reached from the sighters, and Back leads there. */
  fromSighting: z.boolean().optional(),
  /** True when the session is being logged after it was shot. */
  backdated: z.boolean(),
  /** How far edits have moved the session's times back from the phone's clock. */
  shift: z.int(),
  /** By the phone's clock, when it last had a shot or was taken up. */
  activeAt: instantSchema,
  /** By the phone's clock, when counting began in this sitting. */
  countingFrom: z.int(),
  /** What takes back each change, the latest last. Its splices apply from last to first. */
  undo: z.array(undoStepSchema),
  reopened: z
    .object({
      /** The finished copy as it was then. */
      base: sessionSchema,
      /** The id to finish under, should that copy be deleted or not merge. */
      spareId: idSchema,
    })
    .optional(),
});

export type Splice = z.infer<typeof spliceSchema>;
export type ShotList = Splice["list"];
export type Stage = z.infer<typeof stageSchema>;
export type Step = z.infer<typeof stepSchema>;
export type UndoStep = z.infer<typeof undoStepSchema>;
export type Move = z.infer<typeof moveSchema>;
export type RunningSession = z.infer<typeof runningSessionSchema>;
