import { z } from "zod";
import { idSchema, instantSchema } from "../basics";

/** A booking's or a fee's reminder has the id of that booking or fee. */
export const reminderSchema = z.object({
  id: idSchema,
  userId: idSchema,
  fireAt: instantSchema,
  /** A practice's day and time on the clock, which hold in any time zone and outrank `fireAt`. */
  localTime: z.iso.datetime({ local: true, precision: -1 }).length(16).optional(),
  kind: z.enum(["booking", "fee", "practice"]),
  sent: z.boolean(),
});

export type Reminder = z.infer<typeof reminderSchema>;
