import type { Language } from "../../validation/basics";
import { DIRECTION_WORDS } from "./directionWords";
import { VOCABULARIES } from "./vocabulary";

export const EXAMPLES = [
  "decimal",
  "wholeRings",
  "innerTen",
  "miss",
  "hour",
  "side",
  "correction",
  "undo",
  "yes",
] as const;

export const usual = (words = ""): string => words.replace(/\|.*/, "");

/** One call of each kind, to show what can be said. */
export const examplesOf = (language: Language): Record<(typeof EXAMPLES)[number], string> => {
  const { numbers, point, innerTen, miss, undo, correction, yes, eastAsian } =
    VOCABULARIES[language];
  const [hour, side] = DIRECTION_WORDS[language].examples;
  const decimal = [numbers[9], point, numbers[4]].map(usual).join(eastAsian ? "" : " ");
  return {
    decimal,
    wholeRings: usual(numbers[9]),
    innerTen: usual(innerTen),
    miss: usual(miss),
    hour: `${decimal}, ${hour}`,
    side: `${decimal}, ${side}`,
    correction: `${usual(correction)}, ${decimal}`,
    undo: usual(undo),
    yes: usual(yes),
  };
};

/** The words that a recogniser is told to expect. */
export const hintsOf = (language: Language): string[] => {
  const { numbers, point, innerTen, miss, undo, correction, yes } = VOCABULARIES[language];
  const { beforeHour, afterHour, high, low, left, right } = DIRECTION_WORDS[language];
  return [
    ...numbers,
    point,
    innerTen,
    miss,
    undo,
    correction,
    yes,
    beforeHour,
    afterHour,
    high,
    low,
    left,
    right,
  ]
    .map(usual)
    .filter(Boolean);
};
