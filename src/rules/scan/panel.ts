import { sum } from "../../utils/numbers";
import { SERIES_LENGTH } from "../shots/scoring";
import { stripsOf } from "./columns";
import { linesOf, type Word } from "./lines";
import { type Row, rowsOf } from "./rows";

/** Consecutive shots that add up to what the panel itself says. */
export type Panel = {
  /** The panel's number for the first of them. */
  firstNumber: number;
  scores: number[];
  /** The panel's own total, or the sum of the subtotals that were checked. */
  totalTenths: number;
  checkedBy: "total" | "subtotals";
  /** The runs of shots on show that no sum covers. */
  leftOut: { from: number; to: number }[];
  decimal: boolean;
};

export type PanelFault = "unreadable" | "mismatch";

type PanelShot = { number: number; numberSeen: boolean; tenths: number; sumsBelow: number[] };

/** Some shots, and what the panel says that they make. */
type Claim = { shots: PanelShot[]; tenths: number };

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
const numbered = (rows: Row[]): PanelShot[] => {
  const heads = rows.filter((row) => row.kind === "shot").map(digitsOf);
  const first = Array.from({ length: HIGHEST_NUMBER }, (_, index) => index + 1).find((start) =>
    countsFrom(start, heads),
  );
  if (first === undefined) return [];
  const shots: PanelShot[] = [];
  for (const { kind, tenths } of rows) {
    const number = first + shots.length;
    const numberSeen = heads[shots.length]?.startsWith(String(number)) ?? false;
    if (kind === "shot") shots.push({ number, numberSeen, tenths, sumsBelow: [] });
    else shots.at(-1)?.sumsBelow.push(tenths);
  }
  return shots;
};

const endsSeries = ({ number }: PanelShot): boolean => number % SERIES_LENGTH === 0;

/** Each series that shows all ten shots and its subtotal. */
const subtotalsOf = (shots: PanelShot[]): Claim[] =>
  shots.flatMap((shot, index) => {
    const [tenths] = shot.sumsBelow;
    const start = index + 1 - SERIES_LENGTH;
    return endsSeries(shot) && start >= 0 && tenths !== undefined
      ? { shots: shots.slice(start, index + 1), tenths }
      : [];
  });

/** The panel's total speaks for the shots on show only where none has scrolled away. */
const grandTotalOf = (shots: PanelShot[], rows: Row[]): Claim | undefined => {
  const last = shots.at(-1);
  if (!last || last.number !== shots.length) return undefined;
  const above = rows.slice(
    0,
    rows.findIndex((row) => row.kind === "shot"),
  );
  const tenths =
    last.sumsBelow[endsSeries(last) ? 1 : 0] ??
    above.find((row) => /^total/i.test(row.head))?.tenths;
  return tenths === undefined ? undefined : { shots, tenths };
};

type List = { rows: Row[]; decimal: boolean; shown: PanelShot[] };

const listOf = (words: readonly Word[]): List => {
  const { rows, decimal } = rowsOf(linesOf(words));
  return { rows, decimal, shown: numbered(rows) };
};

const runOf = (shots: PanelShot[]): Panel["leftOut"] =>
  shots.slice(0, 1).map(({ number }) => ({ from: number, to: number + shots.length - 1 }));

const scoresOf = (shots: PanelShot[]): number[] => shots.map((shot) => shot.tenths);

/** The layout alone decides which sums apply; each must then be exact, and no shot is repaired. */
const check = ({ rows, decimal, shown }: List): Panel | PanelFault => {
  const subtotals = subtotalsOf(shown);
  const total = grandTotalOf(shown, rows);
  const shots = total?.shots ?? subtotals.flatMap((claim) => claim.shots);
  const firstNumber = shots[0]?.number;
  if (!firstNumber || shots.some(({ number }, index) => number !== firstNumber + index))
    return "unreadable";

  const claims = total ? [...subtotals, total] : subtotals;
  if (claims.some((claim) => sum(scoresOf(claim.shots)) !== claim.tenths)) return "mismatch";
  const totalTenths = total?.tenths ?? sum(subtotals.map((claim) => claim.tenths));
  const leftOut = [
    ...runOf(shown.filter(({ number }) => number < firstNumber)),
    ...runOf(shown.filter(({ number }) => number >= firstNumber + shots.length)),
  ];
  const checkedBy = total ? "total" : "subtotals";
  return { firstNumber, scores: scoresOf(shots), totalTenths, checkedBy, leftOut, decimal };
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
