import type { TFunction } from "i18next";
import type { Format } from "../../i18n/format";
import { FEWEST_SHOTS, TEN } from "../../rules/read/findings";
import { type Flag, flaggedShots } from "../../rules/read/flags";
import { totalOf } from "../../rules/shots/scoring";
import { averageOf } from "../../rules/stats/average";
import type { Session } from "../../validation/records/session";
import type { Comparison, Held, SessionRead, Slipped } from "../../validation/records/sessionRead";

export type Reader = { t: TFunction; format: Format };

export type FlagWords = { title: string; reason: string; shots: string };

/** By the hour on a clock, with 12 as 0. */
const DIRECTIONS = [
  "high",
  "highRight",
  "highRight",
  "right",
  "lowRight",
  "lowRight",
  "low",
  "lowLeft",
  "lowLeft",
  "left",
  "highLeft",
  "highLeft",
] as const;

const SMALLEST_OFFSET = 5;

/** "0.8 mm left", from hundredths of a millimetre. */
export const wordOffset = (
  { t, format }: Reader,
  { distance, clock }: { distance: number; clock: number },
): string =>
  distance < SMALLEST_OFFSET
    ? t("read.offset.none")
    : t(`read.offset.${DIRECTIONS[clock % 12] ?? "high"}`, {
        distance: format.number(distance / 100, 1),
      });

const wordFact = (reader: Reader, { decimal, shots }: Session, fact: Held | Slipped): string => {
  const { t, format } = reader;
  const score = (tenths: number): string => format.score(tenths, decimal);
  // An average or an estimate has a tenth in whole-ring scoring too.
  const points = (tenths: number): string => format.score(tenths, true);
  switch (fact.code) {
    case "perfect":
    case "floor":
      return t(`read.facts.${fact.code}`, { count: shots.length, score: score(fact.tenths) });
    case "mostly":
      return t(fact.tenths === TEN ? "read.facts.mostlyTens" : "read.facts.mostly", {
        ...fact,
        shots: shots.length,
        score: score(fact.tenths),
      });
    case "bestShot":
      return t("read.facts.bestShot", {
        shot: fact.shot,
        score: score(fact.tenths),
        lead: points(fact.lead),
      });
    case "bestSeries":
      return t(fact.tens > 0 ? "read.facts.bestSeriesTens" : "read.facts.bestSeries", {
        series: fact.series,
        total: score(fact.total),
        count: fact.tens,
      });
    case "steady":
      return t(fact.low === fact.high ? "read.facts.equalSeries" : "read.facts.steady", {
        count: fact.count,
        low: score(fact.low),
        high: score(fact.high),
      });
    case "rise":
    case "fade":
      return t(`read.facts.${fact.code}`, {
        series: fact.series,
        first: score(fact.first),
        last: score(fact.last),
        change: score(Math.abs(fact.last - fact.first)),
      });
    case "centred":
      return t("read.facts.centred", { offset: wordOffset(reader, fact) });
    case "misses":
    case "oneShot":
    case "lowShots":
      return t(`read.facts.${fact.cost === fact.dropped ? "all" : "part"}.${fact.code}`, {
        ...fact,
        score: score(fact.code === "misses" ? 0 : fact.tenths),
        cost: score(fact.cost),
        dropped: score(fact.dropped),
      });
    case "weakSeries":
      return t("read.facts.weakSeries", {
        series: fact.series,
        total: score(fact.total),
        cost: points(fact.cost),
      });
    case "offCentre":
      return t("read.facts.offCentre", {
        offset: wordOffset(reader, fact),
        cost: points(fact.cost),
      });
    case "tall":
    case "wide":
      return t(`read.facts.${fact.code}`, { cost: points(fact.cost) });
  }
};

/** A sentence for each fact, or one that says why there are none. */
export const wordFacts = (
  reader: Reader,
  session: Session,
  read: SessionRead,
  part: "held" | "slipped",
): string[] => {
  const count = session.shots.length;
  if (read[part].length > 0) return read[part].map((fact) => wordFact(reader, session, fact));
  return [reader.t(`read.${part}.${count < FEWEST_SHOTS ? "tooFew" : "nothing"}`, { count })];
};

export const wordComparison = (
  { t, format }: Reader,
  { code, total, average, best, mixed }: Comparison,
  count: number,
): string[] => [
  t(`read.comparison.${code}`, {
    count,
    gap: format.score(Math.abs(total - average), true),
    average: format.score(average, true),
  }),
  ...(best ? [t("read.comparison.best")] : []),
  ...(mixed ? [t("read.comparison.mixed", { total: format.score(total, false) })] : []),
];

export const wordAverage = ({ format }: Reader, { shots }: Session): string =>
  format.number(averageOf(totalOf(shots), shots.length), 2);

export const wordFlag = (reader: Reader, session: Session, flag: Flag): FlagWords => {
  const { t, format } = reader;
  const flagged = flaggedShots(session)[flag];
  const snatch = session.discipline === "rifle" ? "rifle" : session.hand;
  return {
    title: t(`read.flags.${flag}`),
    reason: t(`read.flags.reasons.${flag === "snatch" ? snatch : flag}`, {
      count: flagged.length,
      average: wordAverage(reader, session),
    }),
    shots: t("read.flags.shots", {
      count: flagged.length,
      shots: flagged
        .map((shot) =>
          t("read.flags.shot", {
            shot: session.shots.indexOf(shot) + 1,
            score: format.score(shot.tenths, session.decimal),
          }),
        )
        .join(t("read.flags.separator")),
    }),
  };
};
