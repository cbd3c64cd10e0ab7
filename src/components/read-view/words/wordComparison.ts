import type { Session } from "../../../validation/records/session";
import type {
  Comparison,
  GapCause,
  Recurring,
  SessionRead,
} from "../../../validation/records/sessionRead";
import { type Reader, wordInTurn } from "./reader";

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

/** How the session stands against `number` comparable ones, in one sentence. */
export const wordStanding = (
  { t, format }: Reader,
  { code, total, average, best, mixed }: Comparison,
  number: number,
): string => {
  const own = format.score(average, true);
  return t(`read.comparison.${best ? "best" : code}`, {
    number,
    gap: format.score(Math.abs(total - average), true),
    average: mixed ? t("read.comparison.mixed", { average: own }) : own,
  });
};

const wordGap = (
  reader: Reader,
  { decimal }: Session,
  { total, average, mixed, cause }: Comparison,
): string | null => {
  const up = total > average;
  const gap = reader.format.score(Math.abs(total - average), true);
  return (
    cause &&
    wordInTurn(reader, [
      reader.t(up ? "read.across.up" : "read.across.down", { gap }),
      wordCause(reader, cause, up, decimal && !mixed),
    ])
  );
};

const wordRecurring = ({ t }: Reader, { slip, count: number, of }: Recurring): string => {
  switch (slip.code) {
    case "weakSeries":
      return t("read.across.weakSeries", { number, of, series: slip.series });
    case "direction":
      return t("read.across.direction", { number, of, way: t(`read.ways.${slip.way}`) });
    case "weakEnd":
      return t(`read.across.${slip.end}`, { number, of });
  }
};

/** What only the like sessions can show: a slip that keeps coming, and where the gap to them lies. */
export const wordAcross = (
  reader: Reader,
  session: Session,
  { recurring, comparison }: SessionRead,
): string[] =>
  [
    recurring && wordRecurring(reader, recurring),
    comparison && wordGap(reader, session, comparison),
  ].flatMap((sentence) => sentence ?? []);
