import { type Pending, RING_WAIT_MS, ringOf } from "../../rules/shots/keypad";
import { type Cell, createCell } from "./cell";

type Unsettled = { score: string; purpose: "finish" | "goOn"; confirm(): void };

/** What has been keyed or spoken and is not logged yet. The keypad and voice share it. */
export type Waiting = {
  /** The ring that waits for its tenth. Each `set` starts its time anew. */
  pending: Cell<Pending>;
  /** The ring has waited too long, and shows as a question until it is completed or dropped. */
  late: Cell<boolean>;
  /** Whether a digit now is more likely the next shot than the tenth. */
  isOverdue(): boolean;
  /** The shooter has been told that the ring still waits, and may now give its tenth. */
  remind(): void;
  /** A spoken score, as shown, that waits for a yes or for more words. */
  asked: Cell<string | null>;
  /** Lets the handler take Undo first, which it does by returning true. */
  beforeUndo(handler: () => boolean): () => void;
  /** Offers Undo to those handlers, and says whether one took it. */
  offerUndo(): boolean;
  /** The ring or the spoken score, if either waits. */
  shown(): string | null;
  /** Drops whatever waits, and gives it as it was shown. */
  clear(): string | null;
  /** Makes a change that a waiting score would not outlast: at once, or else after a question. */
  settle(change: () => void, purpose?: Unsettled["purpose"]): void;
  /** That question, while it is open. */
  unsettled: Cell<Unsettled | null>;
};

export const openWaiting = (now: () => number): Waiting => {
  const ring = createCell<Pending>(null);
  const late = createCell(false);
  const asked = createCell<string | null>(null);
  const unsettled = createCell<Unsettled | null>(null);
  const undoTakers = new Set<() => boolean>();
  let since = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const setRing = (next: Pending): void => {
    since = now();
    clearTimeout(timer);
    if (next !== null) timer = setTimeout(() => late.set(true), RING_WAIT_MS);
    late.set(false);
    ring.set(next);
  };
  const shown = (): string | null => ringOf(ring.get())?.toString() ?? asked.get();
  const offerUndo = (): boolean => [...undoTakers].some((take) => take());
  const clear = (): string | null => {
    const score = shown();
    if (asked.get() !== null) offerUndo();
    setRing(null);
    unsettled.set(null);
    return score;
  };

  return {
    pending: { ...ring, set: setRing },
    late,
    // The clock decides and the timer only draws, since timers stop in the background.
    isOverdue: () => ring.get() !== null && now() - since >= RING_WAIT_MS,
    remind: () => {
      since = now();
      late.set(true);
    },
    asked,
    beforeUndo: (handler) => {
      undoTakers.add(handler);
      return () => void undoTakers.delete(handler);
    },
    offerUndo,
    shown,
    clear,
    settle: (change, purpose = "goOn") => {
      const score = shown();
      if (score === null) return change();
      const confirm = (): void => {
        clear();
        change();
      };
      unsettled.set({ score, purpose, confirm });
    },
    unsettled,
  };
};
