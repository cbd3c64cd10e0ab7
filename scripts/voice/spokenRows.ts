import { pickLanguage } from "../../src/i18n/languages";
import { hear, lapse } from "../../src/rules/spoken/dialogue";
import type { CalledShot } from "../../src/rules/spoken/phrases";
import { hasScores, readCall, type Reading } from "../../src/rules/spoken/readCall";
import { awaitsWords } from "../../src/rules/spoken/turn";
import { readTypedNumber } from "../../src/utils/typedNumbers";
import type { Row } from "../checkRows";

export type SpokenRow = Reading & {
  /** The hypotheses, the best first. */
  texts: string[];
  /** Scores as `describe` writes them, "undo" or "none". */
  expected: string;
  shots: CalledShot[];
  /** The directions in the words that were really said. */
  bearings: number[];
};

export const describe = (shots: { tenths: number }[]): string =>
  shots.map(({ tenths }) => tenths / 10).join(" ");

const readExpected = (text: string): CalledShot[] | undefined => {
  if (text === "undo" || text === "none") return [];
  const scores = text.split(/\s+/).map((score) => readTypedNumber(score, 1));
  return scores.every((tenths) => typeof tenths === "number")
    ? scores.map((tenths) => ({ tenths }))
    : undefined;
};

/** The columns that both voice checks share, or what is wrong with them. */
export const readSpokenRow = (row: Row): SpokenRow | string => {
  const code = row.lang?.toLowerCase().replace(/[-_].*/, "") ?? "";
  const language = pickLanguage([code]);
  const mode = row.mode?.toLowerCase();
  const expected = row.expected?.toLowerCase() ?? "";
  const shots = readExpected(expected);
  if (language === "en" && code !== "en") return `"${row.lang}" is not one of the app's languages`;
  if (mode !== "decimal" && mode !== "integer")
    return `"${row.mode}" is neither decimal nor integer`;
  if (!shots) return `"${row.expected}" is not scores, undo or none`;
  const reading = { language, decimal: mode === "decimal" };
  const texts = [row.text ?? "", ...(row.alternatives ? row.alternatives.split("|") : [])];
  const bearings = (row.said ? [row.said] : texts)
    .map((text) => readCall(text, reading))
    .flatMap((call) => (hasScores(call) ? call.shots.flatMap(({ bearing }) => bearing ?? []) : []));
  return { ...reading, texts, shots, bearings, expected: describe(shots) || expected };
};

/** What one utterance does in an empty session: what it logs, and what it is asking about in the end. */
export const hearAlone = (row: SpokenRow): { done: string; asked?: string } => {
  const utterance = { texts: row.texts, startedAt: 0, endedAt: 0, cutOff: false };
  const step = hear({}, utterance, { ...row, shots: [] });
  const { edit, held } = (step?.held && awaitsWords(step.held) ? lapse(step.held, 0) : step) ?? {};
  return {
    done: edit ? describe(edit.shots) || "undo" : "none",
    asked: held?.awaits === "answer" ? describe(held.shots) : undefined,
  };
};
