import { hasScores, mayGoOn, readCall, type SpokenCall } from "./readCall";
import {
  asQuestion,
  DIRECTION_MS,
  type Held,
  logged,
  readIn,
  type Setting,
  type Standing,
  takeTurn,
  TENTH_MS,
  type Timing,
  type Turn,
} from "./turn";
import { sameScores, type Verdict, weigh } from "./weigh";

/** An utterance that later words may turn out to go on with, and what stood before it. */
type Part = {
  words: string;
  before: Standing;
  startedAt: number;
  endedAt: number;
  /** A `doubted` part was asked about for its words, and an `unlikely` one for its score or its place. */
  result: "logged" | "doubted" | "unlikely" | "open" | "refused";
};

/** All that voice entry remembers between utterances. */
export type Dialogue = Standing & { parts: Part[] };

export type Utterance = Timing & {
  /** The recogniser's hypotheses, its best first. */
  texts: string[];
};

export type Step = Omit<Turn, keyof Standing> & {
  dialogue: Dialogue;
  /** The latest edit came of half a call, and is undone before `edit` is made. */
  takesBack?: boolean;
};

export const SILENCE: Dialogue = { parts: [] };

/** How many pauses a call may have. */
const MOST_PARTS = 8;

const stepOf = ({ held, latest, ...turn }: Turn, parts: Part[] = []): Step => ({
  ...turn,
  dialogue: { held, latest, parts },
});

const resultOf = ({ edit, outcome, held }: Turn, call: SpokenCall | undefined): Part["result"] => {
  if (edit) return "logged";
  if (outcome !== "held") return "refused";
  if (hasScores(call) && call.doubt) return "doubted";
  return held?.form === "question" ? "unlikely" : "open";
};

type Join = Verdict & { from: number; part: Part; takesBack: boolean };

/** The shortest run of earlier parts that makes one call with these words. */
const joinOf = (
  parts: Part[],
  words: string,
  alone: SpokenCall | undefined,
  at: number,
  setting: Setting,
): Join | undefined => {
  const oClock = alone?.kind === "oClock";
  for (const [from, part] of [...parts.entries()].reverse()) {
    const run = parts.slice(from);
    const pause = Math.max(
      ...run.map(({ endedAt }, index) => (run[index + 1]?.startedAt ?? at) - endedAt),
    );
    const edits = run.filter(({ result }) => result === "logged").length;
    if (edits > 1 || (edits === 1 && pause > DIRECTION_MS && !oClock)) return undefined;
    // A refused "mine" and the "nine" that is said after it are one shot, not two.
    const read = readIn(
      part.before,
      part.startedAt,
      setting,
      !oClock && (edits === 1 || hasScores(alone)),
    );
    const late = edits === 0 && pause > TENTH_MS;
    const unsure =
      late || run.some(({ result }) => result === "doubted" || (result === "unlikely" && !oClock));

    for (const glue of [" ", ", "]) {
      const joined = [...run.map((one) => one.words), words].join(glue);
      const call = read(joined);
      const found = { from, part, words: joined, call, takesBack: edits === 1 };
      if (hasScores(call))
        return unsure ? { ...found, call: { doubt: "guessed", ...call } } : found;
      if (call?.kind === "direction" || call?.kind === "undo" || call?.kind === "correction")
        return found;
      // As on the keypad, a logged ring stands and its tenth is left out.
      const oneDecimal = (): boolean =>
        readCall(joined, { ...setting, decimal: true, literal: true })?.kind === "shots";
      if (call?.kind === "tooFine" && !late && oneDecimal()) return { ...found, takesBack: false };
    }
  }
  return undefined;
};

/** "Seven", then "o'clock, nine": the logged seven was an hour, even where its own shot is out of reach. */
const hourJoinOf = (parts: Part[], words: string, setting: Setting): Join | undefined => {
  const from = parts.map(({ result }) => result).lastIndexOf("logged");
  const part = parts[from];
  if (!part) return undefined;
  const joined = [...parts.slice(from).map((one) => one.words), words].join(" ");
  const call = readCall(joined, { ...setting, afterDirection: true });
  return hasScores(call)
    ? { from, part, words: joined, call: { doubt: "guessed", ...call }, takesBack: true }
    : undefined;
};

