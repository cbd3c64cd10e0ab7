import type { Session, Shot } from "../../validation/records/session";
import { scoreAt, scoreOf } from "./scoring";

export type SessionFault = {
  code:
    | "notFinished"
    | "shotCount"
    | "repeatedShotId"
    | "outOfRange"
    | "wholeRingsOnly"
    | "unplacedEstimate"
    | "wrongScore"
    | "wrongInnerTen";
  field: string;
};

const shotFault = (session: Session, shot: Shot): SessionFault["code"] | undefined => {
  if (shot.estimated && !shot.position) return "unplacedEstimate";
  const score = shot.position
    ? scoreAt(session, shot.position)
    : scoreOf(session, shot.tenths, shot.innerTen);
  if (typeof score === "string") return score;
  if (score.tenths !== shot.tenths) return "wrongScore";
  return score.innerTen === shot.innerTen ? undefined : "wrongInnerTen";
};

/** The first thing about a finished session that the logbook could not have produced. */
export const sessionFault = (session: Session): SessionFault | undefined => {
  const { status, startedAt, finishedAt, shots, plannedShots } = session;
  if (status !== "finished") return { code: "notFinished", field: "status" };
  if (finishedAt === null || finishedAt < startedAt)
    return { code: "notFinished", field: "finishedAt" };
  if (shots.length === 0 || shots.length > plannedShots)
    return { code: "shotCount", field: "shots" };

  const ids = new Set<number>();
  for (const list of ["shots", "sighters"] as const) {
    for (const [index, shot] of session[list].entries()) {
      const code = ids.has(shot.id) ? "repeatedShotId" : shotFault(session, shot);
      if (code) return { code, field: `${list}/${index}` };
      ids.add(shot.id);
    }
  }
  return undefined;
};
