import { z } from "zod";
import { daySchema, idSchema, LIMITS } from "../basics";
import {
  clubDateSchema,
  clubTimeSchema,
  laneSchema,
  memberNameSchema,
  RANGE_LIMITS,
} from "../rangeBasics";
import { timezoneSchema } from "../forms/clubInput";
import type { RestCall } from "./restCall";
import { gunSchema } from "./guns";
import { emptyReply, idParams, pageOf, pageQuery, wireInstant } from "./wire";

export const bookingInputSchema = z.object({
  lane: laneSchema,
  date: clubDateSchema,
  time: clubTimeSchema,
  minutes: z
    .int()
    .min(RANGE_LIMITS.minBookingMinutes)
    .max(RANGE_LIMITS.maxBookingMinutes)
    .default(60),
  gunId: idSchema.nullable().default(null),
  /** 1 is a single booking. */
  weeks: z.int().min(1).max(LIMITS.weeklyRepeats).default(1),
});

const bookingRequestSchema = bookingInputSchema.extend({ id: idSchema });

const bookingSchema = z.object({
  id: idSchema,
  clubId: idSchema,
  userId: idSchema.nullable(),
  userName: memberNameSchema,
  lane: z.int(),
  start: wireInstant,
  end: wireInstant,
  gunId: idSchema.nullable(),
  gunLabel: z.string().nullable(),
  gunStatus: gunSchema.shape.status.nullable(),
  recurrenceId: idSchema.nullable(),
  status: z.enum(["booked", "cancelled"]),
  /** What has come in its way since it was made: the timetable, or a competition on its lane. */
  clash: z.enum(["closed", "competition"]).nullable(),
});

/** The soonest hundred at most. */
export const clashesSchema = z.array(bookingSchema);

const relayLaneSchema = z.object({
  competitionId: idSchema,
  competitionName: z.string(),
  relay: z.int(),
  lane: z.int(),
  start: wireInstant,
  end: wireInstant,
});

export type BookingRequest = z.output<typeof bookingRequestSchema>;
export type RelayLane = z.output<typeof relayLaneSchema>;
export type Booking = z.output<typeof bookingSchema>;

export const bookingCalls = {
  listBookings: {
    method: "GET",
    path: "/bookings",
    summary:
      "List one's own bookings, with any that an admin cancelled: upcoming soonest first, or past latest first",
    access: "member",
    query: pageQuery.extend({ when: z.enum(["upcoming", "past"]).default("upcoming") }),
    response: pageOf(bookingSchema),
  },
  bookLane: {
    method: "POST",
    path: "/bookings",
    summary: "Book a lane, once or weekly, at a date and time on the club's clock",
    access: "member",
    body: bookingRequestSchema,
    response: z.object({ bookings: z.array(bookingSchema) }),
  },
  cancelBooking: {
    method: "POST",
    path: "/bookings/:id/cancel",
    summary: "Cancel a booking, or it and the rest of its series; an admin can cancel anyone's",
    access: "member",
    params: idParams,
    body: z.object({ following: z.boolean().default(false) }),
    response: emptyReply,
  },
  getDayBoard: {
    method: "GET",
    path: "/board",
    summary:
      "List the bookings, competition lanes and closed dates that touch a day, in the club's time zone or another",
    access: "member",
    query: z.object({ date: clubDateSchema, timezone: timezoneSchema.optional() }),
    response: z.object({
      lanes: z.int(),
      bookings: z.array(bookingSchema),
      relayLanes: z.array(relayLaneSchema),
      closedDates: z.array(daySchema),
    }),
  },
} as const satisfies Record<string, RestCall>;

export const bookingRefusals = {
  laneTaken: 409,
  gunTaken: 409,
  gunUnavailable: 409,
  noSuchLane: 409,
  rangeClosed: 409,
  timeSkipped: 409,
  bookingOver: 409,
} as const;
