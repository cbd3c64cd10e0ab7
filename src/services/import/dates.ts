import { toAsciiDigits } from "../../utils/typedNumbers";
import { withoutInvisibles } from "../../utils/typedText";
import { LANGUAGES } from "../../validation/basics";
import type { Column } from "./cells";
import { plainWord, type Row } from "./readTable";

const ORDERS = ["dmy", "mdy", "ymd"] as const;
type Order = (typeof ORDERS)[number];

/** A day in each order that can read it, as the instant of its midnight in UTC. */
type Readings = Partial<Record<Order, number>>;

const MONTH_FIRST = "AS FM GU MH MP PH PR UM US VI".split(" ");
const YEAR_FIRST = "CA CN HU JP KR LT MN SE TW ZA".split(" ");
/** A date that has lost its format shows as the days since then. */
const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;
const LONGEST = 80;
const TIME =
  /(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:([ap])\.? ?m\.?)? ?(z|utc|gmt)?(?:([+-])(\d\d):?(\d\d)?)?$/i;

const orderIn = (region: string | null): Order | undefined => {
  if (region === null) return undefined;
  if (YEAR_FIRST.includes(region)) return "ymd";
  return MONTH_FIRST.includes(region) ? "mdy" : "dmy";
};

const wordsIn = (text: string): string[] => (text.match(/[\p{L}\p{M}]{3,}/gu) ?? []).map(plainWord);

let monthNames: string[][] | undefined;

const monthNamed = (word: string): number[] => {
  if (!monthNames) {
    const formats = LANGUAGES.map(
      (language) => new Intl.DateTimeFormat(language, { day: "numeric", month: "long" }),
    );
    monthNames = Array.from({ length: 12 }, (_, month) =>
      formats.flatMap((format) => wordsIn(format.format(new Date(2000, month, 15)))),
    );
  }
  const months = monthNames.flatMap((names, index) =>
    names.some((name) => name.startsWith(word)) ? index + 1 : [],
  );
  return months.length === 1 ? months : [];
};

const dayOf = (years = "", months = "", days = ""): number | undefined => {
  if (!/^(19[7-9]\d|2\d{3}|\d\d)$/.test(years)) return undefined;
  const century = Number(years) < 70 ? 2000 : 1900;
  const [year, month] = [Number(years) + (years.length === 2 ? century : 0), Number(months) - 1];
  const day = new Date(Date.UTC(year, month, Number(days)));
  return day.getUTCFullYear() === year && day.getUTCMonth() === month ? day.getTime() : undefined;
};

const readingsOf = (text: string, usual: Order | undefined): Readings => {
  const numbers = /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [a = "", b, c] = numbers;
  const plainly = (day?: number): Readings => ({ dmy: day, mdy: day, ymd: day });
  if (/^[3-6]\d{4}$/.test(text)) return plainly(SPREADSHEET_DAY_ZERO + Number(text) * DAY_MS);
  if (numbers.length === 2) {
    // A weekday comes first, and the Spanish "mar" is both.
    const month = wordsIn(text).flatMap(monthNamed).at(-1)?.toString();
    return plainly(a.length === 4 ? dayOf(a, month, b) : dayOf(b, month, a));
  }
  if (numbers.length !== 3) return {};
  if (a.length === 4) return plainly(dayOf(a, b, c));
  const ymd = usual === "ymd" ? dayOf(a, b, c) : undefined;
  // Nobody puts the month first between dots.
  if (/\d\. ?\d/.test(text) && ymd === undefined) return plainly(dayOf(c, b, a));
  return { dmy: dayOf(c, b, a), mdy: dayOf(c, a, b), ymd };
};

/** A day with no time is taken at noon, which stays that day in most other zones. */
const instantOf = (day: number, time: string[] | null): number => {
  const [, hours = 12, minutes = 0, seconds = 0, fraction = 0, half, utc, sign, ...offset] =
    time ?? [];
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  const ms = Math.round(Number(`${seconds}.${fraction}`) * 1000);
  if (utc || sign) {
    const ahead = (Number(offset[0] ?? 0) * 60 + Number(offset[1] ?? 0)) * (sign === "-" ? -1 : 1);
    return day + (hour * 60 + Number(minutes) - ahead) * 60_000 + ms;
  }
  const date = new Date(day);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth()];
  return new Date(year, month, date.getUTCDate(), hour, Number(minutes)).getTime() + ms;
};

/** A cell's instant, to be asked for once every row has been read. */
export type When = () => number;

export type DateReader = (column: Column, row: Row) => When;

/**
 * Reads one file's dates. Where 04/01 reads both ways, a 13/01 anywhere in the file settles it, or
 * else the phone's region does.
 */
export const dateReader = (region: string | null): DateReader => {
  const usual = orderIn(region);
  const known = new Map<string, Readings>();
  let orders: readonly Order[] = ORDERS;

  const daysOf = (readings: Readings): number[] => {
    const left = usual && orders.includes(usual) ? [usual] : orders;
    return [...new Set(left.flatMap((order) => readings[order] ?? []))];
  };
  const settled =
    (instant: number): When =>
    () =>
      instant;

  return (column, row) => {
    const cell = column.text(row).trim();
    if (cell.length > LONGEST) return column.refuse(row, "date");
    const text = /^[ -~]*$/.test(cell) ? cell : toAsciiDigits(withoutInvisibles(cell));
    const time = TIME.exec(text);
    if (time && (Number(time[1]) > 23 || Number(time[2]) > 59)) return column.refuse(row, "date");
    const date = text.slice(0, time?.index);
    const readings = known.get(date) ?? readingsOf(date, usual);
    known.set(date, readings);
    orders = orders.filter((order) => readings[order] !== undefined);
    if (orders.length === 0) return column.refuse(row, "date");

    const { dmy, mdy, ymd } = readings;
    if (dmy !== undefined && dmy === mdy && dmy === ymd) return settled(instantOf(dmy, time));
    return () => {
      const [day = 0, other] = daysOf(readings);
      return other === undefined ? instantOf(day, time) : column.refuse(row, "twoWayDate");
    };
  };
};
