import type { Language } from "../../validation/basics";
import { MAX_TENTHS } from "../../validation/records/session";
import { DIRECTION_WORDS } from "./directionWords";
import { withDirections } from "./directions";
import { type CalledShot, type Phrase, phrasesOf } from "./phrases";
import { plainText } from "./plainText";
import { type Token, tokensOf } from "./tokens";
import { VOCABULARIES } from "./vocabulary";

export type Scores = {
  /** A `ring` is one shot that still lacks its tenth. */
  kind: "shots" | "ring";
  shots: CalledShot[];
  /** It began with "correction". */
  corrects?: true;
  /** It is a single word, which is easily misheard. */
  oneWord?: boolean;
  /** It is bare numbers in a row, as counting is. */
  bare?: boolean;
  /** The best hypothesis did not give it, and others did. */
  outvoted?: boolean;
  /** Its last number may yet turn out to be an hour: "ten nine", and then "o'clock". */
  endsOnHour?: boolean;
  /**
   * Why it is only likely. `joined` digits may be a series total, and a `guessed` word may be
   * chatter. A `faint` call has no real number in it. A `pieced` call began with words
   * that were refused or asked about.
   */
  doubt?: "joined" | "guessed" | "faint" | "pieced";
};

/** What an utterance means, taken alone. `tooFine` is a decimal in whole rings, and `talk` is "right" or "two left". */
export type SpokenCall =
  | Scores
  | { kind: "direction"; bearing: number }
  | {
      kind: "undo" | "yes" | "no" | "correction" | "hesitation" | "talk" | "tooHigh" | "tooFine";
    };

export type Reading = { language: Language; decimal: boolean };

/** Enough for sixty shots in one breath. */
export const LONGEST_CALL = 1200;

export const hasScores = (call: SpokenCall | undefined): call is Scores =>
  call?.kind === "shots" || call?.kind === "ring";

/** Low rings are seldom shot, while "to", "for" and "a" are often said. */
const guessesRing = ({ head, form }: Phrase): boolean =>
  form !== "decimal" && head.alike === true && ((head.ring ?? 0) < 5 || head.article === true);

const scores = (shots: CalledShot[], guessed: boolean): Scores =>
  guessed ? { kind: "shots", shots, doubt: "guessed" } : { kind: "shots", shots };

const decimalCall = (phrases: Phrase[]): SpokenCall | undefined => {
  const [first, second] = phrases;
  const shots = phrases.map(({ shot }) => shot);
  if (phrases.every(({ form }) => form === "decimal" || form === "miss"))
    return { kind: "shots", shots };
  if (phrases.length === 1) return { kind: "ring", shots };
  const pair =
    phrases.length === 2 && phrases.every(({ form }) => form === "bare" || form === "ring");
  if (!pair || !first || first.shot.bearing !== undefined || second?.head.tenth === undefined)
    return undefined;
  return scores(
    [{ ...second.shot, tenths: first.shot.tenths + second.head.tenth }],
    guessesRing(first),
  );
};

/** "10-4" may be a decimal, and a decimal is never split or rounded. */
const wholeRingCall = (phrases: Phrase[]): SpokenCall =>
  phrases.some(({ form, head }) => form === "decimal" || form === "open" || head.gap === "hyphen")
    ? { kind: "tooFine" }
    : scores(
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

const isRealScore = ({ alike, ring, tenth, miss, innerTen }: Token): boolean =>
  !alike && (ring ?? tenth ?? miss ?? innerTen) !== undefined;

const scoreCall = (tokens: Token[], reading: Reading): SpokenCall | undefined => {
  const { language, decimal } = reading;
  if (tokens.some(({ large }) => large !== undefined))
    return decimal ? joinedCall(tokens) : { kind: "tooHigh" };
  const [first, second, third] = tokens;
  // "Un neuf" is a nine, though it could be a one and a nine.
  const article = first?.article && !first.alike && second?.gap === "space" && second.ring;
  const phrases = phrasesOf(tokens.slice(article ? 1 : 0), decimal, VOCABULARIES[language]);
  const call = phrases && (decimal ? decimalCall(phrases) : wholeRingCall(phrases));
  if (!hasScores(call)) return call;

  if (!tokens.some(isRealScore))
    return call.kind === "shots" && !call.doubt ? { ...call, doubt: "faint" } : undefined;
  // "Two left" counts shots or clicks as often as it calls one.
  if (second?.everyday && !third) return decimal ? { kind: "talk" } : { ...call, doubt: "guessed" };
  if (article && first.ring) return { ...call, doubt: "guessed" };
  const [last, before] = [tokens.at(-1), call.shots.at(-2)];
  const hourFollows = !decimal && DIRECTION_WORDS[language].afterHour !== undefined;
  const endsOnHour =
    hourFollows && last?.hour !== undefined && before && before.bearing === undefined;
  const bare = second && tokens.every(({ ring }) => ring !== undefined);
  return { ...call, oneWord: !second && !first?.innerTen, bare, endsOnHour };
};

const readPlain = (plain: string, reading: Reading): SpokenCall | undefined => {
  const words = tokensOf(plain, reading.language);
  if (!words) return undefined;
  const tokens = withDirections(words, reading.language);
  const [first, ...rest] = tokens;
  if (!first) return { kind: "hesitation" };
  if (rest.length === 0) {
    if (first.command) return { kind: first.command };
    if (first.everyday) return { kind: "talk" };
    if (first.bearing !== undefined) return { kind: "direction", bearing: first.bearing };
  }
  if (first.command !== "correction") return scoreCall(tokens, reading);
  const call = scoreCall(rest, reading);
  return hasScores(call) ? { ...call, corrects: true } : call;
};

/** Whether the last word promises more: "point", "at", "a". */
export const breaksOff = (text: string, language: Language): boolean => {
  const last = tokensOf(plainText(text).replace(/.* /, ""), language)?.at(-1);
  return Boolean(last?.point ?? last?.beforeHour ?? last?.link ?? last?.article);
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
  const plain = plainText(transcript);
  if (plain === "") return undefined;
  const call = readPlain(plain, reading);
  if (call || !reading.decimal) return call;

  // A misheard direction leaves a few unknown words after the score, and a cough leaves one before it.
  if (!plain.match(/[^\d .,:-]+/g)?.some((word) => !tokensOf(word, reading.language)))
    return undefined;
  const words = plain.split(" ");
  const core = [...[1, 2, 3].map((count) => words.slice(0, -count)), words.slice(1)]
    .map((some) => readPlain(plainText(some.join(" ")), reading))
    .find(standsOut);
  return hasScores(core) ? { ...core, doubt: "guessed" } : undefined;
};
