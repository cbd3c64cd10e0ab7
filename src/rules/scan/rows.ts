import { toAsciiDigits } from "../../utils/typedNumbers";
import { MAX_TENTHS } from "../../validation/records/session";
import type { Line } from "./lines";

export type Row = {
  kind: "shot" | "sum";
  /** What stands before the figure: a shot's number and arrow, or a sum's label. */
  head: string;
  tenths: number;
};

/** A line that ends in a figure, and perhaps in a letter or a mark. A time or a date is none. */
const ROW = /^(|.*?[^\d.,:])(\d{1,4})(?:[.,](\d))? ?([a-z$§]?)[^\da-z]*$/i;
/** A decimal point that was read as a colon, or with a gap beside it. */
const LOOSE_POINT = /( \d+) ?[.,:] ?(\d\D*)$/;
const LABEL = /[a-z]{4}/i;
const ENLARGED = 1.6;

/** The counted shots and the sums. Sighters, headings and the enlarged last shot are left out. */
export const rowsOf = (lines: readonly Line[]): { rows: Row[]; decimal: boolean } => {
  const parsed = lines.flatMap(({ text, scale }) => {
    const tidy = toAsciiDigits(text).replace(LOOSE_POINT, "$1.$2");
    const [, head = "", whole, tenth, letter = ""] = ROW.exec(tidy) ?? [];
    // An x marks an inner ten, and any other letter a sighter.
    return whole && /^x?$/i.test(letter) ? { head: head.trim(), whole, tenth, scale } : [];
  });
  const decimal = parsed.filter(({ tenth }) => tenth).length > parsed.length / 3;

  const rows = parsed.flatMap(({ head, whole, tenth, scale }, index): Row[] => {
    // The point is the first thing that a soft photo loses, and a decimal panel always shows one.
    const tenths = Number(whole + (tenth ?? (decimal ? "" : "0")));
    if (tenths > MAX_TENTHS || LABEL.test(head)) return [{ kind: "sum", head, tenths }];
    const repeatsLast = scale > ENLARGED || (head === "" && index === parsed.length - 1);
    return repeatsLast ? [] : [{ kind: "shot", head, tenths }];
  });
  return { rows, decimal };
};
