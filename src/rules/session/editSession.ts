import type { RunningSession, ShotList, UndoStep } from "../../validation/records/runningSession";
import type { Session, Shot } from "../../validation/records/session";
import { bearingOf, placed } from "../shots/bearing";
import { type Score, scoreAt, type Scoring, TARGETS, wholeRings } from "../shots/scoring";
import { maySight } from "./running";

/** Only what is to change. */
export type SessionEdit = Partial<
  Pick<
    Session,
    "discipline" | "type" | "decimal" | "plannedShots" | "startedAt" | "feeling" | "note"
  >
>;

export type EditFault = "hasPositions" | "tenthsUnknown" | "planBelowShots";

type Terms = Scoring & Pick<Session, "startedAt">;

/** Why shots that were logged under one scoring cannot be had under another. */
const faultOf = (
  from: Scoring,
  to: Scoring,
  list: ShotList,
  shots: readonly Shot[],
): EditFault | undefined => {
  if (from.discipline !== to.discipline && shots.some((shot) => shot.position && !shot.estimated))
    return "hasPositions";
  const counted = list === "shots" && shots.length > 0;
  return to.decimal && !from.decimal && counted ? "tenthsUnknown" : undefined;
};

/** In whole rings the shooter has called the inner ten. Its tenths are the least that it can have had. */
const rescored = (from: Scoring, to: Scoring, { tenths, innerTen }: Score): Score => {
  const { innerTenTenths } = TARGETS[to.discipline];
  const exact = innerTen && !from.decimal ? innerTenTenths : tenths;
  return { tenths: to.decimal ? exact : wholeRings(exact), innerTen: exact >= innerTenTenths };
};

/** A direction fits either target, and is placed anew. A place on the same target is scored anew. */
const hitUnder = (from: Scoring, to: Scoring, shot: Shot): Partial<Shot> => {
  const { position, estimated } = shot;
  const placedAnew =
    from.discipline !== to.discipline || (estimated && to.decimal && !from.decimal);
  if (position && !placedAnew) return scoreAt(to, position);
  const score = rescored(from, to, shot);
  return { ...score, position: (position && placed(to, score, bearingOf(position))) ?? null };
};

const carriedOver = (from: Terms, to: Terms, shots: readonly Shot[]): Shot[] =>
  shots.map((shot) => ({
    ...shot,
    ...hitUnder(from, to, shot),
    at: Math.max(0, shot.at + to.startedAt - from.startedAt),
  }));

export const editFault = (session: Session, edit: SessionEdit): EditFault | undefined => {
  const next = { ...session, ...edit };
  if (next.plannedShots < session.shots.length) return "planBelowShots";
  return (
    faultOf(session, next, "shots", session.shots) ??
    faultOf(session, next, "sighters", session.sighters)
  );
};

/** True where the edit throws tenths away, which nothing brings back. */
export const dropsTenths = (session: Session, edit: SessionEdit): boolean =>
  session.decimal && edit.decimal === false && session.shots.length + session.sighters.length > 0;

export const editSession = (session: Session, edit: SessionEdit): Session | EditFault => {
  const next = { ...session, ...edit };
  return (
    editFault(session, edit) ?? {
      ...next,
      finishedAt:
        session.finishedAt === null
          ? null
          : session.finishedAt + next.startedAt - session.startedAt,
      shots: carriedOver(session, next, session.shots),
      sighters: carriedOver(session, next, session.sighters),
    }
  );
};

/** The shots that Undo would bring back change too. It reaches no further than one that cannot. */
const undoCarriedOver = (from: Terms, to: Terms, steps: readonly UndoStep[]): UndoStep[] => {
  const lost = steps.map(({ splices }) =>
    splices.some(({ list, insert }) => faultOf(from, to, list, insert)),
  );
  return steps.slice(lost.lastIndexOf(true) + 1).map((step) => ({
    ...step,
    splices: step.splices.map((splice) => ({
      ...splice,
      insert: carriedOver(from, to, splice.insert),
    })),
  }));
};

export const editRunning = (
  running: RunningSession,
  edit: SessionEdit,
): RunningSession | EditFault => {
  const session = editSession(running.session, edit);
  if (typeof session === "string") return session;
  return {
    ...running,
    session,
    stage: running.stage === "sighting" && !maySight({ session }) ? "shooting" : running.stage,
    // The next shots follow the date into the past, but never into the future.
    shift: Math.min(0, running.shift + session.startedAt - running.session.startedAt),
    undo: undoCarriedOver(running.session, session, running.undo),
  };
};
