import { editRunning, editSession, type SessionEdit } from "../../rules/session/editSession";
import { justLogged, nextUndo, stepMove, type Undone } from "../../rules/session/moves";
import {
  atStage,
  begun,
  hasRoom,
  goneOn,
  isLeftOpen,
  moreShots,
  openListOf,
  reopened,
  shotTime,
  stageAtTheLine,
} from "../../rules/session/running";
import {
  applySplices,
  countStartStep,
  shotsStep,
  sightsStep,
  type StepFault,
} from "../../rules/session/steps";
import type { ShotChange, ShotInput, ShotPlace } from "../../rules/shots/shotChanges";
import type { Hand } from "../../validation/basics";
import type { Move, RunningSession, Stage, Step } from "../../validation/records/runningSession";
import type { Session, SessionPlan } from "../../validation/records/session";
import type { Records } from "../store/records";
import type { Store } from "../store/store";
import { fileForChoice, isFiled, toFile } from "./filing";
import { attempt, type LogFault, type Logged } from "./logged";
import { openRunningStore } from "./runningStore";

export type { Logged };

/** A call that takes a session's id works on the running session and on a finished one alike. */
export type Logbook = {
  running(): RunningSession | undefined;
  runningIsUnreadable(): boolean;
  subscribe(listener: () => void): () => void;
  /** Where a session is running already, it goes on and no other starts. */
  start(plan: SessionPlan & { hand: Hand; shotAt?: number }): Logged;
  /** Appends to the running session, as sighters while it is in that stage. */
  add(shots: ShotInput[]): Logged;
  /** Gives the last shot a direction. Where it was just logged, one Undo takes back both. */
  direct(bearing: number): Logged;
  /** Corrects, inserts or deletes shots. Several changes are made in turn, as one undo step. */
  change(sessionId: string, change: ShotChange | ShotChange[]): Logged;
  /** Marks the sights as moved now, or after a given shot; `moved` false takes the mark away. */
  markSights(sessionId: string, moved?: boolean, after?: ShotPlace): Logged;
  /** Counts a sighter and those after it, or makes sighters of a shot and those before it. */
  moveCountStart(sessionId: string, across: ShotPlace): Logged;
  /** Without `cross`, it refuses to go back over the start or the end of sighting. */
  undo(answer?: { cross: boolean }): Logged<{ undone: Undone }>;
  edit(sessionId: string, edit: SessionEdit): Logged;
  debrief(answers: Pick<SessionEdit, "feeling" | "note">): Logged;
  setStage(stage: Stage): Logged;
  leaveDebrief(): Logged;
  addMoreShots(): Logged;
  /** Takes up a session that was left open. */
  goOn(): Logged;
  finish(): Logged;
  /** Runs a session that was finished early again. Its finished copy stays until the next Finish. */
  reopen(sessionId: string): Logged;
  discard(): Logged;
};

type Needs = {
  store: Store;
  sessions: Records["sessions"];
  userId: string;
  now(): number;
  newId(): string;
};

type Outcome = Session | LogFault;
type MakeStep = (session: Session, at: number) => Step | StepFault;

