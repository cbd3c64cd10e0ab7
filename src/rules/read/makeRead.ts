import { sum } from "../../utils/numbers";
import type { Session, Shot } from "../../validation/records/session";
import { MOST_FACTS, type SessionRead, type Slipped } from "../../validation/records/sessionRead";
import { explain } from "../group/explain";
import { clockOf } from "../shots/group";
import { compare } from "./comparison";
import { FEWEST_SHOTS, type Finding, type Findings } from "./findings";
import { cardSizeOf } from "./firingOrder";
import { flaggedShots } from "./flags";
import { groupFacts } from "./groupFacts";
import { keyShotIndexes } from "./keyShots";
import { orderFacts } from "./orderFacts";
import { recurringOf } from "./recurring";
import { seriesFacts } from "./seriesFacts";
import { sharedDirection } from "./sharedDirection";
import { shotFacts } from "./shotFacts";
import { isSnatchWay, snatchCauseOf, snatchWayOf } from "./snatch";
import { weakShotsOf } from "./weakShots";

const slips = <Code extends Slipped["code"]>(
  findings: Findings[],
  code: Code,
): Extract<Slipped, { code: Code }>[] =>
  findings
    .flatMap(({ slipped }) => slipped)
    .map((found) => found && found.fact)
    .filter((fact): fact is Extract<Slipped, { code: Code }> => fact && fact.code === code);

/** What the scores say, beside what the positions did. */
const scoreFacts = (session: Session, weak: readonly Shot[], group: Findings[]): Findings[] => {
  const changedPlace =
    slips(group, "moved").length > 0 || slips(group, "offCentre").some(({ sights }) => sights);
  const series = seriesFacts(session, changedPlace);
  const toldEnd = slips([series], "weakSeries")[0]?.end ?? null;
  return [series, shotFacts(session, weak), orderFacts(session, weak, toldEnd)];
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
  const explanation = explain(session, cardSizeOf(session.shots), snatchWayOf(session));
  const group = groupFacts(session, explanation);
  const offCentres = group.flatMap((found) => found.offCentres);
  const weak = weakShotsOf(
    session.shots,
    flagged.below7.length > 0 || explanation.thrown !== undefined,
  );
  const direction = sharedDirection(session.shots, weak);
  const snatchCause = snatchCauseOf(session, flagged.snatch, explanation, offCentres, direction);
  const offsets = [...slips(group, "offCentre"), ...slips(group, "moved")];
  const directionIsNews =
    direction !== undefined &&
    !(
      offsets.length > 0 && offCentres.some((centre) => direction.hours.includes(clockOf(centre)))
    ) &&
    !((snatchCause === "trigger" || snatchCause === "chance") && isSnatchWay(session, direction));
  const findings: Findings[] =
    session.shots.length < FEWEST_SHOTS
      ? []
      : [
          ...scoreFacts(session, weak, group),
          { held: [], slipped: [directionIsNews && direction] },
          ...group,
        ];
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
    snatchCause,
    comparedWith: comparable.length,
    comparison: compare(session, comparable, sum(offsets.map(({ cost }) => cost))),
    recurring: recurringOf(session, comparable),
  };
};
