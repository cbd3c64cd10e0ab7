import { factsOfShots, type ShotFacts } from "../../rules/achievements/shotFacts";
import { sessionPacking, type StoredSession } from "../store/sessionPacking";

// A stored session is the same object until it changes. Its unpacked shots are not kept.
const known = new WeakMap<StoredSession, ShotFacts>();

export const storedFactsOf = (session: StoredSession): ShotFacts => {
  const facts = known.get(session) ?? factsOfShots(sessionPacking.unpack(session));
  known.set(session, facts);
  return facts;
};
