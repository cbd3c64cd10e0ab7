import type { Shot } from "../../validation/records/session";
import { sinceSightsMoved } from "./group";
import { SERIES_LENGTH, seriesOf } from "./scoring";

export type HitsInView = { shots: Shot[]; dimmed: Shot[]; marked: Shot[]; centredOn: Shot[] };

/**
 * What answers "where am I hitting now?": the current series bright, all else dim, and the centre
 * of the last ten shots since the sights were moved. A picked series stands alone.
 */
export const hitsInView = (all: readonly Shot[], picked?: number): HitsInView => {
  const series = seriesOf(all);
  const alone = picked === undefined ? undefined : series[picked];
  if (alone) return { shots: alone, dimmed: [], marked: [], centredOn: alone };
  const centredOn = sinceSightsMoved(all).slice(-SERIES_LENGTH);
  const firstBright = all.length - Math.min(centredOn.length, series.at(-1)?.length ?? 0);
  return {
    shots: all.slice(firstBright),
    dimmed: all.slice(0, firstBright),
    marked: all.slice(firstBright).slice(-1),
    centredOn,
  };
};
