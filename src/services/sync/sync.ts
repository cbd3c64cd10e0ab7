import { notifyManager } from "@tanstack/react-query";
import { UPLOADED_KINDS } from "../../validation/contract/syncedKinds";
import type { Api } from "../api/api";
import { ApiError } from "../api/failure";
import { collectionOf, type Records } from "../store/records";
import { createSignal } from "../store/signal";
import type { Store } from "../store/store";
import { isIncomplete, type Progress } from "./progress";
import { pull } from "./pull";
import { push } from "./push";
import { RESERVE_KEY } from "./storePage";
import { writeQuietly } from "./writeQuietly";

export type SyncState = {
  running: boolean;
  /** Why the last run stopped short. */
  error: unknown;
  syncedAt: number | null;
  /** The account's history has not all arrived on this phone. */
  incomplete: boolean;
};

export type Sync = {
  /** Uploads what is pending, then pulls. During a run it waits for one more. Never rejects. */
  run(): Promise<void>;
  /** Runs now, after each edit and, with back-off, after each failure, until told to stop. */
  start(): () => void;
  /** Puts the records that the server refused back in the queue. */
  unpark(): void;
  /** Ends the run under way, and allows no other. */
  close(): Promise<void>;
  state(): SyncState;
  subscribe(listener: () => void): () => void;
};

type Needs = {
  store: Store;
  records: Records;
  progress: Progress;
  api: Api;
  /** Without one, nothing runs. */
  hasAccount: boolean;
  now(): number;
  refreshProfile(): Promise<void>;
};

/** After more failed uploads than this, a pull shows whether the server is down. */
const FAILURES_BORNE = 3;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 300_000;
/** A long pull redraws the screens this often. */
const REDRAW_EVERY_MS = 1000;

const needsSignIn = (error: unknown): boolean =>
  error instanceof ApiError && error.failure.kind === "refused" && error.failure.status === 401;

export const openSync = ({ hasAccount, refreshProfile, ...needs }: Needs): Sync => {
  const { store, records, progress } = needs;
  const uploaded = UPLOADED_KINDS.map((kind) => collectionOf(records, kind));
  const stateChanges = createSignal();
  const runEnds = createSignal<unknown>();
  const delivered = new Set<string>();
  let latest = Promise.resolve();
  let waiting = false;
  let closed = !hasAccount;
  const stateOf = (running: boolean, error?: unknown): SyncState => ({
    running,
    error,
    syncedAt: progress.get().syncedAt,
    incomplete: hasAccount && isIncomplete(progress),
  });
  let state = stateOf(false);
  // A kill while a page is being stored leaves this behind.
  store.remove(RESERVE_KEY);

  // The screens hear of sync's work as they hear of any server data: batched, in a later task.
  const redraw = (): void =>
    notifyManager.schedule(() => {
      store.release();
      stateChanges.emit();
    });
  const report = (running: boolean, error: unknown): void => {
    state = stateOf(running, error);
    redraw();
  };
  const dropOrphanedVerdicts = (): Promise<unknown> =>
    writeQuietly(store, () => {
      for (const { id, sessionId } of records.verdicts.all()) {
        const row = records.sessions.row(sessionId);
        // Until the server has taken a deletion, the session may yet come back.
        if (row?.data === null && row.mark === "synced") records.verdicts.forget(id);
      }
    });
  const pendingCount = (): number =>
    uploaded.flatMap((each) => each.unsynced()).filter((row) => row.mark === "pending").length;

  const exchange = async (failuresBorne = FAILURES_BORNE): Promise<void> => {
    let redrawnAt = -Infinity;
    const failures = await push(needs, delivered, failuresBorne);
    await pull(needs, () => {
      if (performance.now() - redrawnAt < REDRAW_EVERY_MS) return;
      redrawnAt = performance.now();
      redraw();
    });
    delivered.clear();
    // The server is up, so those failures are the records' own, and the rest must not wait.
    if (failures.length > failuresBorne) return exchange(Infinity);
    if (failures[0]) throw failures[0];
  };
  const syncRecords = async (): Promise<void> => {
    await exchange();
    // The pull found something that the server lacks, or the user made an edit meanwhile.
    if (pendingCount() > 0) await exchange();
    await dropOrphanedVerdicts();
  };
  const runOnce = async (): Promise<void> => {
    waiting = false;
    if (closed) return;
    report(true, state.error);
    const outcomes = await Promise.allSettled([syncRecords(), refreshProfile()]);
    report(false, outcomes.find((outcome) => outcome.status === "rejected")?.reason);
    runEnds.emit(state.error);
  };
  const run = (): Promise<void> => {
    if (!waiting) latest = latest.then(runOnce);
    waiting = true;
    return latest;
  };

  return {
    run,
    start: () => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      let retryMs = FIRST_RETRY_MS;
      const runIn = (ms: number): void => {
        clearTimeout(timer);
        timer = setTimeout(() => {
          timer = undefined;
          void run();
        }, ms);
      };
      const stops = [
        // In a later task, so that the edit is on screen first.
        ...uploaded.map((collection) => collection.onEdit(() => runIn(0))),
        runEnds.subscribe((error) => {
          if (!error) retryMs = FIRST_RETRY_MS;
          else if (timer === undefined && !needsSignIn(error)) {
            // Spread out, so that a club's phones do not all come back at once.
            runIn(retryMs * (0.75 + Math.random() / 4));
            retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
          }
        }),
      ];
      void run();
      return () => {
        clearTimeout(timer);
        stops.forEach((stop) => stop());
      };
    },
    unpark: () => {
      for (const collection of uploaded) {
        for (const { id, mark, rival } of collection.unsynced())
          if (mark === "parked" && !rival) collection.mark(id, "pending");
      }
    },
    close: () => {
      closed = true;
      return latest;
    },
    state: () => state,
    subscribe: stateChanges.subscribe,
  };
};
