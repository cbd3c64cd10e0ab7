import { LIMITS } from "../../validation/basics";
import type { ShotList, Splice, Step } from "../../validation/records/runningSession";
import type { Session, Shot } from "../../validation/records/session";
import {
  applySplice,
  type ChangeFault,
  changeShots,
  type ShotChange,
  type ShotPlace,
} from "../shots/shotChanges";

export type StepFault = ChangeFault | "overPlan" | "noShotYet";

/** Applies splices in turn, and gives what takes back each. */
export const applySplices = (
  before: Session,
  splices: readonly Splice[],
): { session: Session; undo: Splice[] } => {
  let session = before;
  const undo = splices.map((splice) => {
    const applied = applySplice(session, splice);
    session = applied.session;
    return applied.undo;
  });
  return { session, undo };
};

const marking = (session: Session, { list, index }: ShotPlace, moved: boolean): Splice[] => {
  const shot = session[list][index];
  if (!shot || Boolean(shot.sightsMoved) === moved) return [];
  const { sightsMoved, ...plain } = shot;
  return [{ list, index, remove: 1, insert: [moved ? { ...plain, sightsMoved: true } : plain] }];
};

/**
 * Only their times order sighters among counted shots, and a tie puts the sighter first. So a new
 * shot's follows the others', also where the session is logged afterwards or the clock was set back.
 */
const firedAt = ({ shots, sighters }: Session, list: ShotList, now: number): number =>
  Math.max(now, sighters.at(-1)?.at ?? 0, (shots.at(-1)?.at ?? -1) + Number(list === "sighters"));

/** Several changes as one step, each made to the result of the one before. */
export const shotsStep = (
  before: Session,
  changes: readonly ShotChange[],
  now: number,
  drawId: () => number,
): Step | StepFault => {
  let session = before;
  const splices: Splice[] = [];
  for (const change of changes) {
    const { list, index, remove, insert } = change;
    // A shot that is put in before another was not fired after it.
    const changed = changeShots(
      session,
      change,
      session[list][index + remove]?.at ?? firedAt(session, list, now),
      drawId(),
    );
    if (typeof changed === "string") return changed;
    // The sights were still moved at that point, though the shot before it is deleted.
    const deleted = session[list].slice(index + insert.length, index + remove);
    const heir = { list, index: index + insert.length - 1 };
    const mark = deleted.some((shot) => shot.sightsMoved)
      ? marking(changed.session, heir, true)
      : [];
    splices.push(changed.splice, ...mark);
    session = applySplices(changed.session, mark).session;
  }
  return { kind: "shots", splices };
};

const latestPlaces = (session: Session): ShotPlace[] =>
  (["shots", "sighters"] as const)
    .map((list) => ({ list, index: session[list].length - 1 }))
    .filter(({ index }) => index >= 0);

/** True while no shot has been fired since the sights were moved. */
export const sightsJustMoved = (session: Session): boolean => {
  const places = latestPlaces(session);
  return places.length > 0 && places.every(({ list, index }) => session[list][index]?.sightsMoved);
};

/**
 * Marks the sights as moved after a shot, or not. With no shot given that is now, which restarts
 * the group of the counted shots and that of the sighters alike.
 */
export const sightsStep = (
  session: Session,
  moved: boolean,
  after?: ShotPlace,
): Step | StepFault => {
  if (after && !session[after.list][after.index]) return "noSuchShot";
  const places = after ? [after] : latestPlaces(session);
  if (places.length === 0) return "noShotYet";
  return { kind: "sights", splices: places.flatMap((place) => marking(session, place, moved)) };
};

/** How many counted shots were fired before a sighter. */
const countedBefore = ({ shots }: Session, sighter: Shot): number =>
  shots.filter(({ at }) => at < sighter.at).length;

/** Counts a sighter, and those that followed it without a break, at their place in time. */
const countFrom = (session: Session, index: number, first: Shot): Splice[] | StepFault => {
  const place = countedBefore(session, first);
  const later = session.sighters.slice(index);
  const end = later.findIndex((sighter) => countedBefore(session, sighter) !== place);
  const moved = end < 0 ? later : later.slice(0, end);
  if (session.shots.length + moved.length > session.plannedShots) return "overPlan";
  return [
    { list: "sighters", index, remove: moved.length, insert: [] },
    { list: "shots", index: place, remove: 0, insert: moved },
  ];
};

const sightUpTo = ({ shots, sighters }: Session, index: number): Splice[] | StepFault => {
  const moved = shots.slice(0, index + 1);
  if (sighters.length + moved.length > LIMITS.sighters) return "tooManySighters";
  const insert = [...sighters, ...moved].sort((a, b) => a.at - b.at);
  return [
    { list: "shots", index: 0, remove: moved.length, insert: [] },
    { list: "sighters", index: 0, remove: sighters.length, insert },
  ];
};

/** Moves the start of the count across a shot: back before a sighter, or on past a counted one. */
export const countStartStep = (session: Session, { list, index }: ShotPlace): Step | StepFault => {
  const shot = session[list][index];
  if (!shot) return "noSuchShot";
  const splices = list === "shots" ? sightUpTo(session, index) : countFrom(session, index, shot);
  return typeof splices === "string" ? splices : { kind: "countStart", splices };
};
