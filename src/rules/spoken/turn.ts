import type { Language } from "../../validation/basics";
import type { CalledShot } from "./phrases";
import { hasScores, readCall, type Scores, type SpokenCall } from "./readCall";
import { sameScores } from "./weigh";

/** How long a ring waits for its tenth. */
export const TENTH_MS = 5000;

/** How long a logged shot waits for its direction. */
export const DIRECTION_MS = 10_000;

/** In whole rings, a lone number this far under the average is often just a word. */
const FAR_BELOW_TENTHS = 40;

/** A new shot, or the last one. A correction after a call that logged nothing could mean either. */
type Aim = "new" | "last" | "unclear";

/** A call that is not in the log: a ring without its tenth, a question, or a bare "correction". */
export type Held = {
  form: "ring" | "question" | "correction";
  shots: CalledShot[];
  aim: Aim;
  /** Speech that begins by this time goes on with the call. */
  until: number;
  /** Whatever completes it is asked about. */
  doubted?: boolean;
  /** The keypad's own ring, which chatter leaves alone. */
  keyed?: true;
};

export type Standing = {
  held?: Held;
  /** What came of the latest call. It is undefined where the log has changed by other means since. */
  latest?: { shot: CalledShot; at: number } | "unlogged";
};

export type Setting = {
  language: Language;
  decimal: boolean;
  /** The list that calls go to. */
  shots: readonly { tenths: number }[];
};

export type Timing = { startedAt: number; endedAt: number; cutOff: boolean };

export type Refusal = "notUnderstood" | "wholeRings" | "cutOff" | "noShot";

export type Turn = Standing & {
  outcome: "logged" | "corrected" | "held" | "dropped" | "undo" | Refusal;
  /** Shots for the end of the list, in place of its last one or after it. */
  edit?: { shots: CalledShot[]; replacesLast: boolean };
  /** A held call that gave way, and was not logged. */
  dropped?: Held;
};

export const asQuestion = (shots: CalledShot[], aim: Aim): Held => ({
  form: "question",
  shots,
  aim,
  until: -Infinity,
});

const waitingRing = ({ held }: Standing, at: number): CalledShot | undefined =>
  held && at <= held.until ? held.shots[0] : undefined;

/** Reads words that began at `at`: as the rest of a waiting ring where they can be, or else alone. */
export const readIn =
  (standing: Standing, at: number, { language, decimal }: Setting, literal = false) =>
  (text: string): SpokenCall | undefined => {
    const reading = { language, decimal, literal };
    const ring = waitingRing(standing, at);
    const rest = ring && readCall(text, { ...reading, afterRing: ring.tenths / 10 });
    if (!hasScores(rest)) return readCall(text, reading);
    return {
      ...rest,
      shots: rest.shots.map((shot, index) => (index === 0 ? { ...ring, ...shot } : shot)),
    };
  };

export const logged = (shots: CalledShot[], aim: Aim, at: number): Turn => {
  const shot = shots.at(-1);
  const replacesLast = aim === "last";
  return {
    outcome: replacesLast ? "corrected" : "logged",
    edit: { shots, replacesLast },
    latest: shot && { shot, at },
  };
};

const holding = (held: Held): Turn => ({ outcome: "held", held, latest: "unlogged" });

/** The refused words may have been its tenth, so a spoken ring stops waiting. */
const refused = ({ held }: Standing, outcome: Refusal): Turn => ({
  outcome,
  latest: "unlogged",
  held:
    !held || held.keyed
      ? held
      : { ...held, until: -Infinity, form: held.form === "ring" ? "question" : held.form },
});

const aimOfCorrection = ({ held, latest }: Standing, { shots }: Setting): Aim =>
  held?.aim ?? (latest === "unlogged" || shots.length === 0 ? "unclear" : "last");

const justLogged = ({ latest }: Standing, at: number): CalledShot | undefined =>
  typeof latest === "object" && at - latest.at <= DIRECTION_MS ? latest.shot : undefined;