/** Numbers that were read by themselves are only likely, where they may belong to the words before. */
const doubtedAfter = (part: Part | undefined, verdict: Verdict, setting: Setting): Verdict => {
  const { words, call } = verdict;
  if (!part || part.result === "logged" || !hasScores(call)) return verdict;
  if (!mayGoOn(part.words, words, setting.language)) return verdict;
  const own = readCall(words, setting);
  return hasScores(own) && own.kind === call.kind && sameScores(own.shots, call.shots)
    ? { words, call: { doubt: "guessed", ...call } }
    : verdict;
};

/** Takes one utterance: a whole call, or any piece of one. A hesitation gives no step. */
export const hear = (
  dialogue: Dialogue,
  { texts, ...timing }: Utterance,
  setting: Setting,
): Step | undefined => {
  const { parts, ...standing } = dialogue;
  const [best = ""] = texts;
  const read = readIn(standing, timing.startedAt, setting);
  const alone = read(best);
  const answers =
    standing.held?.form === "question" && (alone?.kind === "yes" || alone?.kind === "no");
  const verdict = answers ? { words: best, call: alone } : weigh(texts, read);
  if (verdict.call?.kind === "hesitation") return undefined;

  const needsMore =
    !alone || !verdict.call || alone.kind === "oClock" || verdict.call?.kind === "direction";
  const mayJoin = best.trim() !== "" && (needsMore || parts.at(-1)?.result === "refused");
  const join = mayJoin
    ? (joinOf(parts, best, alone, timing.startedAt, setting) ?? hourJoinOf(parts, best, setting))
    : undefined;
  const meant = join ?? verdict;
  const earlier = parts.slice(0, join?.from);
  const { words, call } = doubtedAfter(earlier.at(-1), meant, setting);
  const { before, startedAt } =
    join && call?.kind !== "tooFine"
      ? join.part
      : { before: standing, startedAt: timing.startedAt };
  const turn = takeTurn(before, call, { ...timing, startedAt }, setting);

  // An "o'clock" with no shot before its hour may be all that was heard of "ten, two o'clock".
  if (join?.takesBack && turn.outcome === "noShot" && typeof standing.latest === "object")
    return {
      ...stepOf({
        outcome: "held",
        held: asQuestion([standing.latest.shot], "new"),
        latest: "unlogged",
      }),
      takesBack: true,
    };

  // Words may be missing after a cut, so whatever goes on from one is late.
  const part = {
    words,
    before,
    startedAt,
    endedAt: timing.cutOff ? -Infinity : timing.endedAt,
    result: resultOf(turn, meant.call),
  };
  const over =
    turn.outcome === "undo" ||
    turn.outcome === "dropped" ||
    answers ||
    (timing.cutOff && call?.kind === "ring");
  const kept = over ? [] : [...earlier, part].slice(-MOST_PARTS);
  return { ...stepOf(turn, kept), takesBack: join?.takesBack };
};

/** The recogniser has changed its mind about the latest utterance. That cannot change the log. */
export const reconsider = (
  dialogue: Dialogue,
  utterance: Utterance,
  setting: Setting,
): Step | undefined => {
  const part = dialogue.parts.at(-1);
  if (!part || part.result === "logged") return undefined;
  return hear(
    { ...part.before, parts: dialogue.parts.slice(0, -1) },
    { ...utterance, startedAt: part.startedAt },
    setting,
  );
};

export const isSpokenRing = (held: Held | undefined): held is Held & { form: "ring" } =>
  held?.form === "ring" && !held.keyed;

/** A spoken ring whose time is up becomes a question. */
export const lapse = (dialogue: Dialogue): Dialogue =>
  isSpokenRing(dialogue.held)
    ? { ...dialogue, held: { ...dialogue.held, form: "question" } }
    : dialogue;

/** A tap on the question. */
export const confirm = ({ held }: Dialogue, at: number): Step | undefined =>
  held?.form === "question" ? stepOf(logged(held.shots, held.aim, at)) : undefined;

/** The Undo key, where a call is held. */
export const dismiss = ({ held }: Dialogue): Step | undefined =>
  held && stepOf({ outcome: "dropped", dropped: held, latest: "unlogged" });

/** The log has turned a step's edit down. */
export const unlogged = ({ parts }: Dialogue): Dialogue => ({
  latest: "unlogged",
  parts: parts.slice(-1).map((part) => ({ ...part, result: "open" })),
});

/** The keypad now holds this ring, which a spoken tenth can complete. */
export const keyedRing = (ring: number, at: number): Dialogue => ({
  parts: [],
  held: {
    form: "ring",
    shots: [{ tenths: ring * 10 }],
    aim: "new",
    until: at + TENTH_MS,
    keyed: true,
  },
});
