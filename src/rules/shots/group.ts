import { mean } from "../../utils/numbers";
import type { Position, Shot } from "../../validation/records/session";

export type Group = {
  hits: number;
  centre: Position;
  /** Centre to centre between the two hits furthest apart, in hundredths of a millimetre. */
  spread: number;
};

/** A miss or a shot without a position says nothing of where the group is. */
export const plottedHits = (shots: readonly Shot[]): Position[] =>
  shots.flatMap(({ position, tenths }) => (position && tenths > 0 ? [position] : []));

export const groupOf = (shots: readonly Shot[]): Group | undefined => {
  const hits = plottedHits(shots);
  if (hits.length === 0) return undefined;
  let squared = 0;
  for (const a of hits)
    for (const b of hits) squared = Math.max(squared, (a.x - b.x) ** 2 + (a.y - b.y) ** 2);
  return {
    hits: hits.length,
    centre: {
      x: Math.round(mean(hits.map(({ x }) => x))),
      y: Math.round(mean(hits.map(({ y }) => y))),
    },
    spread: Math.round(Math.sqrt(squared)),
  };
};

/** The direction from the centre, as on a clock: 12 is high and 3 is right. */
export const clockOf = ({ x, y }: Position): number =>
  (Math.round((Math.atan2(x, y) * 6) / Math.PI) + 12) % 12 || 12;
