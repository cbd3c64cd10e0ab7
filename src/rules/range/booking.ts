import { BOOKING_LEAD_MS } from "../reminders/plan";
import type { BookingRequest } from "../../validation/contract/bookings";
import type { Timetable } from "../../validation/contract/timetable";
import { daysAfter, instantAt, isSkipped, MINUTE, type Span } from "./clubTime";
import { openingTimes } from "./openingTimes";

type Slot = Span & { date: string };
type OnLane = Span & { lane: number };
type Held = OnLane & { gunId?: string | null };
type Wish = Omit<BookingRequest, "id">;

type BookingFault = {
  code: "bookingOver" | "timeSkipped" | "rangeClosed" | "laneTaken" | "gunTaken";
  dates: string[];
};

/** Each week is placed by the club's clock, so 18:00 stays 18:00 across daylight saving. */
export const weeklySlots = (zone: string, { date, time, minutes, weeks }: Wish): Slot[] =>
  Array.from({ length: weeks }, (_, week) => {
    const day = daysAfter(date, 7 * week);
    const start = instantAt(zone, { date: day, time });
    return { date: day, start, end: start + minutes * MINUTE };
  });

const overlap = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

export const laneClash = (a: OnLane, b: OnLane): boolean => a.lane === b.lane && overlap(a, b);

type Range = { zone: string; timetable: Timetable; held: readonly Held[]; now: number };

/** The first reason to refuse a booking, with every date of its series that the reason touches. */
export const bookingFault = (
  wish: Wish,
  { zone, timetable, held, now }: Range,
): BookingFault | undefined => {
  const { covers } = openingTimes(zone, timetable);
  const during = (slot: Slot): Held[] => held.filter((other) => overlap(slot, other));
  const checks: [BookingFault["code"], (slot: Slot) => boolean][] = [
    ["bookingOver", ({ end }) => end <= now],
    ["timeSkipped", ({ date }) => isSkipped(zone, { date, time: wish.time })],
    ["rangeClosed", (slot) => !covers(slot)],
    ["laneTaken", (slot) => during(slot).some(({ lane }) => lane === wish.lane)],
    ["gunTaken", (slot) => during(slot).some(({ gunId }) => gunId && gunId === wish.gunId)],
  ];
  const slots = weeklySlots(zone, wish);
  for (const [code, fails] of checks) {
    const dates = slots.filter(fails).map(({ date }) => date);
    if (dates.length > 0) return { code, dates };
  }
  return undefined;
};

/** A booking made less than an hour ahead needs no reminder. */
export const bookingReminderAt = (start: number, now: number): number | undefined =>
  start - BOOKING_LEAD_MS > now ? start - BOOKING_LEAD_MS : undefined;
