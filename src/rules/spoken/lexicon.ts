import type { Language } from "../../validation/basics";
import { DIRECTION_WORDS } from "./directionWords";
import { plainText } from "./plainText";
import { VOCABULARIES } from "./vocabulary";

/** One word can mean several things: Korean 점 is both the decimal point and "points". */
export type Meaning = {
  ring?: number;
  tenth?: number;
  hour?: number;
  /** A number above ten. */
  large?: number;
  /** It only sounds like a number. */
  alike?: true;
  /** Written in figures, so it is not half of a spelt-out number. */
  figures?: true;
  point?: true;
  miss?: true;
  innerTen?: true;
  ringNoun?: true;
  article?: true;
  unit?: true;
  tenthsUnit?: true;
  half?: true;
  command?: "undo" | "yes" | "no" | "correction";
  filler?: true;
  /** 1 is right, or high. */
  across?: 1 | -1;
  up?: 1 | -1;
  everyday?: true;
  beforeHour?: true;
  afterHour?: true;
  halfPast?: true;
  link?: true;
};

/** Longest first, so that "inner ten" is found before any part of it. */
export type Lexicon = [word: string, meaning: Meaning][];

export const numberOf = (value: number): Meaning => ({
  ...(value <= 10 ? { ring: value } : { large: value }),
  ...(value < 10 && { tenth: value }),
  ...(value >= 1 && value <= 24 && { hour: value }),
});

const createLexicon = (language: Language): Lexicon => {
  const words = VOCABULARIES[language];
  const directions = DIRECTION_WORDS[language];
  // A phone writes an hour as a time.
  const meanings = new Map<string, Meaning>([
    [":00", { afterHour: true }],
    [":30", { afterHour: true, halfPast: true }],
  ]);
  const learn = (list: string | undefined, meaning: Meaning): void =>
    list
      ?.split("|")
      .map(plainText)
      .forEach((word) => meanings.set(word, { ...meanings.get(word), ...meaning }));
  const learnEach = (
    lists: Record<number, string> | undefined,
    meaningOf: (value: number) => Meaning,
  ): void =>
    Object.entries(lists ?? {}).forEach(([value, list]) => learn(list, meaningOf(Number(value))));

  learnEach(words.numbers, numberOf);
  learnEach(words.largeNumbers, numberOf);
  learnEach(words.soundAlikes, (value) => ({
    ...(value === 0 ? { tenth: 0 } : numberOf(value)),
    alike: true,
  }));
  learnEach(words.ringNouns, (ring) => ({ ring, ringNoun: true }));
  learnEach(directions.hours, (hour) => (hour > 10 ? numberOf(hour) : { hour }));
  for (const kind of ["point", "miss", "half"] as const) learn(words[kind], { [kind]: true });
  learn(`${words.innerTen}|x`, { innerTen: true });
  learn(words.articles, { article: true });
  learn(words.units, { unit: true });
  learn(words.tenthsUnits, { tenthsUnit: true });
  learn(words.fillers, { filler: true });
  for (const command of ["undo", "yes", "no", "correction"] as const)
    learn(words[command], { command });
  learn(directions.high, { up: 1 });
  learn(directions.low, { up: -1 });
  learn(directions.left, { across: -1 });
  learn(directions.right, { across: 1 });
  for (const kind of ["beforeHour", "afterHour", "everyday"] as const)
    learn(directions[kind], { [kind]: true });
  learn(directions.halfPast, { afterHour: true, halfPast: true });
  learn(directions.links, { link: true });
  return [...meanings].sort(([a], [b]) => b.length - a.length);
};

const lexicons = new Map<Language, Lexicon>();

export const lexiconOf = (language: Language): Lexicon => {
  const lexicon = lexicons.get(language) ?? createLexicon(language);
  lexicons.set(language, lexicon);
  return lexicon;
};
