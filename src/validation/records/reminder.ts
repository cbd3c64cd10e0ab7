import { z } from "zod";
import { idSchema, instantSchema } from "../basics";

/** A booking's or a fee's reminder has the id of that booking or fee. */
export const reminderSchema = z.object({
  id: idSchema,
  userId: idSchema,
  fireAt: instantSchema,
  kind: z.enum(["booking", "fee", "practice"]),
  sent: z.boolean(),
});

export type Reminder = z.infer<typeof reminderSchema>;
