import type { Language } from "../../validation/basics";
import { DIRECTION_WORDS } from "./directionWords";
import { type Lexicon, lexiconOf, type Meaning, numberOf } from "./lexicon";
import { VOCABULARIES } from "./vocabulary";

export type Token = Meaning & {
  /** What stands between this token and the one before it. */
  gap: "none" | "space" | "hyphen" | "pause";
  /** A whole direction, in degrees clockwise from 12 o'clock. */
  bearing?: number;
};

const GAPS: [RegExp, Token["gap"]][] = [
  [/^[.,]+ /, "pause"],
  [/^( - |-)/, "hyphen"],
  [/^ /, "space"],
];

type Found = [text: string, meaning: Meaning];

const wordAt = (text: string, lexicon: Lexicon): Found | undefined =>
  lexicon.find(([word]) => text.startsWith(word));

const figuresAt = (text: string, afterMark: boolean): Found | undefined => {
  const [figures] = /^\d+/.exec(text) ?? [];
  if (figures === undefined) return undefined;
  if (afterMark)
    return /^\d0?$/.test(figures)
      ? [figures, { tenth: Number(figures[0]), figures: true }]
      : undefined;
  const number = numberOf(Number(figures));
  // Only an hour is written with a zero before it.
  return [figures, { ...(/^0\d/.test(figures) ? { hour: number.hour } : number), figures: true }];
};

/** The shortest score that leaves an hour: "9.9" of "9.96", "9" of "9.3" and "8" of "812". */
const SCORE_AND_HOUR = /^(?:(\d+[.,]\d)|(\d+)[.,]|(\d*?))(1[0-2]|[1-9])$/;

/** "15", "08" or, where its minutes come before the hour's word, "8.36". */
const WHOLE_HOUR = /^([01]?\d|2[0-4])$/;
const TIME_OF_DAY = /^([01]?\d|2[0-4])\.[0-5]\d$/;

/** A phone writes "ten four" as a time. "9:00" is left out: that is a direction, nine o'clock. */
const PAIR_AS_TIME = /^0?(\d|10):0([1-9])$/;

/** Undoes what a recogniser does to figures, such as joining a score to its hour: "9.96 o'clock". */
const withFiguresApart = (plain: string, language: Language): string =>
  plain.replace(/\d+(?:[.,]\d+|:0[1-9])?/g, (written, at: number) => {
    const [, next] =
      wordAt(plain.slice(at + written.length).trimStart(), lexiconOf(language)) ?? [];
    if (!next?.afterHour) return at === 0 ? written.replace(PAIR_AS_TIME, "$1.$2") : written;
    const figures = written.replace(/[.,]00$/, "");
    if (plain[at - 1] === ":" || WHOLE_HOUR.test(figures)) return figures;
    if (DIRECTION_WORDS[language].minutesFirst && TIME_OF_DAY.test(figures))
      return figures.replace(".", ":");
    const [, decimal, beforeMark, whole, hour = figures] = SCORE_AND_HOUR.exec(figures) ?? [];
    const score = decimal ?? beforeMark ?? whole;
    return score ? `${score}, ${hour}` : hour;
  });

/** The words, figures and marks of plain text, or undefined where any part of it is unknown. */
export const tokensOf = (plain: string, language: Language): Token[] | undefined => {
  const lexicon = lexiconOf(language);
  // "dreizehn" is not "drei" and "zehn", but "neunkommavier" and "2h" have one reading.
  const mayTouch = (before: Token, next: Meaning): boolean =>
    Boolean(
      VOCABULARIES[language].eastAsian ??
      before.point ??
      next.point ??
      (before.figures && next.afterHour),
    );

  const tokens: Token[] = [];
  let rest = withFiguresApart(plain, language);
  let afterMark = false;
  while (rest !== "") {
    const before = tokens.at(-1);
    const [pattern, gap = "none"] = (before && GAPS.find(([some]) => some.test(rest))) ?? [];
    if (pattern) rest = rest.replace(pattern, "");
    const mark: boolean = /^[.,]/.test(rest);
    const found: Found | undefined = mark
      ? [".", { point: true }]
      : (wordAt(rest, lexicon) ?? figuresAt(rest, afterMark));
    if (!found) return undefined;
    const [text, meaning] = found;
    if (before && gap === "none" && !mayTouch(before, meaning)) return undefined;
    tokens.push({ ...meaning, gap: before?.filler ? "pause" : gap });
    rest = rest.slice(text.length);
    afterMark = mark;
  }
  return tokens.filter(({ filler }) => !filler);
};
