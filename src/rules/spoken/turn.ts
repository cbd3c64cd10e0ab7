import type { Shot } from "../../validation/records/session";
import { SERIES_LENGTH } from "../shots/scoring";
import type { CalledShot } from "./phrases";
import { hasScores, type Reading, type Scores, type SpokenCall } from "./readCall";
import { sameScores } from "./weigh";

/** The longest pause inside a call. */
export const PAUSE_MS = 5000;

/** How long a question takes a spoken answer, and a logged shot its direction. */
export const ANSWER_MS = 10_000;

/** A score this far under the shooter's level is more often talk, or misheard, than shot. */
const FAR_BELOW_TENTHS = 30;

/** Before the first shot, only what may be counting is held against a level: "one, two". */
const LEVEL_AT_FIRST = 70;

/** New shots, shots in place of as many last ones, or an undo. */
type Wish = { aim: "new" | "last" | "undo"; shots: CalledShot[] };

export type Edit = Wish | { aim: "direction"; shots: CalledShot[] };

/** A call that is not in the log. */
export type Held = Wish & {
  /** An `hour` may follow "ten nine", and a `score` follows "correction". Only a `tap` answers an old question. */
  awaits: "tenth" | "hour" | "score" | "answer" | "tap";
  until: number;
  /** The keypad's own ring, which talk leaves alone. */
  keyed?: true;
};

export type Standing = {
  held?: Held;
  /** The latest speech. A key or a touch forgets it. */
  latest?: {
    at: number;
    /** How many shots it logged. */
    logged: number;
    /** No words can be the rest of it, as none can of a "yes". */
    closed?: true;
  };
};

export type Setting = Reading & {
  /** The list that calls go to. */
  shots: readonly Shot[];
  /** The shooter's average so far, in tenths. */
  level?: number;
};

export type Timing = { startedAt: number; endedAt: number; cutOff: boolean };

type Refusal = "notUnderstood" | "wholeRings" | "cutOff" | "noShot";

export type Turn = Standing & {
  outcome: "logged" | "corrected" | "held" | "dropped" | "undo" | Refusal;
  edit?: Edit;
  /** A held call that gave way, and was not logged. */
  dropped?: Held;
};

const OUTCOMES = { new: "logged", direction: "logged", last: "corrected", undo: "undo" } as const;

export const carryOut = ({ aim, shots }: Edit, at: number, closed?: true): Turn => ({
  outcome: OUTCOMES[aim],
  edit: { aim, shots },
  latest: { at, logged: shots.length, closed },
});

const WAITS_MS = {
  tenth: PAUSE_MS,
  hour: PAUSE_MS,
  answer: ANSWER_MS,
  score: Infinity,
  tap: Infinity,
};

export const hold = ({ aim, shots }: Wish, awaits: Held["awaits"], at: number): Turn => ({
  outcome: "held",
  held: { aim, shots, awaits, until: at + WAITS_MS[awaits] },
  latest: { at, logged: 0 },
});

export const awaitsWords = (held: Held | undefined): boolean =>
  held?.awaits === "hour" || (held?.awaits === "tenth" && !held.keyed);

/** The refused words may have been the rest of a waiting call, so that becomes a question. */
const refuse = ({ held }: Standing, outcome: Refusal, at: number): Turn =>
  held && awaitsWords(held)
    ? hold(held, "answer", at)
    : { outcome, held, latest: { at, logged: 0 } };

/** The call that a correction or an undo acts on first. An old question is out of the shooter's mind. */
const waitingCall = ({ held }: Standing): Held | undefined =>
  held?.awaits === "tap" || held?.aim === "undo" ? undefined : held;

const justLogged = ({ latest }: Standing, { startedAt }: Timing): boolean =>
  latest !== undefined && latest.logged > 0 && startedAt - latest.at <= ANSWER_MS;

const takeScores = (standing: Standing, call: Scores, timing: Timing, setting: Setting): Turn => {
  const { held, latest } = standing;
  const { shots, corrects } = call;
  const { endedAt: at, cutOff } = timing;
  const waiting =
    corrects || held?.aim === "last" || held?.awaits === "score"
      ? waitingCall(standing)
      : undefined;
  const wanted = waiting?.aim ?? (corrects ? "last" : "new");
  const wish: Wish = { shots, aim: shots.length > setting.shots.length ? "new" : wanted };

  // A correction is clear where it has a score for each one of the latest call.
  const called = waiting?.aim === "new" ? waiting.shots.length : (latest?.logged ?? 1);
  const unclear = corrects ? shots.length !== called || wish.aim !== wanted : waiting !== undefined;
  const level = setting.level ?? (call.bare ? LEVEL_AT_FIRST : 0);
  const farBelow = shots.find(({ tenths }) => tenths + FAR_BELOW_TENTHS <= level);

  if (call.kind === "ring" && cutOff) return refuse({}, "cutOff", at);
  // A call that is weak twice over is not worth a question, though a miss always is.
  const flaws = [call.kind === "ring", farBelow?.tenths, call.doubt].filter(Boolean);
  const seriesOver = justLogged(standing, timing) && setting.shots.length % SERIES_LENGTH === 0;
  const total = call.doubt === "joined" && seriesOver && !corrects;
  if (flaws.length > 1 || total) return refuse(standing, "notUnderstood", at);

  const decide = (): Turn => {
    if (call.kind === "ring") return hold(wish, "tenth", at);
    if (call.doubt || unclear || farBelow) return hold(wish, "answer", at);
    return call.endsOnHour ? hold(wish, cutOff ? "answer" : "hour", at) : carryOut(wish, at);
  };
  const givesWay = held && held !== waiting && !sameScores(held.shots, shots);
  return { ...decide(), dropped: givesWay ? held : undefined };
};

const takeDirection = (standing: Standing, bearing: number, timing: Timing, last?: Shot): Turn => {
  if (!justLogged(standing, timing) || !last || last.position)
    return refuse(standing, "noShot", timing.endedAt);
  const shot = { tenths: last.tenths, innerTen: last.innerTen || undefined, bearing };
  return carryOut({ aim: "direction", shots: [shot] }, timing.endedAt);
};

export const drop = (held: Held, at: number): Turn => ({
  outcome: "dropped",
  dropped: held,
  latest: { at, logged: 0, closed: true },
});

/** Speech that logged nothing may have been the next call, and be what the shooter takes back. */
const takeUndo = (standing: Standing, at: number, { shots }: Setting): Turn => {
  const waiting = waitingCall(standing);
  const undo: Wish = { aim: "undo", shots: [] };
  if (waiting) return drop(waiting, at);
  if (standing.latest?.logged === 0 && shots.length > 0) return hold(undo, "answer", at);
  return { outcome: "undo", edit: undo };
};

/** What one call does, given what stands: it is logged, held or refused. */
export const takeTurn = (
  standing: Standing,
  call: SpokenCall | undefined,
  timing: Timing,
  setting: Setting,
): Turn => {
  const { endedAt: at, cutOff } = timing;
  if (hasScores(call)) return takeScores(standing, call, timing, setting);
  if (call?.kind === "direction")
    return takeDirection(standing, call.bearing, timing, setting.shots.at(-1));
  if (call?.kind === "correction")
    return hold({ aim: waitingCall(standing)?.aim ?? "last", shots: [] }, "score", at);
  if (call?.kind === "undo") return takeUndo(standing, at, setting);
  if (call?.kind === "tooFine") return refuse(standing, "wholeRings", at);
  return refuse(standing, cutOff ? "cutOff" : "notUnderstood", at);
};
