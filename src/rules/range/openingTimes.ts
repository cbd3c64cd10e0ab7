import type { Timetable } from "../../validation/contract/timetable";
import { daysAfter, type Span, spanOn, wallTimeAt, weekdayOf } from "./clubTime";

type OpeningTimes = {
  /** Whether the range stays shut for the whole of one of the club's days. */
  closedOn(date: string): boolean;
  /** Whether it is open throughout. Opening times that touch count as one, also across midnight. */
  covers(span: Span): boolean;
};

export const openingTimes = (zone: string, { hours, closedDates }: Timetable): OpeningTimes => {
  const spansOn = (date: string): Span[] => {
    if (closedDates.includes(date)) return [];
    if (hours.length === 0) return [spanOn(zone, date)];
    return hours
      .filter(({ weekday }) => weekday === weekdayOf(date))
      .map(({ opens, closes }) => spanOn(zone, date, opens, closes))
      .sort((a, b) => a.start - b.start);
  };
  // Placing a day on the club's clock is slow, and many bookings share a day.
  const known = new Map<string, Span[]>();
  const spansFrom = (date: string): Span[] => {
    const spans = known.get(date) ?? [date, daysAfter(date, 1)].flatMap(spansOn);
    known.set(date, spans);
    return spans;
  };
  return {
    closedOn: (date) => spansOn(date).length === 0,
    covers: ({ start, end }) =>
      spansFrom(wallTimeAt(zone, start).date).reduce(
        (until, open) => (open.start <= until ? Math.max(until, open.end) : until),
        start,
      ) >= end,
  };
};
