import type { CallCode } from "../../rules/simulator/programmes";
import { type Moment, momentOf, pauseRun, resumeRun } from "../../rules/simulator/run";
import { type Run, simulatorRunSchema } from "../../validation/records/simulatorRun";
import { createSignal } from "../store/signal";
import { openSlot } from "../store/slot";
import type { Store } from "../store/store";

export type Simulator = {
  /** Undefined while no programme is open. */
  moment(): Moment | undefined;
  subscribe(listener: () => void): () => void;
  /** Runs the clock, from wherever the stored programme has got to, until it is told to rest. */
  wake(): () => void;
  start(choice: Pick<Run, "programme" | "discipline">): void;
  /** Makes a session the one that the programme steers, and ends with. */
  adopt(sessionId: string): void;
  pause(): void;
  resume(): void;
  stop(): void;
};

type Needs = {
  store: Store;
  now(): number;
  say(call: CallCode): void;
  hush(): void;
  /** Keeps the screen on until what it returns is called. */
  holdAwake(): () => void;
};

/** Runs one programme at a time, whichever screen shows. A timer only prompts a look at the clock. */
export const openSimulator = ({ store, now, say, hush, holdAwake }: Needs): Simulator => {
  const slot = openSlot(store, "simulator", simulatorRunSchema);
  const { emit, subscribe } = createSignal();
  let moment: Moment | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let letSleep: (() => void) | undefined;

  const rest = (): void => {
    clearTimeout(timer);
    letSleep?.();
    letSleep = undefined;
  };
  const look = (aloud = true): void => {
    const [run, time, callsMade] = [slot.get(), now(), moment?.callCount];
    moment = run && momentOf(run, time);
    if (aloud && moment && moment.callCount !== callsMade) say(moment.call);

    if (run && moment?.secondsLeft) {
      clearTimeout(timer);
      timer = setTimeout(() => look(), 1000 - ((time - run.origin) % 1000));
      letSleep ??= holdAwake();
    } else rest();
    emit();
  };
  const change = (next: (run: Run, now: number) => Run): void => {
    const run = slot.get();
    if (run) slot.set(next(run, now()));
  };

  return {
    subscribe,
    moment: () => moment,
    wake: () => {
      // The latest call may be an hour old, and "Start" is no thing to hear then.
      look(false);
      const unsubscribe = slot.subscribe(() => look());
      return () => {
        unsubscribe();
        rest();
      };
    },
    start: (choice) => slot.set(slot.get() ?? { ...choice, origin: now(), holdAfter: null }),
    adopt: (sessionId) => change((run) => ({ ...run, sessionId })),
    pause: () => change(pauseRun),
    resume: () => change(resumeRun),
    stop: () => {
      if (!slot.get()) return;
      hush();
      slot.clear();
    },
  };
};
