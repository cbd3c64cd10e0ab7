import type { RunningSession, UndoStep } from "../../validation/records/runningSession";
import type { Session, Shot } from "../../validation/records/session";
import { scoreOf, type Scoring, wholeRings } from "../shots/scoring";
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

/** Why a shot that was logged under one scoring cannot be had under another. */
const faultOf = (from: Scoring, to: Scoring, shots: readonly Shot[]): EditFault | undefined => {
  if (from.discipline !== to.discipline && shots.some((shot) => shot.position))
    return "hasPositions";
  return to.decimal && !from.decimal && shots.length > 0 ? "tenthsUnknown" : undefined;
};

const carriedOver = (from: Terms, to: Terms, shots: readonly Shot[]): Shot[] =>
  shots.map((shot) => {
    // A position shows an inner ten, and in whole rings the shooter has called it.
    const byTenths =
      from.decimal && !shot.position
        ? scoreOf({ discipline: to.discipline, decimal: true }, shot.tenths)
        : shot;
    return {
      ...shot,
      tenths: to.decimal ? shot.tenths : wholeRings(shot.tenths),
      innerTen: typeof byTenths === "string" ? shot.innerTen : byTenths.innerTen,
      at: Math.max(0, shot.at + to.startedAt - from.startedAt),
    };
  });

const everyShot = ({ shots, sighters }: Session): Shot[] => [...shots, ...sighters];

export const editFault = (session: Session, edit: SessionEdit): EditFault | undefined => {
  const next = { ...session, ...edit };
  if (next.plannedShots < session.shots.length) return "planBelowShots";
  return faultOf(session, next, everyShot(session));
};

/** True where the edit throws tenths away, which nothing brings back. */
export const dropsTenths = (session: Session, edit: SessionEdit): boolean =>
  session.decimal && edit.decimal === false && everyShot(session).length > 0;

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
  const lost = steps.map(({ splices }) => splices.some(({ insert }) => faultOf(from, to, insert)));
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
