import { z } from "zod";
import { applyMove } from "../../rules/session/moves";
import {
  type Move,
  moveSchema,
  type RunningSession,
  runningSessionSchema,
} from "../../validation/records/runningSession";
import { openSlot, SET_ASIDE_PREFIX, type Slot } from "../store/slot";
import type { Store } from "../store/store";

const KEY = "running";

const snapshotSchema = runningSessionSchema.extend({
  /** The first entry of the journal that the snapshot does not hold. */
  nextMove: z.int().min(0),
});

type Snapshot = z.infer<typeof snapshotSchema>;

export type RunningStore = Slot<RunningSession> & { append(move: Move): void };

const moveKey = (number: number): string => `${KEY}/${number}`;

/**
 * The running session, as a snapshot and a journal with a key for each move, so that the sixtieth
 * shot writes and checks as little as the first. The journal is numbered from 0 without a gap.
 */
export const openRunningStore = (store: Store): RunningStore => {
  const head = openSlot(store, KEY, snapshotSchema);
  let snapshot: Snapshot | undefined;
  let running: RunningSession | undefined;
  let next = 0;
  let lastPlayed: string | undefined;

  const hasMove = (number: number): boolean => store.get(moveKey(number)) !== undefined;
  const moveSlot = (number: number): Slot<Move> => openSlot(store, moveKey(number), moveSchema);

  // The disk is asked each time, since another tab may have written to it.
  const get = (): RunningSession | undefined => {
    const found = head.get();
    // A browser takes back a write that has failed, or that another tab made first.
    const takenBack = next > (found?.nextMove ?? 0) && store.get(moveKey(next - 1)) !== lastPlayed;
    if (found !== snapshot || takenBack)
      [snapshot, running, next] = [found, found, found?.nextMove ?? 0];
    for (; running && hasMove(next); next += 1) {
      const move = moveSlot(next).get();
      lastPlayed = store.get(moveKey(next));
      running = move && applyMove(running, move);
    }
    return running;
  };
  const isUnreadable = (): boolean => get() === undefined && store.get(KEY) !== undefined;

  /** The journal's length, once whatever cannot be read has been put where nothing overwrites it. */
  const endOfJournal = (): number => {
    const unreadable = isUnreadable();
    let end = next;
    while (hasMove(end)) end += 1;
    if (unreadable) {
      const keys = [KEY, ...Array.from({ length: end }, (_, number) => moveKey(number))];
      const texts = keys.map((key) => store.get(key)).join("\n");
      store.set(`${SET_ASIDE_PREFIX}${KEY}/journal/${Date.now()}`, texts);
    }
    return end;
  };

  return {
    get,
    isUnreadable,
    set: (value) => head.set({ ...value, nextMove: endOfJournal() }),
    append: (move) => moveSlot(endOfJournal()).set(move),
    clear: () => {
      const end = endOfJournal();
      head.clear();
      // From the end, so that a kill leaves no gap. The next snapshot starts after what is left.
      for (let number = end - 1; number >= 0; number -= 1) store.remove(moveKey(number));
    },
    subscribe: (listener) =>
      store.watch((key) => (key === KEY || key.startsWith(`${KEY}/`)) && listener()),
  };
};
