import type { CallCode, Step } from "../../rules/simulator/programmes";
import { type Moment, momentOf, pauseRun, resumeRun, type Run } from "../../rules/simulator/run";

export type Simulator = {
  /** Undefined while no programme is open. */
  moment(): Moment | undefined;
  subscribe(listener: () => void): () => void;
  start(steps: Step[]): void;
  pause(): void;
  resume(): void;
  stop(): void;
};

type Needs = {
  now(): number;
  say(call: CallCode): void;
  hush(): void;
  /** Keeps the screen on until what it returns is called. */
  holdAwake(): () => void;
};

/** Runs one programme at a time, whichever screen shows. A timer only prompts a look at the clock. */
export const createSimulator = ({ now, say, hush, holdAwake }: Needs): Simulator => {
  const listeners = new Set<() => void>();
  let run: Run | undefined;
  let moment: Moment | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let letSleep: (() => void) | undefined;

  const show = (next: Run | undefined): void => {
    const time = now();
    const callsMade = moment?.callCount;
    run = next;
    moment = run && momentOf(run, time);
    if (moment && moment.callCount !== callsMade) say(moment.call);

    clearTimeout(timer);
    if (run && moment?.secondsLeft) {
      timer = setTimeout(() => show(run), 1000 - ((time - run.origin) % 1000));
      letSleep ??= holdAwake();
    } else {
      letSleep?.();
      letSleep = undefined;
    }
    listeners.forEach((listener) => listener());
  };

  return {
    moment: () => moment,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    start: (steps) => show(run ?? { steps, origin: now(), holdAfter: null }),
    pause: () => show(run && pauseRun(run, now())),
    resume: () => show(run && resumeRun(run, now())),
    stop: () => {
      if (run) hush();
      show(undefined);
    },
  };
};
