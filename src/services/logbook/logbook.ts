import {
  applySplice,
  type ChangeFault,
  changeShots,
  type ShotChange,
  type ShotInput,
} from "../../rules/shots/shotChanges";
import type { Hand } from "../../validation/basics";
import {
  type RunningSession,
  runningSessionSchema,
  type ShotList,
} from "../../validation/records/runningSession";
import type { Session, SessionPlan } from "../../validation/records/session";
import type { Records } from "../store/records";
import { openSlot } from "../store/slot";
import { type Store, StoreError } from "../store/store";

export type LogFault =
  ChangeFault | "noSession" | "nothingToUndo" | "needsAShot" | "sightersOver" | "writeFailed";

/** Either the change is on disk, or nothing has changed. */
export type Logged = { session: Session; fault?: undefined } | { fault: LogFault };

export type Logbook = {
  running(): RunningSession | undefined;
  runningIsUnreadable(): boolean;
  subscribe(listener: () => void): () => void;
  /** Where a session is running already, it goes on and no other starts. */
  start(plan: SessionPlan & { hand: Hand; shotAt?: number }): Logged;
  /** Appends to the running session, as sighters while it is in that stage. */
  add(shots: ShotInput[]): Logged;
  /** Corrects, inserts or deletes shots of the running session or a finished one. */
  change(sessionId: string, change: ShotChange): Logged;
  undo(): Logged;
  setStage(stage: RunningSession["stage"]): Logged;
  debrief(answers: Partial<Pick<Session, "feeling" | "note">>): Logged;
  finish(): Logged;
  discard(): Logged;
};

type Needs = {
  store: Store;
  sessions: Records["sessions"];
  userId: string;
  now(): number;
  newId(): string;
};

const UNDO_DEPTH = 300;

export const openListOf = ({ stage }: RunningSession): ShotList =>
  stage === "sighting" ? "sighters" : "shots";

const attempt = (change: () => Session | LogFault): Logged => {
  try {
    const outcome = change();
    return typeof outcome === "string" ? { fault: outcome } : { session: outcome };
  } catch (error) {
    if (error instanceof StoreError) return { fault: "writeFailed" };
    throw error;
  }
};

export const openLogbook = ({ store, sessions, userId, now, newId }: Needs): Logbook => {
  const slot = openSlot(store, "running", runningSessionSchema);

  // Finish stores the session and then empties the slot. A kill between the two leaves both.
  const running = (): RunningSession | undefined => {
    const found = slot.get();
    return found && !sessions.row(found.session.id) ? found : undefined;
  };
  const whileRunning = (change: (current: RunningSession) => Session | LogFault): Logged =>
    attempt(() => {
      const current = running();
      return current ? change(current) : "noSession";
    });
  const keep = (next: RunningSession): Session => {
    slot.set(next);
    return next.session;
  };
  const changeRunning = (current: RunningSession, change: ShotChange): Session | LogFault => {
    const changed = changeShots(
      current.session,
      change,
      current.backdated ? current.session.startedAt : now(),
    );
    if (typeof changed === "string") return changed;
    return keep({
      ...current,
      session: changed.session,
      undo: [...current.undo, changed.undo].slice(-UNDO_DEPTH),
    });
  };
  const saveFinished = (session: Session): Session | LogFault => {
    if (session.shots.length === 0) return "needsAShot";
    sessions.save(session);
    return session;
  };
  const changeFinished = (id: string, change: ShotChange): Session | LogFault => {
    const session = sessions.get(id);
    if (!session) return "noSession";
    const changed = changeShots(session, change, session.finishedAt ?? session.startedAt);
    return typeof changed === "string" ? changed : saveFinished(changed.session);
  };

  return {
    running,
    runningIsUnreadable: slot.isUnreadable,
    subscribe: slot.subscribe,
    start: ({ shotAt, ...plan }) =>
      attempt(
        () =>
          running()?.session ??
          keep({
            stage: "shooting",
            backdated: shotAt !== undefined,
            undo: [],
            session: {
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
            },
          }),
      ),
    add: (insert) =>
      whileRunning((current) => {
        const list = openListOf(current);
        return changeRunning(current, {
          list,
          index: current.session[list].length,
          remove: 0,
          insert,
        });
      }),
    change: (sessionId, change) =>
      attempt(() => {
        const current = running();
        return current?.session.id === sessionId
          ? changeRunning(current, change)
          : changeFinished(sessionId, change);
      }),
    undo: () =>
      whileRunning((current) => {
        const last = current.undo.at(-1);
        if (!last) return "nothingToUndo";
        const { session } = applySplice(current.session, last);
        // Show the list that changed, as far as sighting is still allowed.
        const stage =
          last.list === "sighters" && session.shots.length === 0 ? "sighting" : "shooting";
        return keep({ ...current, session, stage, undo: current.undo.slice(0, -1) });
      }),
    setStage: (stage) =>
      whileRunning((current) => {
        const begun = current.session.shots.length > 0;
        if (stage === "sighting" && begun) return "sightersOver";
        if (stage === "debrief" && !begun) return "needsAShot";
        return keep({ ...current, stage });
      }),
    debrief: (answers) =>
      whileRunning((current) => keep({ ...current, session: { ...current.session, ...answers } })),
    finish: () =>
      whileRunning(({ session, backdated }) => {
        const finishedAt = backdated ? session.startedAt : Math.max(now(), session.startedAt);
        const outcome = saveFinished({ ...session, status: "finished", finishedAt });
        if (typeof outcome !== "string") slot.clear();
        return outcome;
      }),
    discard: () =>
      whileRunning(({ session }) => {
        slot.clear();
        return session;
      }),
  };
};
