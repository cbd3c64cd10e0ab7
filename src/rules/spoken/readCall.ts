import type { Language } from "../../validation/basics";
import { MAX_TENTHS } from "../../validation/records/session";
import { withDirections } from "./directions";
import { type CalledShot, type Phrase, phrasesOf } from "./phrases";
import { plainText } from "./plainText";
import { guessesAt } from "./guesses";
import { type Token, tokensOf } from "./tokens";
import { VOCABULARIES } from "./vocabulary";

export type Scores = {
  /** A `ring` is one shot that still lacks its tenth. */
  kind: "shots" | "ring";
  shots: CalledShot[];
  /** It began with "correction". */
  corrects?: true;
  /** It is the word "miss", which no hesitation sounds like. */
  miss?: true;
  /**
   * Why it is only likely. `joined` digits may be a series total, and a `guessed` word may be
   * chatter. A `faint` call has no real number in it. A `misspelt` pair, such as "nice one", only
   * backs up another hypothesis.
   */
  doubt?: "joined" | "guessed" | "faint" | "misspelt";
};

/** What an utterance means, taken alone. `tooFine` is a decimal in whole rings, and `oClock` begins with the end of an hour. */
export type SpokenCall =
  | Scores
  | { kind: "direction"; bearing: number }
  | {
      kind: "undo" | "yes" | "no" | "correction" | "hesitation" | "oClock" | "tooHigh" | "tooFine";
    };

export type Reading = {
  language: Language;
  decimal: boolean;
  /** Reads the words as the rest of a call that began with this ring. */
  afterRing?: number;
  /** Takes only words that begin with an earlier shot's direction, and reads what follows it. */
  afterDirection?: boolean;
  /** Takes no sound-alike and guesses no word. */
  literal?: boolean;
};

/** Enough for sixty shots in one breath. */
export const LONGEST_CALL = 1200;

/** A phone writes "ten four" as a time. "9:00" is left out: that is a direction, nine o'clock. */
const PAIR_AS_TIME = /^0?(\d|10):0([1-9])(?!\d)/;

export const hasScores = (call: SpokenCall | undefined): call is Scores =>
  call?.kind === "shots" || call?.kind === "ring";

/** Low rings are seldom shot, while "to", "for" and "a" are often said. */
const guessesRing = ({ head, form }: Phrase): boolean =>
  form !== "decimal" && head.alike === true && ((head.ring ?? 0) < 5 || head.article === true);

const scores = (kind: Scores["kind"], shots: CalledShot[], guessed: boolean): Scores =>
  guessed ? { kind, shots, doubt: "guessed" } : { kind, shots };

const decimalCall = (phrases: Phrase[]): SpokenCall | undefined => {
  const [first, second] = phrases;
  const shots = phrases.map(({ shot }) => shot);
  if (phrases.every(({ form }) => form === "decimal" || form === "miss"))
    return { kind: "shots", shots };
  if (phrases.length === 1) return { kind: "ring", shots };
  const pair = phrases.length === 2 && first?.form === "bare" && first.shot.bearing === undefined;
  if (!pair || second?.head.tenth === undefined || !["bare", "ring"].includes(second.form))
    return undefined;
  return scores(
    "shots",
    [{ ...second.shot, tenths: first.shot.tenths + second.head.tenth }],
    guessesRing(first),
  );
};

/** "10-4" may be a decimal, and a decimal is never split or rounded. */
const wholeRingCall = (phrases: Phrase[]): SpokenCall =>
  phrases.some(({ form, head }) => form === "decimal" || form === "open" || head.gap === "hyphen")
    ? { kind: "tooFine" }
    : scores(
        "shots",
        phrases.map(({ shot }) => shot),
        phrases.some(guessesRing),
      );

/** A recogniser writes "nine eight" as `98` or "ninety-eight". */
const joinedCall = ([head, ...rest]: Token[]): SpokenCall => {
  const tenth = head?.figures ? undefined : rest[0]?.tenth;
  const [direction, extra] = rest.slice(tenth === undefined ? 0 : 1);
  const tenths = (head?.large ?? 0) + (tenth ?? 0);
  const bearing = direction?.bearing;
  if (tenths < 20 || tenths > MAX_TENTHS || extra || (direction && bearing === undefined))
    return { kind: "tooHigh" };
  return { kind: "shots", shots: [{ tenths, ...(direction && { bearing }) }], doubt: "joined" };
};

