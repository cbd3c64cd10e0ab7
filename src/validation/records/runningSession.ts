import { z } from "zod";
import { sessionSchema, shotSchema } from "./session";

/** Takes `remove` shots out of a list at `index`, and puts `insert` in their place. */
const spliceSchema = z.object({
  list: z.enum(["shots", "sighters"]),
  index: z.int().min(0),
  remove: z.int().min(0),
  insert: z.array(shotSchema),
});

export const runningSessionSchema = z.object({
  session: sessionSchema,
  stage: z.enum(["sighting", "shooting", "debrief"]),
  /** True when the session is being logged after it was shot. */
  backdated: z.boolean(),
  /** What takes back each change, the latest last. */
  undo: z.array(spliceSchema),
});

export type Splice = z.infer<typeof spliceSchema>;
export type ShotList = Splice["list"];
export type RunningSession = z.infer<typeof runningSessionSchema>;
