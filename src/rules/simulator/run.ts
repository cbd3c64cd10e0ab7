import { sum } from "../../utils/numbers";
import type { SessionPlan } from "../../validation/records/session";
import type { Run } from "../../validation/records/simulatorRun";
import { type CallCode, planOf, type Step, stepsOf } from "./programmes";

export type Moment = {
  state: "running" | "pausing" | "paused" | "finished";
  step: Step;
  stepIndex: number;
  /** No step follows, so there is nothing to pause before. */
  lastStep: boolean;
  secondsLeft: number;
  /** The latest call, and how many have been made. */
  call: CallCode;
  callCount: number;
  /** What a session needs to log this programme, and where its shots belong just now. */
  plan: SessionPlan;
  stage: "sighting" | "shooting";
  sessionId: Run["sessionId"];
};

export const secondsOf = (steps: Step[]): number => sum(steps.map((step) => step.seconds));

/** Shots count from the first call of the match, so the wait before it still takes a last sighter. */
const stageAfter = (begun: Step[]): Moment["stage"] =>
  begun.some(({ kind }) => kind === "match" || kind === "load") ? "shooting" : "sighting";

export const momentOf = (
  { programme, discipline, origin, holdAfter, sessionId }: Run,
  now: number,
): Moment => {
  const steps = stepsOf(programme, discipline);
  const open = steps.slice(0, holdAfter ?? steps.length);
  let second = Math.max(0, Math.floor((now - origin) / 1000));
  const calls: CallCode[] = [];
  for (const [stepIndex, step] of open.entries()) {
    calls.push(...step.calls.filter(([at]) => at <= second).map(([, code]) => code));
    const call = calls.at(-1);
    const secondsLeft = Math.max(0, step.seconds - second);
    if (call && (secondsLeft > 0 || stepIndex === open.length - 1)) {
      const lastStep = stepIndex === steps.length - 1;
      const underWay = holdAfter === null || lastStep ? "running" : "pausing";
      const halted = lastStep ? "finished" : "paused";
      const state = secondsLeft > 0 ? underWay : halted;
      return {
        state,
        step,
        stepIndex,
        lastStep,
        secondsLeft,
        call,
        callCount: calls.length,
        plan: planOf(programme, discipline),
        stage: stageAfter(steps.slice(0, stepIndex + 1)),
        sessionId,
      };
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
  const done = stepsOf(run.programme, run.discipline).slice(0, run.holdAfter);
  const originIfHeld = now - secondsOf(done) * 1000;
  return { ...run, origin: Math.max(run.origin, originIfHeld), holdAfter: null };
};
