import type { Language } from "../../validation/basics";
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
  return /^0\d/.test(figures)
    ? undefined
    : [figures, { ...numberOf(Number(figures)), figures: true }];
};

/** The shortest score that leaves an hour: "9.9" of "9.96", "9" of "9.3" and "8" of "812". */
const SCORE_AND_HOUR = /^(?:(\d+[.,]\d)|(\d+)[.,]|(\d*?))(1[0-2]|[1-9])$/;

/** A recogniser joins the figures of a score to those of its hour: "9.96 o'clock". */
const withHoursApart = (plain: string, lexicon: Lexicon): string =>
  plain.replace(/\d+(?:[.,]\d+)?/g, (figures, at: number) => {
    const [, next] = wordAt(plain.slice(at + figures.length).trimStart(), lexicon) ?? [];
    if (!next?.afterHour || plain[at - 1] === ":") return figures;
    const [, decimal, beforeMark, whole, hour = figures] =
      SCORE_AND_HOUR.exec(figures.replace(/[.,]00$/, "")) ?? [];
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
  let rest = withHoursApart(plain, lexicon);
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
