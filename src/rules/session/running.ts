import { LIMITS } from "../../validation/basics";
import type { RunningSession, ShotList, Stage } from "../../validation/records/runningSession";
import type { Session } from "../../validation/records/session";
import { SERIES_LENGTH } from "../shots/scoring";

export const LEFT_OPEN_MS = 6 * 3_600_000;
/** A longer pause between two shots of a continued session ends a sitting. */
const BREAK_MS = 30 * 60_000;

/** The list that new shots go to. */
export const openListOf = ({ stage }: RunningSession): ShotList =>
  stage === "sighting" ? "sighters" : "shots";

/** A match has its sighters before the first counted shot, and training at any time. */
export const maySight = ({ session }: Pick<RunningSession, "session">): boolean =>
  session.type === "training" || session.shots.length === 0;

export const hasRoom = ({ shots, plannedShots }: Session): boolean => shots.length < plannedShots;

/** How many shots a full session is offered: a series, or what is left up to the limit. */
export const moreShots = (session: Session): number =>
  hasRoom(session) ? 0 : Math.min(SERIES_LENGTH, LIMITS.maxPlannedShots - session.plannedShots);

/** What the clock counts from, by the phone's time; nothing until counting has begun. */
export const countingSince = (running: RunningSession): number | undefined =>
  running.backdated || (running.stage === "sighting" && running.session.shots.length === 0)
    ? undefined
    : running.countingFrom;

/** The time of the latest shot or sighter, or else of the start. */
export const lastShotAt = ({ startedAt, shots, sighters }: Session): number =>
  Math.max(startedAt, ...[...shots, ...sighters].map(({ at }) => at));

export const isLeftOpen = ({ activeAt }: RunningSession, now: number): boolean =>
  now - activeAt > LEFT_OPEN_MS;

/** The time that a shot logged now gets. */
export const shotTime = ({ session, backdated, shift }: RunningSession, now: number): number =>
  backdated ? session.startedAt : Math.max(now + shift, 0);

export const begun = (session: Session, backdated: boolean, now: number): RunningSession => ({
  session,
  stage: "shooting",
  backdated,
  shift: 0,
  activeAt: now,
  countingFrom: now,
  undo: [],
});

export type StageFault = "sightersOver" | "needsAShot";

export const atStage = (
  running: RunningSession,
  stage: Stage,
  now: number,
): RunningSession | StageFault => {
  const counting = running.session.shots.length > 0;
  if (stage === "sighting" && !maySight(running)) return "sightersOver";
  if (stage === "debrief" && !counting) return "needsAShot";
  return {
    ...running,
    stage,
    fromSighting: running.stage === "sighting",
    countingFrom: counting ? running.countingFrom : now,
  };
};

/** The stage that Back from the debrief leads to. */
export const stageAtTheLine = ({ session, stage, fromSighting }: RunningSession): Stage => {
  if (stage !== "debrief") return stage;
  return fromSighting && maySight({ session }) ? "sighting" : "shooting";
};

/** A session left open, taken up for a new sitting. With nothing counted yet, it is today's. */
export const goneOn = (running: RunningSession, now: number): RunningSession => {
  const { session } = running;
  return {
    ...running,
    session: session.shots.length > 0 ? session : { ...session, startedAt: shotTime(running, now) },
    activeAt: now,
    countingFrom: now,
  };
};

/** The first of the shots that lead up to now without a break, or else now. */
const sittingSince = ({ shots }: Session, now: number): number =>
  shots.reduceRight((since, { at }) => (at < since && since - at <= BREAK_MS ? at : since), now);

export const reopened = (base: Session, spareId: string, now: number): RunningSession => {
  // A session that was logged afterwards takes only the milliseconds that keep its sighters in order.
  const backdated =
    (base.finishedAt ?? now) - base.startedAt <= base.sighters.length + base.shots.length;
  return {
    ...begun({ ...base, status: "active", finishedAt: null }, backdated, now),
    countingFrom: sittingSince(base, now),
    reopened: { base, spareId },
  };
};

/** It ends with its last shot, however long Finish was in coming. */
export const finished = (session: Session): Session => ({
  ...session,
  status: "finished",
  finishedAt: lastShotAt(session),
});
