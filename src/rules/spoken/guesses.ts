import type { Language } from "../../validation/basics";
import { type Lexicon, lexiconOf } from "./lexicon";
import { plainText } from "./plainText";

/** Shorter words are a letter away from too many others. */
const SHORTEST = 3;

/** One letter added, dropped or changed. */
const nearly = (a: string, b: string): boolean => {
  if (Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at += 1;
  const [restA, restB] = [a.slice(at + 1), b.slice(at + 1)];
  return restA === restB || a.slice(at) === restB || restA === b.slice(at);
};

const WORD = /[^\d .,:-]+/g;

/** Recognisers keep a phrase's consonants better than its vowels and its spaces. */
const consonantsOf = (text: string): string =>
  text.replace(/[aeiouh ,.]/g, "").replace(/(.)\1/g, "$1");

/** Puts a word of a call in place of each unknown word that is a letter away from it and from no other. */
const respelt = (plain: string, lexicon: Lexicon, known: Set<string>): string => {
  const wanted = lexicon
    .filter(([word, { alike }]) => !alike && word.length >= SHORTEST)
    .filter(([, { ring, point, up, across }]) => (ring ?? point ?? up ?? across) !== undefined);
  return plain.replace(WORD, (word) => {
    if (word.length < SHORTEST || known.has(word)) return word;
    const [near, other] = wanted.filter(([one]) => nearly(word, one));
    return near && !other ? near[0] : word;
  });
};

/** A misheard direction leaves a few words after the score, and a cough leaves one before it. */
const cores = (plain: string): string[] => {
  const words = plain.split(" ");
  const before = [1, 2, 3]
    .filter((count) => count < words.length)
    .map((count) => words.slice(0, -count));
  return [...before, words.slice(1)].map((core) => plainText(core.join(" ")));
};

export type Guesses = { spellings: string[]; cores: string[] };

/** What text that is no call may have been. There are none without a real number in it. */
export const guessesAt = (plain: string, language: Language): Guesses => {
  const lexicon = lexiconOf(language);
  const known = new Set(lexicon.flatMap(([words]) => words.split(" ")));
  const words = plain.match(WORD) ?? [];
  const anchored =
    /\d/.test(plain) ||
    lexicon.some(
      ([word, { ring, alike }]) =>
        ring !== undefined && !alike && words.some((one) => one === word),
    );
  if (!anchored || words.every((word) => known.has(word))) return { spellings: [], cores: [] };
  const phrases = lexicon
    .filter(([phrase, { innerTen }]) => innerTen && consonantsOf(phrase) === consonantsOf(plain))
    .map(([phrase]) => phrase);
  return { spellings: [...phrases, respelt(plain, lexicon, known)], cores: cores(plain) };
};
