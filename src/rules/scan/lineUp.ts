import type { Session, Shot } from "../../validation/records/session";
import { SERIES_LENGTH } from "../shots/scoring";
import { gapFor, keyOf, landmarksOf, placeByNumber, type ScannedRows } from "./earlierScans";
import type { PanelShot } from "./panel";

/** A row beside its logged shot, a row that the log lacks, or a shot that the panel lacks. */
export type Pair = { row: PanelShot; shot?: Shot } | { row?: undefined; shot: Shot };

/** The pairs stand for the log from `start` on, for as many shots as they hold. */
type LineUp = { start: number; pairs: Pair[] };

type Path = { cost: number; pairs: Pair[] };

/** How unlikely each thing is, in bits: one more halves the odds. */
const COST = {
  /** A score that the log does not foretell. Whole rings agree by chance far more often. */
  newScore: { decimal: 4, whole: 1.25 },
  mistyped: 4,
  missed: 4.5,
  missedNextToo: 1,
  /** No later row bears out that these were missed, and not mistyped. */
  missedLast: 8,
  notOnPanel: 6,
  reset: { training: 1, match: 7 },
  /** A panel shows the latest shots, so the log seldom goes on past its last row. */
  scrolledBack: 2.75,
  elsewhere: 10,
};

const via = (pair: Pair, cost: number, rest: Path): Path => ({
  cost: cost + rest.cost,
  pairs: [pair, ...rest.pairs],
});

const cheapest = <P extends Path>(paths: P[]): P =>
  paths.reduce((best, path) => (path.cost < best.cost ? path : best));

/**
 * Sets a panel's rows beside the logged shots, as a diff does, in the way that is least unlikely.
 * Rows that mostly differ from the log come out cheaper as new shots.
 */
export const lineUp = (
  { shots, decimal, type }: Session,
  rows: readonly PanelShot[],
  scanned: ScannedRows,
): LineUp => {
  const landmarks = landmarksOf(shots, scanned);
  const gaps = rows.map(({ number }) => gapFor(landmarks, number));
  const newScore = COST.newScore[decimal ? "decimal" : "whole"];
  const first = rows[0]?.number ?? 1;
  const expected = Math.min(placeByNumber(landmarks, first), shots.length);

  const startCost = (start: number): number => {
    const afterReset =
      (first === 1 && start === shots.length) || (start + 1 - first) % SERIES_LENGTH === 0;
    const drift = Math.abs(start - expected) * COST.missed;
    return Math.min(drift, afterReset ? COST.reset[type] : COST.elsewhere);
  };

  // A sum has vouched for a scanned shot, so it is that same row again or another shot altogether.
  const pairCost = (row: PanelShot, shot: Shot): number => {
    const known = scanned[keyOf(shot)];
    if (known !== undefined && known !== row.number) return Infinity;
    if (row.tenths === shot.tenths) return 0;
    return known !== undefined && row.checked ? Infinity : newScore + COST.mistyped;
  };

  const paths = new Map<string, Path>();
  const pathFrom = (at: number, index: number, missing = false): Path => {
    const [row, shot, key] = [rows[at], shots[index], `${at} ${index} ${missing}`];
    if (!row) return { cost: missing ? COST.missedLast : shot ? COST.scrolledBack : 0, pairs: [] };
    const found = paths.get(key);
    if (found) return found;

    const missed = shot !== undefined && gaps[at] !== index;
    const slip = missing ? COST.missedNextToo : COST.missed;
    const ways = [via({ row }, newScore + (missed ? slip : 0), pathFrom(at + 1, index, missed))];
    if (shot) ways.unshift(via({ row, shot }, pairCost(row, shot), pathFrom(at + 1, index + 1)));
    if (shot && at > 0 && !(keyOf(shot) in scanned))
      ways.push(via({ shot }, COST.notOnPanel, pathFrom(at, index + 1)));

    const path = cheapest(ways);
    paths.set(key, path);
    return path;
  };

  // The latest place wins a tie, since a panel shows the latest shots.
  const best = cheapest(
    Array.from({ length: shots.length + 1 }, (_, back) => {
      const start = shots.length - back;
      const { cost, pairs } = pathFrom(0, start);
      return { start, pairs, cost: cost + startCost(start) };
    }),
  );
  const paired = best.pairs.filter(({ row, shot }) => row && shot);
  const differing = paired.filter(({ row, shot }) => row?.tenths !== shot?.tenths);
  if (paired.length > 0 && differing.length <= Math.max(1, paired.length / 2)) return best;

  // All are new. A match's panel is seldom reset, so there a later series goes by its numbers.
  const byNumber = type === "match" && first > 1 && landmarks.every(({ row }) => row < first);
  const gap = gaps[rows.findIndex(({ checked }) => checked)];
  return {
    start: gap ?? (byNumber ? expected : shots.length),
    pairs: rows.map((row) => ({ row })),
  };
};
