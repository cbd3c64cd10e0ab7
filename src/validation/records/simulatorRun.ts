import { z } from "zod";
import { disciplineSchema, idSchema } from "../basics";

export const PROGRAMMES = ["qualification", "final"] as const;

/** All that is needed to tell where a programme stands at any instant. It stays on its phone. */
export const simulatorRunSchema = z.object({
  programme: z.enum(PROGRAMMES),
  discipline: disciplineSchema,
  /** The instant of the programme's second 0, moved on by the length of each pause. */
  origin: z.number(),
  /** How many steps run before it holds. */
  holdAfter: z.int().min(1).nullable(),
  /** The session that logs it, once there is one. */
  sessionId: idSchema.optional(),
});

export type Run = z.infer<typeof simulatorRunSchema>;
export type Programme = Run["programme"];
