import type { Format } from "../../../i18n/format";
import type { Goal } from "../../../validation/records/goal";

/** A goal's target or result. Counts and whole-ring totals have no decimal. */
export const goalFigure = (format: Format, { metric, decimal }: Goal, tenths: number): string =>
  format.score(
    tenths,
    metric === "avgSeries" || (metric === "total" && decimal) || tenths % 10 !== 0,
  );