const scoreCall = (tokens: Token[], { language, decimal }: Reading): SpokenCall | undefined => {
  if (tokens.some(({ large }) => large !== undefined))
    return decimal ? joinedCall(tokens) : { kind: "tooHigh" };
  const phrases = phrasesOf(tokens, decimal, VOCABULARIES[language]);
  if (!phrases) return undefined;
  if (phrases.length === 1 && phrases[0]?.form === "miss")
    return { kind: "shots", shots: [{ tenths: 0 }], miss: true };
  const call = decimal ? decimalCall(phrases) : wholeRingCall(phrases);
  if (
    tokens.some(
      ({ alike, ring, tenth, miss, innerTen }) =>
        !alike && (ring ?? tenth ?? miss ?? innerTen) !== undefined,
    )
  )
    return call;
  return call?.kind === "shots" && !call.doubt ? { ...call, doubt: "faint" } : undefined;
};

/** The tenth may come as "four", "point four" or, as a phone writes that, `0.4`. */
const tokensAfter = (ring: number, tokens: Token[]): Token[] => {
  const [first, second] = tokens;
  const rest = tokens.slice(
    first?.point ? 1 : first?.figures && first.ring === 0 && second?.point ? 2 : 0,
  );
  return [{ ring, gap: "none" }, { point: true, gap: "none" }, ...rest];
};

const readPlain = (plain: string, reading: Reading): SpokenCall | undefined => {
  const words = tokensOf(plain, reading.language);
  if (!words || (reading.literal && words.some(({ alike }) => alike))) return undefined;
  const tokens = withDirections(words);
  const [first, ...rest] = tokens;
  if (!first) return { kind: "hesitation" };
  if (reading.afterRing !== undefined)
    return scoreCall(tokensAfter(reading.afterRing, tokens), reading);
  if (reading.afterDirection)
    return first.bearing === undefined ? undefined : scoreCall(rest, reading);
  if (rest.length === 0) {
    if (first.command) return { kind: first.command };
    if (first.bearing !== undefined) return { kind: "direction", bearing: first.bearing };
  }
  if (first.afterHour) return { kind: "oClock" };
  if (first.command !== "correction") return scoreCall(tokens, reading);
  const call = scoreCall(rest, reading);
  return hasScores(call) ? { ...call, corrects: true } : call;
};

/** Whether `words` may begin with the tenth or the hour that `before` broke off at: "ten point", "four nine". */
export const mayGoOn = (before: string, words: string, language: Language): boolean => {
  const last = tokensOf(plainText(before), language)?.at(-1);
  const [first, second] = tokensOf(plainText(words), language) ?? [];
  const wanted = last?.point ? first?.tenth : last?.beforeHour && first?.hour;
  return wanted !== undefined && !second?.point;
};

/** Only a good decimal score is picked out from among other words. */
const standsOut = (call: SpokenCall | undefined): boolean =>
  call?.kind === "shots" &&
  !call.doubt &&
  call.shots.length === 1 &&
  call.shots.every(({ tenths }) => tenths >= 70);

/** Reads one utterance. All of it must make sense, since a wrong shot is worse than none. */
export const readCall = (transcript: string, reading: Reading): SpokenCall | undefined => {
  if (transcript.length > LONGEST_CALL) return undefined;
  const plain = plainText(transcript).replace(PAIR_AS_TIME, "$1.$2");
  if (plain === "") return undefined;
  const call = readPlain(plain, reading);
  if (call || reading.literal || reading.afterDirection) return call;

  const { spellings, cores } = guessesAt(plain, reading.language);
  const read = (text: string): SpokenCall | undefined => readPlain(text, reading);
  const spelling = spellings.map(read).find((one) => one?.kind === "shots");
  const core = reading.decimal ? cores.map(read).find(standsOut) : undefined;
  if (hasScores(spelling))
    return { ...spelling, doubt: plain.split(" ").length > 2 ? "guessed" : "misspelt" };
  return hasScores(core) ? { ...core, doubt: "guessed" } : undefined;
};
