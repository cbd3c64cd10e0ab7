import { sum } from "../../utils/numbers";
import type { Session } from "../../validation/records/session";
import { MOST_FACTS, type SessionRead, type Slipped } from "../../validation/records/sessionRead";
import { clockOf } from "../shots/group";
import { compare } from "./comparison";
import { FEWEST_SHOTS, type Finding, type Findings } from "./findings";
import { flaggedShots, SNATCH_HOURS } from "./flags";
import { groupFacts } from "./groupFacts";
import { keyShotIndexes } from "./keyShots";
import { orderFacts } from "./orderFacts";
import { seriesFacts } from "./seriesFacts";
import { sharedDirection } from "./sharedDirection";
import { shotFacts } from "./shotFacts";
import { type Snatch, snatchOf } from "./snatch";
import { weakShotsOf } from "./weakShots";

const slips = <Code extends Slipped["code"]>(
  { slipped }: Findings,
  code: Code,
): Extract<Slipped, { code: Code }>[] =>
  slipped
    .map((found) => found && found.fact)
    .filter((fact): fact is Extract<Slipped, { code: Code }> => fact && fact.code === code);

/** Whether the snatch flag has told of shots in this sector. */
const snatchTells = (
  { discipline, hand }: Session,
  { cause }: Snatch,
  hours: number[],
): boolean => {
  if (discipline !== "pistol" || cause === null) return false;
  const shared = hours.filter((hour) => SNATCH_HOURS[hand].includes(hour)).length;
  return cause === "chance" ? shared === hours.length : shared > 0;
};

const findAll = (session: Session, snatch: Snatch, flagged: boolean): Findings[] => {
  const weak = weakShotsOf(session.shots, flagged);
  const series = seriesFacts(session);
  const group = groupFacts(session, snatch.suspects);
  const direction = sharedDirection(session.shots, weak);
  const directionIsNews =
    direction !== undefined &&
    !snatchTells(session, snatch, direction.hours) &&
    !slips(group, "offCentre").some(({ centre }) => direction.hours.includes(clockOf(centre)));
  return [
    series,
    shotFacts(session, weak),
    { held: [], slipped: [directionIsNews && direction] },
    orderFacts(session, weak, slips(series, "weakSeries")[0]?.end ?? null),
    group,
  ];
};

/** Those that are always said and the others that explain most, in order of what they explain. */
const foremost = <Fact>(findings: (Finding<Fact> | false)[], most: number): Fact[] =>
  findings
    .filter((found) => found !== false)
    .sort((a, b) => Number(b.always ?? false) - Number(a.always ?? false) || b.worth - a.worth)
    .slice(0, most)
    .sort((a, b) => b.worth - a.worth)
    .map(({ fact }) => fact);

/** `comparable` holds the sessions that `comparableTo` chose. */
export const makeRead = (session: Session, comparable: readonly Session[]): SessionRead => {
  const flagged = flaggedShots(session);
  const snatch = snatchOf(session);
  const warns = flagged.below7.length > 0 || snatch.cause === "trigger";
  const findings = session.shots.length < FEWEST_SHOTS ? [] : findAll(session, snatch, warns);
  const offsets = findings.flatMap((found) => slips(found, "offCentre"));
  return {
    sessionId: session.id,
    held: foremost(
      findings.flatMap(({ held }) => held),
      MOST_FACTS.held,
    ),
    slipped: foremost(
      findings.flatMap(({ slipped }) => slipped),
      MOST_FACTS.slipped,
    ),
    keyShotIdxs: keyShotIndexes(session.shots),
    flags: (["below7", "snatch"] as const).filter((flag) => flagged[flag].length > 0),
    snatchCause: snatch.cause,
    comparedWith: comparable.length,
    comparison: compare(session, comparable, sum(offsets.map(({ cost }) => cost))),
  };
};
