import type { Language } from "../../validation/basics";
import { plainText } from "./plainText";
import { type Token, tokensOf } from "./tokens";
import { VOCABULARIES, type Vocabulary } from "./vocabulary";

type CalledShot = { tenths: number; innerTen?: true };

/** What a shooter said: shots, "undo", or undefined for "Not understood". */
export type SpokenCall = CalledShot[] | "undo" | undefined;

/** Enough for sixty shots in one breath. */
export const LONGEST_CALL = 1200;

/** One score's worth of tokens. `bare` is a ring with neither a tenth nor a unit. */
type Phrase = { shot: CalledShot; form: "decimal" | "bare" | "ring" | "miss"; head: Token };

const phrasesOf = (tokens: Token[], decimal: boolean): Phrase[] | undefined => {
  const rest = [...tokens];
  const take = (wanted: boolean | undefined): boolean => Boolean(wanted && rest.shift());
  const phrases: Phrase[] = [];
  for (let head = rest.shift(); head; head = rest.shift()) {
    const [next, after] = rest;
    if (head.miss) {
      phrases.push({ head, form: "miss", shot: { tenths: 0 } });
    } else if (head.innerTen && !decimal) {
      take(next?.unit);
      phrases.push({ head, form: "ring", shot: { tenths: 100, innerTen: true } });
    } else if (head.ring === undefined) {
      return undefined;
    } else if (head.tenth !== undefined && take(next?.tenthsUnit)) {
      phrases.push({ head, form: "decimal", shot: { tenths: head.tenth } });
    } else if (next?.point && after?.tenth !== undefined && after.gap !== "pause") {
      rest.splice(0, 2);
      take(rest[0]?.unit ?? rest[0]?.tenthsUnit);
      phrases.push({ head, form: "decimal", shot: { tenths: head.ring * 10 + after.tenth } });
    } else {
      // Where the unit is also the decimal word, "nine point" may be a call that was cut short.
      const closed = take(next?.unit && !(decimal && next.point));
      phrases.push({ head, form: closed ? "ring" : "bare", shot: { tenths: head.ring * 10 } });
    }
  }
  return phrases;
};

/** Whether two numbers in a row could be something else: 17, 90, "a nine" or "two tens". */
const runTogether = (first: Token, second: Token, words: Vocabulary): boolean => {
  if (second.gap === "pause" || second.miss) return false;
  if (second.gap === "none" || first.article) return true;
  if (second.ringNoun) return !first.ringNoun;
  if (first.figures && second.figures) return false;
  if (first.ring === 10) return (second.tenth ?? -1) >= (words.teensFrom ?? Infinity);
  return words.eastAsian === true && first.ring !== 0 && second.ring === 10;
};

const decimalShots = (phrases: Phrase[]): SpokenCall => {
  const [first, second] = phrases;
  if (phrases.length === 2 && first?.form === "bare" && second?.form !== "decimal") {
    const tenth = second?.head.tenth;
    return tenth === undefined ? undefined : [{ tenths: first.shot.tenths + tenth }];
  }
  const complete = phrases.every(({ form }) => form === "decimal" || form === "miss");
  return complete || phrases.length === 1 ? phrases.map(({ shot }) => shot) : undefined;
};

/** "10-4" may be a decimal, and a decimal is never split or rounded. */
const wholeRingShots = (phrases: Phrase[]): SpokenCall =>
  phrases.some(({ form, head }) => form === "decimal" || head.gap === "hyphen")
    ? undefined
    : phrases.map(({ shot }) => shot);

/** A phone writes "ten four" as a time. "9:00" is left out: that is a direction, nine o'clock. */
const PAIR_AS_TIME = /^0?(\d|10):0([1-9])$/;

/** Reads one utterance. All of it must make sense, since a wrong shot is worse than none. */
export const readCall = (transcript: string, language: Language, decimal: boolean): SpokenCall => {
  if (transcript.length > LONGEST_CALL) return undefined;
  const tokens = tokensOf(plainText(transcript).replace(PAIR_AS_TIME, "$1.$2"), language);
  if (!tokens?.length) return undefined;
  if (tokens.length === 1 && tokens[0]?.undo) return "undo";

  const phrases = phrasesOf(tokens, decimal);
  if (!phrases) return undefined;
  const ambiguous = phrases.some(({ head }, index) => {
    const before = phrases[index - 1];
    return before?.form === "bare" && runTogether(before.head, head, VOCABULARIES[language]);
  });
  if (ambiguous) return undefined;
  return decimal ? decimalShots(phrases) : wholeRingShots(phrases);
};
