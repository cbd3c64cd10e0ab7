import { z } from "zod";
import { idSchema, instantSchema } from "../basics";

export const badgeCodeSchema = z.enum([
  "firstSession",
  "sessions10",
  "sessions50",
  "sessions100",
  "shots1000",
  "shots10000",
  "firstMatch",
  "perfectShot",
  "series100",
  "noneBelow7",
  "streak4",
  "streak12",
  "goalMet",
]);

/** Stored and synced under its code. */
export const badgeSchema = z.object({
  userId: idSchema,
  code: badgeCodeSchema,
  earnedAt: instantSchema,
});

export type Badge = z.infer<typeof badgeSchema>;
