import type { Session } from "../../validation/session";
import type { SessionRead } from "../../validation/sessionRead";

export const makeRead = (session: Session, comparable: readonly Session[]): SessionRead => ({
  sessionId: session.id,
  held: [],
  slipped: [],
  keyShotIdxs: [],
  flags: session.shots.some((shot) => shot.tenths < 70) ? ["below7"] : [],
  comparedWith: comparable.length,
});
