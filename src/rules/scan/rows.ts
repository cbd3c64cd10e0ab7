import { toAsciiDigits } from "../../utils/typedNumbers";
import { MAX_TENTHS } from "../../validation/records/session";
import type { Line } from "./lines";

export type Row = {
  kind: "shot" | "sum";
  /** What stands before the figure: a shot's number and arrow, or a sum's label. */
  head: string;
  tenths: number;
  /** In whole rings, where the row says so: 1 for "10x", and 3 for "94-3x". */
  innerTens?: number;
};

/** A line that ends in a figure, and perhaps in a letter or a mark. A time or a date is none. */
const ROW = /^(|.*?[^\d.,:])(\d{1,4})(?:[.,](\d))? ?([a-z$§]?)[^\da-z]*$/i;
/** A decimal point that was read as a colon, or with a gap beside it. */
const LOOSE_POINT = /( \d+) ?[.,:] ?(\d\D*)$/;
/** A sum with its count of inner tens. */
const WITH_COUNT = /(\d+(?:[.,]\d)?) ?[-–—] ?(\d{1,2}) ?x\W*$/i;
const LABEL = /[a-z]{4}/i;
const ENLARGED = 1.6;

/** Takes the count off a sum. "12- 10x" is a shot and its arrow, since 12 holds no ten tens. */
const withoutCount = (text: string): { rest: string; count?: number } => {
  const [, figure, count] = WITH_COUNT.exec(text) ?? [];
  return figure && parseInt(figure, 10) >= Number(count) * 10
    ? { rest: text.replace(WITH_COUNT, "$1"), count: Number(count) }
    : { rest: text };
};

/** The counted shots and the sums. Sighters, headings and the enlarged last shot are left out. */
export const rowsOf = (lines: readonly Line[]): { rows: Row[]; decimal: boolean } => {
  const parsed = lines.flatMap(({ text, scale }) => {
    const { rest, count } = withoutCount(toAsciiDigits(text).replace(/[×*]$/, "x"));
    const [, head = "", whole, tenth, letter = ""] =
      ROW.exec(rest.replace(LOOSE_POINT, "$1.$2")) ?? [];
    // An x marks an inner ten, and any other letter a sighter.
    if (!whole || !/^x?$/i.test(letter)) return [];
    const marks = count ?? (letter && whole === "10" ? 1 : undefined);
    return { head: head.trim(), whole, tenth, marks, scale };
  });
  const decimal = parsed.filter(({ tenth }) => tenth).length > parsed.length / 3;

  const rows = parsed.flatMap(({ head, whole, tenth, marks, scale }, index): Row[] => {
    // The point is the first thing that a soft photo loses, and a decimal panel always shows one.
    const tenths = Number(whole + (tenth ?? (decimal ? "" : "0")));
    const row = { head, tenths, innerTens: decimal ? undefined : marks };
    if (tenths > MAX_TENTHS || LABEL.test(head)) return [{ ...row, kind: "sum" }];
    const repeatsLast = scale > ENLARGED || (head === "" && index === parsed.length - 1);
    return repeatsLast ? [] : [{ ...row, kind: "shot" }];
  });
  return { rows, decimal };
};
