import type { Session } from "../../../validation/records/session";
import type { Comparison, GapCause } from "../../../validation/records/sessionRead";
import type { Reader } from "./reader";

const wordCause = (
  { t, format }: Reader,
  cause: GapCause,
  up: boolean,
  decimal: boolean,
): string => {
  if (cause.code === "spread")
    return t(up ? "read.cause.spreadGain" : "read.cause.spreadLoss", {
      gap: format.number(cause.perShot, 2),
    });
  if (cause.code === "offCentre")
    return t("read.cause.offCentre", { total: format.score(cause.centredTotal, decimal) });
  const totals = {
    total: format.score(cause.total, decimal),
    usual: format.score(cause.usual, true),
  };
  return cause.code === "series"
    ? t(up ? "read.cause.bestSeries" : "read.cause.weakSeries", { ...totals, series: cause.series })
    : t(cause.count > 1 ? "read.cause.shots" : "read.cause.shot", {
        ...totals,
        number: cause.count,
      });
};

/** How the session stands against `number` comparable ones, and where the difference lies. */
export const wordComparison = (
  reader: Reader,
  { decimal }: Session,
  { code, total, average, best, mixed, cause }: Comparison,
  number: number,
): string[] => {
  const { t, format } = reader;
  return [
    t(`read.comparison.${code}`, {
      number,
      gap: format.score(Math.abs(total - average), true),
      average: format.score(average, true),
    }),
    ...(best ? [t("read.comparison.best")] : []),
    ...(mixed ? [t("read.comparison.mixed", { total: format.score(total, false) })] : []),
    ...(cause ? [wordCause(reader, cause, total > average, decimal && !mixed)] : []),
  ];
};
