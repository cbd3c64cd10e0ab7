import type { Position, Shot } from "../../validation/records/session";
import { bearingOf, hourOf } from "./bearing";

/** Errors of direction cancel in a centre, and not in a spread or a shape, which use only plotted hits. */
export const measuredHits = (shots: readonly Shot[]): Position[] =>
  shots.flatMap(({ position, tenths, estimated }) =>
    position && tenths > 0 && !estimated ? [position] : [],
  );

/** Centre to centre between the two plotted hits furthest apart, in hundredths of a millimetre. */
export const spreadOf = (shots: readonly Shot[]): number | undefined => {
  const hits = measuredHits(shots);
  let squared = 0;
  for (const a of hits)
    for (const b of hits) squared = Math.max(squared, (a.x - b.x) ** 2 + (a.y - b.y) ** 2);
  return hits.length > 1 ? Math.round(Math.sqrt(squared)) : undefined;
};

/** The shots fired with the sights as they are now. */
export const sinceSightsMoved = (shots: readonly Shot[]): Shot[] =>
  shots.slice(shots.map((shot) => shot.sightsMoved).lastIndexOf(true) + 1);

/** The direction from the centre, as on a clock: 12 is high and 3 is right. */
export const clockOf = (position: Position): number => hourOf(bearingOf(position));
