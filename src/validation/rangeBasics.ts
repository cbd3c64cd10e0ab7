import { z } from "zod";
import { daySchema, LIMITS } from "./basics";

export const RANGE_LIMITS = {
  minBookingMinutes: 15,
  maxBookingMinutes: 720,
  openingTimes: 70,
  closedDates: 366,
  feeCents: 10_000_000,
  feesAtOnce: 1000,
  totalTenths: 6540,
} as const;

/** A date on the club's calendar. The bounds catch a year typed with too few digits. */
export const clubDateSchema = daySchema.refine((date) => date >= "2000" && date < "2100", "year");

/** `HH:mm` on the club's clock. */
export const clubTimeSchema = z.iso.time({ precision: -1, error: "time" });

export const laneSchema = z.int().min(1).max(LIMITS.lanes);

/** Null for someone who has deleted their account. */
export const memberNameSchema = z.string().nullable();
