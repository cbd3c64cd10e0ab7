import { parseISO } from "date-fns/parseISO";
import { useTranslation } from "react-i18next";
import { averageOf } from "../rules/stats/average";
import type { SessionSummary, Shot } from "../validation/records/session";

export type Format = {
  /** A fixed number of decimals, with the language's decimal mark. */
  number(value: number, decimals?: number): string;
  /** "10.4" in decimal scoring and "10" in whole rings. */
  score(tenths: number, decimal: boolean): string;
  /** A score with its inner-ten mark: "10.4*" in decimal scoring and "X" in whole rings. */
  shot(shot: Pick<Shot, "tenths" | "innerTen">, decimal: boolean): string;
  /** The same where room is short: "10.4", and still "X". */
  bareShot: Format["shot"];
  /** A total as results lists write it: "616.4" or "564-17x". */
  result(session: Pick<SessionSummary, "totalTenths" | "innerTens" | "decimal">): string;
  /** The exact average per shot, to two decimals. */
  average(totalTenths: number, shots: number): string;
  decimalMark: string;
  money(cents: number): string;
  /** An instant's day in the phone's zone, or a `YYYY-MM-DD` day. */
  day(when: number | string): string;
  time(instant: number, timeZone?: string): string;
  dayAndTime(instant: number): string;
};

const createFormat = (language: string): Format => {
  // The sport is international, so English takes day-first dates and the 24-hour clock.
  const locale = language === "en" ? "en-GB" : language;
  const decimalMark = new Intl.NumberFormat(locale).format(0.5).charAt(1);
  const euros = new Intl.NumberFormat(locale, { style: "currency", currency: "EUR" });
  const days = new Intl.DateTimeFormat(locale, { year: "numeric", month: "short", day: "numeric" });
  const clock = { hour: "2-digit", minute: "2-digit", hourCycle: "h23" } as const;
  // Making a formatter is slow, and a day board shows hundreds of times.
  const clocks = new Map<string | undefined, Intl.DateTimeFormat>();

  const number: Format["number"] = (value, decimals = 0) => {
    const scale = 10 ** decimals;
    return (Math.round(value * scale) / scale).toFixed(decimals).replace(".", decimalMark);
  };
  const score: Format["score"] = (tenths, decimal) => number(tenths / 10, decimal ? 1 : 0);
  const day: Format["day"] = (when) =>
    days.format(typeof when === "string" ? parseISO(when) : when);
  const time: Format["time"] = (instant, timeZone) => {
    const times =
      clocks.get(timeZone) ??
      new Intl.DateTimeFormat(locale, timeZone ? { ...clock, timeZone } : clock);
    clocks.set(timeZone, times);
    return times.format(instant);
  };

  return {
    number,
    score,
    day,
    time,
    decimalMark,
    bareShot: ({ tenths, innerTen }, decimal) =>
      innerTen && !decimal ? "X" : score(tenths, decimal),
    shot: ({ tenths, innerTen }, decimal) =>
      innerTen ? (decimal ? `${score(tenths, true)}*` : "X") : score(tenths, decimal),
    result: ({ totalTenths, innerTens, decimal }) =>
      score(totalTenths, decimal) + (decimal ? "" : `-${innerTens}x`),
    average: (totalTenths, shots) => number(averageOf(totalTenths, shots), 2),
    money: (cents) => euros.format(cents / 100),
    dayAndTime: (instant) => `${day(instant)} ${time(instant)}`,
  };
};

const formats = new Map<string, Format>();

/** An Intl formatter keeps the zone that it was made in, so one is kept for each UTC offset. */
export const formatFor = (language: string): Format => {
  const key = `${language} ${new Date().getTimezoneOffset()}`;
  const format = formats.get(key) ?? createFormat(language);
  formats.set(key, format);
  return format;
};

export const useFormat = (): Format => formatFor(useTranslation().i18n.language);
