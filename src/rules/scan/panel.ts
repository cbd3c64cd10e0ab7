import { sum } from "../../utils/numbers";
import { SERIES_LENGTH } from "../shots/scoring";
import { stripsOf } from "./columns";
import { linesOf, type Word } from "./lines";
import { type Row, rowsOf } from "./rows";

export type PanelShot = {
  number: number;
  tenths: number;
  /** Known only on a whole-ring panel that marks its inner tens. */
  innerTen?: boolean;
  /** A sum on the panel covers it, and is exact. */
  checked: boolean;
};

/** The consecutive shots on show, some or all of which add up to what the panel itself says. */
export type Panel = {
  shots: PanelShot[];
  /** The panel's own total, or the sum of the subtotals that were checked. */
  totalTenths: number;
  checkedBy: "total" | "subtotals";
  decimal: boolean;
};

/** With `partSeries`, each sum on show also counts rows that have scrolled away. */
export type PanelFault = "unreadable" | "mismatch" | "partSeries";

type Listed = Row & { number: number; numberSeen: boolean; sumsBelow: Row[] };

/** Some shots, and what the panel says that they make. */
type Claim = Row & { shots: Listed[] };

const HIGHEST_NUMBER = 99;

const digitsOf = ({ head }: Row): string =>
  head
    .replace(/[Il|]/g, "1")
    .replace(/^\W*0*/, "")
    .replace(/o/gi, "0");

/**
 * A reader knows no arrows: it gives one as a digit behind the number, or garbles both. So most
 * rows must show their number, and none may show that of a row nearby.
 */
const countsFrom = (first: number, heads: string[]): boolean => {
  const strays = heads.flatMap((head, index) =>
    head.startsWith(String(first + index)) ? [] : parseInt(head, 10) - first - index,
  );
  return strays.length < heads.length * 0.4 && !strays.some((off) => Math.abs(off) <= 2);
};

/** Nothing unless the numbers are consecutive. */
const numbered = (rows: Row[]): Listed[] => {
  const heads = rows.filter((row) => row.kind === "shot").map(digitsOf);
  const first = Array.from({ length: HIGHEST_NUMBER }, (_, index) => index + 1).find((start) =>
    countsFrom(start, heads),
  );
  if (first === undefined) return [];
  const shots: Listed[] = [];
  for (const row of rows) {
    const number = first + shots.length;
    const numberSeen = heads[shots.length]?.startsWith(String(number)) ?? false;
    if (row.kind === "shot") shots.push({ ...row, number, numberSeen, sumsBelow: [] });
    else shots.at(-1)?.sumsBelow.push(row);
  }
  return shots;
};

const endsSeries = ({ number }: Listed): boolean => number % SERIES_LENGTH === 0;

/** Each series that shows all ten shots and its subtotal. */
const subtotalsOf = (shots: Listed[]): Claim[] =>
  shots.flatMap((shot, index) => {
    const [subtotal] = shot.sumsBelow;
    const start = index + 1 - SERIES_LENGTH;
    return endsSeries(shot) && start >= 0 && subtotal
      ? { ...subtotal, shots: shots.slice(start, index + 1) }
      : [];
  });

const totalAbove = (rows: Row[]): Row | undefined =>
  rows
    .slice(
      0,
      rows.findIndex((row) => row.kind === "shot"),
    )
    .find((row) => /^total/i.test(row.head));

/** The panel's total speaks for the shots on show only where none has scrolled away. */
const grandTotalOf = (shots: Listed[], rows: Row[]): Claim | undefined => {
  const last = shots.at(-1);
  if (!last || last.number !== shots.length) return undefined;
  const total = last.sumsBelow[endsSeries(last) ? 1 : 0] ?? totalAbove(rows);
  return total && { ...total, shots };
};

type List = { rows: Row[]; decimal: boolean; shown: Listed[] };

const listOf = (words: readonly Word[]): List => {
  const { rows, decimal } = rowsOf(linesOf(words));
  return { rows, decimal, shown: numbered(rows) };
};

const holds = ({ shots, tenths, innerTens }: Claim): boolean =>
  sum(shots.map((shot) => shot.tenths)) === tenths &&
  (innerTens === undefined || shots.filter((shot) => shot.innerTens).length === innerTens);

/** The layout alone decides which sums apply; each must then be exact, and no shot is repaired. */
const check = ({ rows, decimal, shown }: List): Panel | PanelFault => {
  const subtotals = subtotalsOf(shown);
  const total = grandTotalOf(shown, rows);
  const covered = total?.shots ?? subtotals.flatMap((claim) => claim.shots);
  const first = covered[0]?.number;
  if (!first)
    return shown.some((shot) => shot.sumsBelow[0] ?? totalAbove(rows))
      ? "partSeries"
      : "unreadable";
  if (covered.some(({ number }, index) => number !== first + index)) return "unreadable";
  if (!(total ? [...subtotals, total] : subtotals).every(holds)) return "mismatch";

  const marksInnerTens = rows.some(({ innerTens }) => innerTens !== undefined);
  return {
    shots: shown.map((shot) => ({
      number: shot.number,
      tenths: shot.tenths,
      innerTen: marksInnerTens ? shot.innerTens === 1 : undefined,
      checked: covered.includes(shot),
    })),
    totalTenths: sum(covered.map((shot) => shot.tenths)),
    checkedBy: total ? "total" : "subtotals",
    decimal,
  };
};

const numbersSeen = ({ shown }: List): number => shown.filter((shot) => shot.numberSeen).length;

/**
 * Where other figures stand beside the list, such as a target's ring numbers, the list is the
 * narrowest strip with the most shot numbers. No sum has a say in that choice.
 */
export const readPanel = (words: readonly Word[]): Panel | PanelFault => {
  const whole = listOf(words);
  const outcome = check(whole);
  if (typeof outcome !== "string") return outcome;
  const [list = whole] = [...stripsOf(words).map(listOf), whole].sort(
    (a, b) => numbersSeen(b) - numbersSeen(a),
  );
  const alone = check(list);
  return alone === "unreadable" ? outcome : alone;
};
