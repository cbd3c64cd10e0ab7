import { z } from "zod";
import { daySchema, disciplineSchema, idSchema, LIMITS } from "../basics";

export const goalSchema = z.object({
  id: idSchema,
  userId: idSchema,
  metric: z.enum(["avgSeries", "total", "below7Count"]),
  discipline: disciplineSchema,
  /** Whether decimal or whole-ring sessions count; the two are never pooled. */
  decimal: z.boolean(),
  /** Set for `total` only. */
  shotCount: z.int().min(1).max(LIMITS.maxPlannedShots).nullable(),
  /** Tenths of the metric's unit, so 620.5 points is 6205 and two shots are 20. */
  targetTenths: z.int().min(0).max(6540),
  /** The first day whose sessions count. */
  from: daySchema,
  deadline: daySchema,
  /** For the server to keep. What the app shows comes from the sessions. */
  achieved: z.boolean(),
});

export type Goal = z.infer<typeof goalSchema>;
