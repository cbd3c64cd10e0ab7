import { z } from "zod";
import { clubDateSchema, clubTimeSchema, RANGE_LIMITS } from "../rangeBasics";
import { clashesSchema } from "./bookings";
import type { RestCall } from "./restCall";
import { seenOf } from "./seen";

/** `weekday` is 1 for Monday to 7 for Sunday. Closing at 00:00 is closing at the end of the day. */
export const openingSchema = z
  .object({ weekday: z.int().min(1).max(7), opens: clubTimeSchema, closes: clubTimeSchema })
  .refine(({ opens, closes }) => closes > opens || closes === "00:00", {
    path: ["closes"],
    error: "closesFirst",
  });

export const timetableSchema = z.object({
  hours: z.array(openingSchema).max(RANGE_LIMITS.openingTimes),
  closedDates: z.array(clubDateSchema).max(RANGE_LIMITS.closedDates),
});

const timetableSaveSchema = timetableSchema.extend({
  seen: seenOf(timetableSchema),
  askFirst: z.boolean().optional(),
});

/** `clashes` are the coming bookings that it leaves outside the open hours. Only admins get them. */
const withClashesSchema = timetableSchema.extend({ clashes: clashesSchema });

export type Opening = z.output<typeof openingSchema>;
export type Timetable = z.output<typeof timetableSchema>;
export type TimetableSave = z.output<typeof timetableSaveSchema>;

export const timetableCalls = {
  getTimetable: {
    method: "GET",
    path: "/timetable",
    summary: "Read the weekly open hours and the closed dates",
    access: "member",
    response: withClashesSchema,
  },
  saveTimetable: {
    method: "PUT",
    path: "/timetable",
    summary: "Replace the weekly open hours and the closed dates",
    access: "admin",
    body: timetableSaveSchema,
    response: withClashesSchema,
  },
} as const satisfies Record<string, RestCall>;

export const timetableRefusals = { shutsOutBookings: 409, opensAlways: 409 } as const;
