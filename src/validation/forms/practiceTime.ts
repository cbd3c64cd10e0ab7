import { z } from "zod";

/** Monday first, numbered as `Date` numbers them. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;

export const practiceTimeSchema = z.object({
  weekday: z.literal(WEEKDAYS),
  time: z.iso.time({ precision: -1, error: "practiceTime" }),
});

export type PracticeTime = z.infer<typeof practiceTimeSchema>;
