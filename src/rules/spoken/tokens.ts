import type { Language } from "../../validation/basics";
import { plainText } from "./plainText";
import { VOCABULARIES, type Vocabulary } from "./vocabulary";

/** One word can mean several things: Korean 점 is both the decimal point and "points". */
type Meaning = {
  ring?: number;
  tenth?: number;
  point?: true;
  miss?: true;
  undo?: true;
  innerTen?: true;
  ringNoun?: true;
  article?: true;
  unit?: true;
  tenthsUnit?: true;
  /** Written in figures, so it is not half of a spelt-out number. */
  figures?: true;
};

export type Token = Meaning & {
  /** What stands between this token and the one before it. */
  gap: "none" | "space" | "hyphen" | "pause";
};

/** Longest first, so that "inner ten" is found before any part of it. */
type Lexicon = [word: string, meaning: Meaning][];

const lexiconOf = (vocabulary: Vocabulary): Lexicon => {
  const meanings = new Map<string, Meaning>();
  const learn = (words: string | undefined, meaning: Meaning): void =>
    words
      ?.split("|")
      .map(plainText)
      .forEach((word) => meanings.set(word, { ...meanings.get(word), ...meaning }));

  vocabulary.numbers.forEach((words, ring) =>
    learn(words, ring < 10 ? { ring, tenth: ring } : { ring }),
  );
  for (const [tenth, words] of Object.entries(vocabulary.soundAlikes ?? {}))
    learn(words, { tenth: Number(tenth) });
  for (const [ring, words] of Object.entries(vocabulary.ringNouns ?? {}))
    learn(words, { ring: Number(ring), ringNoun: true });
  learn(vocabulary.point, { point: true });
  learn(vocabulary.miss, { miss: true });
  learn(vocabulary.undo, { undo: true });
  learn(vocabulary.innerTen, { innerTen: true });
  learn(vocabulary.articles, { article: true });
  learn(vocabulary.units, { unit: true });
  learn(vocabulary.tenthsUnits, { tenthsUnit: true });
  return [...meanings].sort(([a], [b]) => b.length - a.length);
};

const lexicons = new Map<Language, Lexicon>();

const GAPS: [RegExp, Token["gap"]][] = [
  [/^[.,]+ /, "pause"],
  [/^( - |-)/, "hyphen"],
  [/^ /, "space"],
];

type Found = [text: string, meaning: Meaning];

const figuresAt = (text: string, afterPoint: boolean): Found | undefined => {
  const [figures] = /^\d+/.exec(text) ?? [];
  if (figures === undefined) return undefined;
  if (afterPoint) return /^\d0?$/.test(figures) ? [figures, tenthOf(figures)] : undefined;
  if (figures === "10") return [figures, { ring: 10, figures: true }];
  if (figures.length > 1) return undefined;
  return [figures, { ...tenthOf(figures), ring: Number(figures) }];
};

const tenthOf = (figures: string): Meaning => ({ tenth: Number(figures[0]), figures: true });

/** The words, figures and marks of plain text, or undefined where any part of it is unknown. */
export const tokensOf = (plain: string, language: Language): Token[] | undefined => {
  const vocabulary = VOCABULARIES[language];
  const lexicon = lexicons.get(language) ?? lexiconOf(vocabulary);
  lexicons.set(language, lexicon);
  // "dreizehn" is not "drei" and "zehn", but "neunkommavier" has one reading.
  const mayTouch = (before: Token, next: Meaning): boolean =>
    Boolean(vocabulary.eastAsian ?? before.point ?? next.point);

  const tokens: Token[] = [];
  let rest = plain;
  let afterMark = false;
  while (rest !== "") {
    const before = tokens.at(-1);
    const [pattern, gap = "none"] = (before && GAPS.find(([some]) => some.test(rest))) ?? [];
    if (pattern) rest = rest.replace(pattern, "");
    const mark: boolean = /^[.,]/.test(rest);
    const found: Found | undefined = mark
      ? [".", { point: true }]
      : (lexicon.find(([word]) => rest.startsWith(word)) ?? figuresAt(rest, afterMark));
    if (!found) return undefined;
    const [text, meaning] = found;
    if (before && gap === "none" && !mayTouch(before, meaning)) return undefined;
    tokens.push({ ...meaning, gap });
    rest = rest.slice(text.length);
    afterMark = mark;
  }
  return tokens;
};
