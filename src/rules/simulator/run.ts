import { sum } from "../../utils/numbers";
import type { CallCode, Step } from "./programmes";

/** All that is needed to tell where a programme stands at any instant. */
export type Run = {
  steps: Step[];
  /** The instant of the programme's second 0, moved on by the length of each pause. */
  origin: number;
  /** How many steps run before it holds. */
  holdAfter: number | null;
};

export type Moment = {
  state: "running" | "pausing" | "paused" | "finished";
  step: Step;
  stepIndex: number;
  secondsLeft: number;
  /** The latest call, and how many have been made. */
  call: CallCode;
  callCount: number;
};

export const secondsOf = (steps: Step[]): number => sum(steps.map((step) => step.seconds));

export const momentOf = ({ steps, origin, holdAfter }: Run, now: number): Moment => {
  const open = steps.slice(0, holdAfter ?? steps.length);
  let second = Math.max(0, Math.floor((now - origin) / 1000));
  const calls: CallCode[] = [];
  for (const [stepIndex, step] of open.entries()) {
    calls.push(...step.calls.filter(([at]) => at <= second).map(([, code]) => code));
    const call = calls.at(-1);
    const secondsLeft = Math.max(0, step.seconds - second);
    if (call && (secondsLeft > 0 || stepIndex === open.length - 1)) {
      const underWay = holdAfter === null ? "running" : "pausing";
      const halted = open.length === steps.length ? "finished" : "paused";
      const state = secondsLeft > 0 ? underWay : halted;
      return { state, step, stepIndex, secondsLeft, call, callCount: calls.length };
    }
    second -= step.seconds;
  }
  throw new Error("A programme must open with a call");
};

/** The step under way runs to its end, as on a real range. */
export const pauseRun = (run: Run, now: number): Run => ({
  ...run,
  holdAfter: momentOf(run, now).stepIndex + 1,
});

/** Starts the next step at once, or takes back a pause that has not begun. */
export const resumeRun = (run: Run, now: number): Run => {
  if (run.holdAfter === null) return run;
  const originIfHeld = now - secondsOf(run.steps.slice(0, run.holdAfter)) * 1000;
  return { ...run, origin: Math.max(run.origin, originIfHeld), holdAfter: null };
};
