import { sum } from "../../utils/numbers";
import { SERIES_LENGTH } from "../shots/scoring";
import { linesOf, type Word } from "./lines";
import { type Row, rowsOf } from "./rows";

/** Consecutive shots that add up to what the panel itself says. */
export type Panel = {
  /** The panel's number for the first of them. */
  firstNumber: number;
  scores: number[];
  totalTenths: number;
  decimal: boolean;
};

export type PanelFault = "unreadable" | "mismatch";

type PanelShot = { number: number; tenths: number; sumsBelow: number[] };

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
    if (kind === "shot") shots.push({ number: first + shots.length, tenths, sumsBelow: [] });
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

const scoresOf = (shots: PanelShot[]): number[] => shots.map((shot) => shot.tenths);

/** The layout alone decides which sums apply; each must then be exact, and no shot is repaired. */
export const readPanel = (words: readonly Word[]): Panel | PanelFault => {
  const { rows, decimal } = rowsOf(linesOf(words));
  const shown = numbered(rows);
  const subtotals = subtotalsOf(shown);
  const total = grandTotalOf(shown, rows);
  const shots = total?.shots ?? subtotals.flatMap((claim) => claim.shots);
  const firstNumber = shots[0]?.number;
  if (!firstNumber || shots.some(({ number }, index) => number !== firstNumber + index))
    return "unreadable";

  const claims = total ? [...subtotals, total] : subtotals;
  if (claims.some((claim) => sum(scoresOf(claim.shots)) !== claim.tenths)) return "mismatch";
  const totalTenths = total?.tenths ?? sum(subtotals.map((claim) => claim.tenths));
  return { firstNumber, scores: scoresOf(shots), totalTenths, decimal };
};
