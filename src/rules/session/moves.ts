import type {
  Move,
  RunningSession,
  ShotList,
  Stage,
  Step,
  UndoStep,
} from "../../validation/records/runningSession";
import type { Session, Shot } from "../../validation/records/session";
import { sameScore } from "../shots/scoring";
import type { ShotPlace } from "../shots/shotChanges";
import { isLeftOpen, maySight } from "./running";
import { applySplices } from "./steps";

const UNDO_DEPTH = 300;

/** What an Undo does, in the shooter's terms. `number` counts from 1. */
export type Undone =
  | {
      kind: "added" | "corrected" | "directed" | "deleted";
      list: ShotList;
      number: number;
      shot: Shot;
    }
  | { kind: "several"; count: number }
  | { kind: "sights" | "countStart" };

const takenBack = (before: Session, { splices }: UndoStep): Session => {
  const { session } = applySplices(before, [...splices].reverse());
  // The plan may have been cut since a shot was deleted.
  return { ...session, plannedShots: Math.max(session.plannedShots, session.shots.length) };
};

export const applyMove = (
  running: RunningSession,
  { step, joins, ...state }: Move,
): RunningSession => {
  const { session, undo, stage } = running;
  if (!step) {
    const last = undo.at(-1);
    return last
      ? { ...running, ...state, session: takenBack(session, last), undo: undo.slice(0, -1) }
      : running;
  }
  const applied = applySplices(session, step.splices);
  const back = { kind: step.kind, splices: applied.undo, sighting: stage === "sighting" };
  return {
    ...running,
    ...state,
    session: applied.session,
    undo: joins ? undo : [...undo.slice(1 - UNDO_DEPTH), back],
  };
};

/** Only the shooter's answer takes up a session that was left open. */
const activity = (running: RunningSession, now: number): number =>
  isLeftOpen(running, now) ? running.activeAt : now;

export const stepMove = (running: RunningSession, step: Step, now: number): Move => {
  const { session } = applySplices(running.session, step.splices);
  // Whoever counts the latest sighters has forgotten to end them.
  const latestCounted =
    step.kind === "countStart" && session.sighters.at(-1) !== running.session.sighters.at(-1);
  const ended = running.stage === "sighting" && (latestCounted || !maySight({ session }));
  return { step, stage: ended ? "shooting" : running.stage, activeAt: activity(running, now) };
};

/** Whether the latest change logged or corrected this shot, so that its Undo replaces the shot whole. */
export const justLogged = ({ undo }: RunningSession, { list, index }: ShotPlace): boolean => {
  const last = undo.at(-1);
  return (
    last?.kind === "shots" &&
    last.splices.some(
      (back) => back.list === list && back.index <= index && index < back.index + back.remove,
    )
  );
};

const describe = (session: Session, { kind, splices }: UndoStep): Undone => {
  if (kind !== "shots") return { kind };
  const [first, second] = splices;
  // A deletion may have handed the sights' mark on to the shot before it.
  const handedOn = first?.remove === 0 && first.insert[0]?.sightsMoved && second?.remove === 1;
  const count = splices.reduce(
    (shots, { remove, insert }) => shots + Math.max(remove, insert.length),
    handedOn ? -1 : 0,
  );
  const shot = first && (first.insert[0] ?? session[first.list][first.index]);
  if (count !== 1 || !first || !shot) return { kind: "several", count };
  const present = session[first.list][first.index] ?? shot;
  const moved = sameScore(session, present, shot) && (present.position ?? shot.position);
  const change = moved ? "directed" : "corrected";
  return {
    kind: first.insert.length === 0 ? "added" : first.remove === 0 ? "deleted" : change,
    list: first.list,
    number: first.index + 1,
    shot,
  };
};

export type NextUndo = {
  move: Move;
  undone: Undone;
  /** It goes back over the point where sighting began or ended, and must be asked about. */
  crosses: boolean;
};

export const nextUndo = (running: RunningSession, now: number): NextUndo | undefined => {
  const last = running.undo.at(-1);
  if (!last) return undefined;
  const sighting = last.sighting && maySight({ session: takenBack(running.session, last) });
  const stage: Stage = sighting ? "sighting" : "shooting";
  return {
    move: { step: null, stage, activeAt: activity(running, now) },
    undone: describe(running.session, last),
    crosses: sighting !== (running.stage === "sighting"),
  };
};
