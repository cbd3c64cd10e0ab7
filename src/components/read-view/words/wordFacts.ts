import { FEWEST_SHOTS } from "../../../rules/read/findings";
import { SERIES_LENGTH, wholeRings } from "../../../rules/shots/scoring";
import type { Session } from "../../../validation/records/session";
import type { Held, SessionRead, Slipped } from "../../../validation/records/sessionRead";
import { type Reader, wordInTurn, wordList, wordMillimetres, wordOffset } from "./reader";

type Fact = Held | Slipped;

const RING_NAMES: Record<number, "nines" | "eights"> = { 90: "nines", 80: "eights" };

/** The name of the weak shots, where they are the whole of one ring and nothing else. */
const ringNameOf = (shots: Session["shots"], highest: number): "nines" | "eights" | undefined => {
  const ring = wholeRings(highest);
  const fits = shots.every(({ tenths }) => tenths <= highest === (wholeRings(tenths) === ring));
  return fits ? RING_NAMES[ring] : undefined;
};

const wordCore = (reader: Reader, { decimal, shots }: Session, fact: Fact): string => {
  const { t, format } = reader;
  const score = (tenths: number): string => format.score(tenths, decimal);
  // A gap to an average, or an estimate, has a tenth in whole-ring scoring too.
  const points = (tenths: number): string => format.score(tenths, true);
  const average = (value: number): string => format.number(value, 2);
  switch (fact.code) {
    case "alike":
    case "floor":
    case "recovered":
      return t(`read.facts.${fact.code}`, { score: score(fact.tenths) });
    case "bestShots":
      return t(fact.shots.length > 1 ? "read.facts.bestShots" : "read.facts.bestShot", {
        shots: wordList(reader, fact.shots),
        score: score(fact.tenths),
        gap: points(fact.gap),
      });
    case "bestSeries":
    case "weakSeries": {
      const pair = shots.length < 3 * SERIES_LENGTH;
      return t(
        `read.facts.${fact.code}.${pair ? "pair" : fact.series.length > 1 ? "tied" : "alone"}`,
        {
          series: wordList(reader, fact.series),
          total: score(fact.total),
          gap: pair ? score(fact.gap) : points(fact.gap),
        },
      );
    }
    case "equalSeries":
      return t("read.facts.equalSeries", { total: score(fact.total) });
    case "steady":
      return t("read.facts.steady", { range: score(fact.range) });
    case "rise":
    case "fade":
      return t(`read.facts.${fact.code}`, {
        half: fact.half,
        from: fact.count - fact.half + 1,
        to: fact.count,
        first: score(fact.first),
        last: score(fact.last),
      });
    case "tenRun":
      return t("read.facts.tenRun", {
        from: fact.from,
        to: fact.to,
        number: fact.to - fact.from + 1,
      });
    case "weakShots": {
      const count = fact.shots.length;
      const figures = {
        shots: wordList(reader, fact.shots),
        score: score(fact.tenths),
        cost: points(fact.cost),
      };
      if (count === 1) return t("read.facts.weakShot", figures);
      const ring = ringNameOf(shots, fact.tenths);
      return ring
        ? t("read.facts.weakRing", { ...figures, number: count, ring: t(`read.rings.${ring}`) })
        : t("read.facts.weakShots", { ...figures, number: count });
    }
    case "direction":
      return t(fact.count === fact.of ? "read.facts.directionAll" : "read.facts.direction", {
        number: fact.count,
        of: fact.of,
        way: t(`read.ways.${fact.way}`),
        from: fact.from,
        to: fact.to,
      });
    case "weakEnd":
      return t(`read.facts.weakEnd.${fact.end}`, {
        number: fact.count,
        average: average(fact.average),
        others: average(fact.others),
        cost: points(fact.cost),
      });
    case "centred": {
      const within = Math.max(10, Math.ceil(fact.within / 10) * 10);
      return t("read.facts.centred", { distance: wordMillimetres(reader, within) });
    }
    case "offCentre":
      return t("read.facts.offCentre", {
        offset: wordOffset(reader, fact.centre),
        cost: points(fact.cost),
      });
    case "moved":
      return t(fact.asTight ? "read.facts.movedAsTight" : "read.facts.moved", {
        shot: fact.shot,
        move: wordOffset(reader, fact.by, "read.moves"),
        cost: points(fact.cost),
      });
    case "tall":
    case "wide":
      return t(`read.facts.${fact.code}`, { cost: points(fact.cost) });
  }
};

/** Sights that have since been moved need no advice. */
const adviceOn = (fact: Fact): "sights" | "stamina" | "recall" | false => {
  switch (fact.code) {
    case "offCentre":
    case "moved":
      return fact.endedOff && fact.sights?.side !== "before" && "sights";
    case "fade":
      return fact.widened && "stamina";
    case "weakSeries":
      return fact.beyondChance && "recall";
    default:
      return false;
  }
};

/** The fact, with what leads into it, what it rests on and the advice that follows. */
const wordFact = (reader: Reader, session: Session, found: Fact): string => {
  const { t } = reader;
  let fact = wordCore(reader, session, found);
  const sights = "sights" in found && found.sights;
  if (sights) fact = t(`read.around.${sights.side}`, { fact, ...sights });
  if ("end" in found && found.end) fact = t(`read.around.${found.end}`, { fact });
  const advice = adviceOn(found);
  return wordInTurn(reader, [
    fact,
    "basis" in found && found.basis && t("read.group.basis", found.basis),
    advice && t(`read.advice.${advice}`),
  ]);
};

/** The words of each fact, or a sentence that says why there are none. */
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
