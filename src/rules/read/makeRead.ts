import type { Session } from "../../validation/records/session";
import { MOST_FACTS, type SessionRead } from "../../validation/records/sessionRead";
import { compare } from "./comparison";
import { FEWEST_SHOTS } from "./findings";
import { flaggedShots } from "./flags";
import { groupFacts } from "./groupFacts";
import { keyShotIndexes } from "./keyShots";
import { seriesFacts } from "./seriesFacts";
import { shotFacts } from "./shotFacts";

/** Patterns come before plain counts, since they say what to work on. */
const LOOKS = [seriesFacts, groupFacts, shotFacts];

const foremost = <Fact>(found: (Fact | false)[]): Fact[] =>
  found.filter((fact): fact is Fact => fact !== false).slice(0, MOST_FACTS);

/** `comparable` holds the sessions that `comparableTo` chose. */
export const makeRead = (session: Session, comparable: readonly Session[]): SessionRead => {
  const findings = session.shots.length < FEWEST_SHOTS ? [] : LOOKS.map((look) => look(session));
  const flagged = flaggedShots(session);
  return {
    sessionId: session.id,
    held: foremost(findings.flatMap(({ held }) => held)),
    slipped: foremost(findings.flatMap(({ slipped }) => slipped)),
    keyShotIdxs: keyShotIndexes(session.shots),
    flags: (["below7", "snatch"] as const).filter((flag) => flagged[flag].length > 0),
    comparedWith: comparable.length,
    comparison: compare(session, comparable),
  };
};