/** Whether shots that were read with no doubt are still too unlikely, given what came before. */
const unlikely = (
  standing: Standing,
  { shots, corrects, miss }: Scores,
  timing: Timing,
  setting: Setting,
): boolean => {
  const [{ tenths, bearing } = { tenths: 0 }] = shots;
  // "Point four" is written 0.4, and no target gives that score.
  if (setting.decimal) return standing.latest === "unlogged" && tenths > 0 && tenths < 10;
  // The last number of a call that was cut off may have been an hour.
  if (
    timing.cutOff &&
    (shots.length > 1 || standing.held || justLogged(standing, timing.startedAt))
  )
    return true;
  const total = setting.shots.reduce((sum, shot) => sum + shot.tenths, 0);
  const farBelow = total > 0 && total >= (tenths + FAR_BELOW_TENTHS) * setting.shots.length;
  return farBelow && shots.length === 1 && bearing === undefined && !corrects && !miss;
};

const takeScores = (standing: Standing, call: Scores, timing: Timing, setting: Setting): Turn => {
  const { held } = standing;
  const { shots } = call;
  const ring = waitingRing(standing, timing.startedAt);
  const going = ring || held?.form === "correction" ? held : undefined;
  const aim = call.corrects ? aimOfCorrection(standing, setting) : (going?.aim ?? "new");
  if (aim === "last" && shots.length > 1) return refused(standing, "notUnderstood");
  if (call.kind === "ring" && timing.cutOff)
    return {
      outcome: "cutOff",
      latest: "unlogged",
      held: aim === "new" ? undefined : { form: "correction", shots: [], aim, until: -Infinity },
    };

  const late = going && !call.corrects && (going.doubted || timing.startedAt > going.until);
  const doubted = Boolean(call.doubt) || late || aim === "unclear";
  const turn =
    call.kind === "ring"
      ? holding({ form: "ring", shots, aim, doubted, until: timing.endedAt + TENTH_MS })
      : doubted || unlikely(standing, call, timing, setting)
        ? holding(asQuestion(shots, aim))
        : logged(shots, aim, timing.endedAt);
  const same = ring
    ? ring.tenths / 10 === Math.floor((shots[0]?.tenths ?? 0) / 10)
    : sameScores(held?.shots ?? [], shots);
  return held?.shots.length && !same && !call.corrects ? { ...turn, dropped: held } : turn;
};

const takeDirection = (standing: Standing, bearing: number, timing: Timing): Turn => {
  const { held } = standing;
  if (held?.shots.length)
    return holding({
      ...held,
      shots: held.shots.map((shot, index, all) =>
        index === all.length - 1 ? { ...shot, bearing } : shot,
      ),
    });
  const shot = justLogged(standing, timing.startedAt);
  return shot
    ? { ...logged([{ ...shot, bearing }], "last", timing.endedAt), outcome: "logged" }
    : refused(standing, "noShot");
};

/** What one whole call does, given what stands. */
export const takeTurn = (
  standing: Standing,
  call: SpokenCall | undefined,
  timing: Timing,
  setting: Setting,
): Turn => {
  const { held } = standing;
  if (hasScores(call)) return takeScores(standing, call, timing, setting);
  if (call?.kind === "direction") return takeDirection(standing, call.bearing, timing);
  if (call?.kind === "correction")
    return holding({
      form: "correction",
      shots: [],
      aim: aimOfCorrection(standing, setting),
      doubted: timing.cutOff,
      until: timing.endedAt + TENTH_MS,
    });
  if (call?.kind === "yes" && held?.form === "question")
    return logged(held.shots, held.aim, timing.endedAt);
  if (held && (call?.kind === "undo" || (call?.kind === "no" && held.form === "question")))
    return { outcome: "dropped", dropped: held, latest: "unlogged" };
  if (call?.kind === "undo") return { outcome: "undo", latest: "unlogged" };
  return refused(
    standing,
    call?.kind === "tooFine" ? "wholeRings" : timing.cutOff ? "cutOff" : "notUnderstood",
  );
};
