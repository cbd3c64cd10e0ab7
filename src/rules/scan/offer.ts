import type { ShotList } from "../../validation/records/runningSession";
import type { Session } from "../../validation/records/session";
import { type Score, scoreOf, wholeRings } from "../shots/scoring";
import type { Panel } from "./panel";

/** What Confirm would add to the session. */
export type ScannedRows = {
  /** The panel's number for the first of `scores`. */
  firstNumber: number;
  scores: Score[];
  warning?: "partlyLogged" | "repeated";
  /** Why they cannot be added. */
  obstacle?: "sighting" | "needsDecimals" | "tooMany";
};

/** A whole-ring session truncates only now, after the check, and keeps the inner tens. */
const scoresFor = (session: Session, panel: Panel): Score[] =>
  panel.scores.flatMap((tenths) => {
    const score = scoreOf({ ...session, decimal: true }, tenths);
    if (typeof score === "string") return [];
    return session.decimal ? score : { ...score, tenths: wholeRings(tenths) };
  });

const beginsWith = (whole: Score[], part: Score[]): boolean =>
  part.every(({ tenths }, index) => whole[index]?.tenths === tenths);

export const offerOf = (session: Session, list: ShotList, panel: Panel): ScannedRows => {
  const { shots, plannedShots, decimal } = session;
  const read = scoresFor(session, panel);
  const repeated = shots.some((_, start) => beginsWith(shots.slice(start), read));
  // A later photo of the same list starts with the rows that the last one ended with.
  const overlap = shots.slice(panel.firstNumber - 1);
  const logged = !repeated && beginsWith(read, overlap) ? overlap.length : 0;
  const offer: ScannedRows = {
    firstNumber: panel.firstNumber + logged,
    scores: read.slice(logged),
    warning: repeated ? "repeated" : logged > 0 ? "partlyLogged" : undefined,
  };
  if (list === "sighters") return { ...offer, obstacle: "sighting" };
  if (decimal && !panel.decimal) return { ...offer, obstacle: "needsDecimals" };
  if (shots.length + offer.scores.length > plannedShots) return { ...offer, obstacle: "tooMany" };
  return offer;
};
