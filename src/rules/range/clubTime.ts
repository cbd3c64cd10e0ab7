import { tzOffset } from "@date-fns/tz/tzOffset";

export const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

/** What a clock on the club's wall shows: `YYYY-MM-DD` and `HH:mm`. */
type WallTime = { date: string; time: string };

const offsetAt = (zone: string, instant: number): number =>
  Math.round(tzOffset(zone, new Date(instant)) * MINUTE);

const clocks = new Map<string, Intl.DateTimeFormat>();

/** The booking form runs this on the phone, where `tzOffset` needs more of Intl than Hermes has. */
export const wallTimeAt = (zone: string, instant: number): WallTime => {
  const clock =
    clocks.get(zone) ??
    new Intl.DateTimeFormat("en-GB", {
      timeZone: zone,
      hourCycle: "h23",
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
    });
  clocks.set(zone, clock);
  const { year, month, day, hour, minute } = Object.fromEntries(
    clock.formatToParts(instant).map(({ type, value }) => [type, value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
};

/**
 * When the club's clock shows this time. Where daylight saving shows it twice, that is the first.
 * A skipped time moves on by the length of the gap.
 */
export const instantAt = (zone: string, { date, time }: WallTime): number => {
  const asUtc = Date.parse(`${date}T${time}Z`);
  const byEarlierOffset = asUtc - offsetAt(zone, asUtc - DAY);
  const byLaterOffset = asUtc - offsetAt(zone, asUtc + DAY);
  const fits = (instant: number): boolean => instant + offsetAt(zone, instant) === asUtc;
  return !fits(byEarlierOffset) && fits(byLaterOffset) ? byLaterOffset : byEarlierOffset;
};

export const isSkipped = (zone: string, wall: WallTime): boolean => {
  const { date, time } = wallTimeAt(zone, instantAt(zone, wall));
  return date !== wall.date || time !== wall.time;
};

export const daysAfter = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

/** 1 for Monday to 7 for Sunday. */
export const weekdayOf = (date: string): number => new Date(date).getUTCDay() || 7;

/** From `start` up to, and without, `end`. */
export type Span = { start: number; end: number };

const MIDNIGHT = "00:00";

/** A span that closes at 00:00 runs to the end of the day. */
export const spanOn = (zone: string, date: string, opens = MIDNIGHT, closes = MIDNIGHT): Span => ({
  start: instantAt(zone, { date, time: opens }),
  end: instantAt(zone, { date: closes === MIDNIGHT ? daysAfter(date, 1) : date, time: closes }),
});

/** From the first start to the last end. There must be at least one span. */
export const spanOver = (spans: readonly Span[]): Span => ({
  start: spans.reduce((first, { start }) => Math.min(first, start), Infinity),
  end: spans.reduce((last, { end }) => Math.max(last, end), 0),
});

export const spanFrom = (start: number): Span => ({ start, end: Number.MAX_SAFE_INTEGER });
