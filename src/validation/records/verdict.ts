import { z } from "zod";
import { idSchema, instantSchema, longTextSchema } from "../basics";

export const verdictSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  /** Null, like the name, once the coach has deleted their account. */
  coachId: idSchema.nullable(),
  coachName: z.string().nullable(),
  text: longTextSchema.trim().min(1, "required"),
  createdAt: instantSchema,
});

export type Verdict = z.infer<typeof verdictSchema>;