export const openLogbook = ({ store, sessions, userId, now, newId }: Needs): Logbook => {
  const stored = openRunningStore(store);
  // A UUID's first eleven digits are 44 random bits.
  const drawId = (): number => parseInt(newId().replace("-", "").slice(0, 11), 16);

  const running = (): RunningSession | undefined => {
    const found = stored.get();
    return found && !isFiled(sessions, found) ? found : undefined;
  };
  const keep = (next: RunningSession | LogFault): Outcome => {
    if (typeof next === "string") return next;
    stored.set(next);
    return next.session;
  };
  const play = (move: Move): Outcome => {
    stored.append(move);
    return stored.get()?.session ?? "noSession";
  };
  const enter = (current: RunningSession, stage: Stage): Outcome =>
    stage === current.stage ? current.session : keep(atStage(current, stage, now()));
  const save = (session: Outcome): Outcome => {
    if (typeof session === "string") return session;
    if (session.shots.length === 0) return "needsAShot";
    sessions.save(session);
    return session;
  };

  const whileRunning = (change: (current: RunningSession) => Outcome): Logged =>
    attempt(() => {
      const current = running();
      return current ? change(current) : "noSession";
    });
  const onEither = (
    id: string,
    ifRunning: (current: RunningSession) => Outcome,
    ifFinished: (session: Session) => Outcome,
  ): Logged =>
    attempt(() => {
      const current = running();
      if (current?.session.id === id) return ifRunning(current);
      const session = sessions.get(id);
      return session ? ifFinished(session) : "noSession";
    });
  const stepRunning = (
    current: RunningSession,
    make: MakeStep,
    how?: Pick<Move, "joins">,
  ): Outcome => {
    const step = make(current.session, shotTime(current, now()));
    if (typeof step === "string") return step;
    return step.splices.length > 0
      ? play({ ...stepMove(current, step, now()), ...how })
      : current.session;
  };
  const takeStep = (id: string, make: MakeStep): Logged =>
    onEither(
      id,
      (current) => stepRunning(current, make),
      (session) => {
        const step = make(session, session.finishedAt ?? session.startedAt);
        return typeof step === "string" ? step : save(applySplices(session, step.splices).session);
      },
    );

  return {
    running,
    runningIsUnreadable: stored.isUnreadable,
    subscribe: stored.subscribe,
    start: ({ shotAt, ...plan }) =>
      attempt(() => {
        const session: Session = {
          ...plan,
          id: newId(),
          userId,
          status: "active",
          startedAt: shotAt ?? now(),
          finishedAt: null,
          feeling: null,
          note: "",
          shots: [],
          sighters: [],
        };
        return running()?.session ?? keep(begun(session, shotAt !== undefined, now()));
      }),
    add: (insert) =>
      whileRunning((current) => {
        if (isLeftOpen(current, now())) return "leftOpen";
        const list = openListOf(current);
        const change = { list, index: current.session[list].length, remove: 0, insert };
        return stepRunning(current, (session, at) => shotsStep(session, [change], at, drawId));
      }),
    direct: (bearing) =>
      whileRunning((current) => {
        const list = openListOf(current);
        const last = current.session[list].at(-1);
        if (!last) return "noShotYet";
        const { tenths, innerTen, source } = last;
        const place = { list, index: current.session[list].length - 1 };
        const change = { ...place, remove: 1, insert: [{ tenths, innerTen, source, bearing }] };
        return stepRunning(
          current,
          (session, at) => shotsStep(session, [change], at, drawId),
          justLogged(current, place) ? { joins: true } : {},
        );
      }),
    change: (id, change) =>
      takeStep(id, (session, at) => shotsStep(session, [change].flat(), at, drawId)),
    markSights: (id, moved = true, after) =>
      takeStep(id, (session) => sightsStep(session, moved, after)),
    moveCountStart: (id, across) => takeStep(id, (session) => countStartStep(session, across)),
    undo: (answer) => {
      const current = running();
      const next = current && nextUndo(current, now());
      if (!next) return { fault: current ? "nothingToUndo" : "noSession" };
      if (next.crosses && !answer?.cross) return { fault: "crossesSighters" };
      const logged = attempt(() => play(next.move));
      return logged.fault === undefined ? { ...logged, undone: next.undone } : logged;
    },
    edit: (id, edit) =>
      onEither(
        id,
        (current) => keep(editRunning(current, edit)),
        (session) => save(editSession(session, edit)),
      ),
    debrief: (answers) => whileRunning((current) => keep(editRunning(current, answers))),
    setStage: (stage) => whileRunning((current) => enter(current, stage)),
    leaveDebrief: () => whileRunning((current) => enter(current, stageAtTheLine(current))),
    addMoreShots: () =>
      whileRunning((current) => {
        const more = moreShots(current.session);
        const plannedShots = current.session.plannedShots + more;
        return more > 0 ? keep(editRunning(current, { plannedShots })) : "planAtLimit";
      }),
    goOn: () => whileRunning((current) => keep(goneOn(current, now()))),
    finish: () =>
      whileRunning((current) => {
        const outcome = fileForChoice(sessions, current) ?? save(toFile(sessions, current));
        if (typeof outcome === "string") return outcome;
        stored.clear();
        store.checkpoint();
        return outcome;
      }),
    reopen: (id) =>
      onEither(
        id,
        (current) => current.session,
        (session) => {
          if (running()) return "anotherRunning";
          if (!hasRoom(session)) return "notFinishedEarly";
          return keep(reopened(session, newId(), now()));
        },
      ),
    discard: () =>
      whileRunning(({ session }) => {
        stored.clear();
        return session;
      }),
  };
};
