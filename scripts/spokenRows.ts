import { pickLanguage } from "../src/i18n/languages";
import { hear, lapse, SILENCE } from "../src/rules/spoken/dialogue";
import type { CalledShot } from "../src/rules/spoken/phrases";
import { readTypedNumber } from "../src/utils/typedNumbers";
import type { Language } from "../src/validation/basics";
import type { Row } from "./checkRows";

/** `expected` is scores as `describe` writes them, "undo" or "none". */
type SpokenRow = { language: Language; decimal: boolean; expected: string };

const describe = (shots: CalledShot[]): string => shots.map(({ tenths }) => tenths / 10).join(" ");

const readExpected = (text: string): string | undefined => {
  if (text === "undo" || text === "none") return text;
  const scores = text.split(/\s+/).map((score) => readTypedNumber(score, 1));
  return scores.every((tenths) => typeof tenths === "number")
    ? describe(scores.map((tenths) => ({ tenths })))
    : undefined;
};

/** The columns that both voice checks share, or what is wrong with them. */
export const readSpokenRow = (row: Row): SpokenRow | string => {
  const code = row.lang?.toLowerCase().replace(/[-_].*/, "") ?? "";
  const language = pickLanguage([code]);
  const mode = row.mode?.toLowerCase();
  const expected = readExpected(row.expected?.toLowerCase() ?? "");
  if (language === "en" && code !== "en") return `"${row.lang}" is not one of the app's languages`;
  if (mode !== "decimal" && mode !== "integer")
    return `"${row.mode}" is neither decimal nor integer`;
  if (expected === undefined) return `"${row.expected}" is not scores, undo or none`;
  return { language, decimal: mode === "decimal", expected };
};

/** What one utterance does in an empty session: what it logs, and what it is asking about in the end. */
export const hearAlone = (
  texts: string[],
  { language, decimal }: SpokenRow,
): { done: string; asked?: string } => {
  const utterance = { texts, startedAt: 0, endedAt: 0, cutOff: false };
  const step = hear(SILENCE, utterance, { language, decimal, shots: [] });
  const { held } = lapse(step?.dialogue ?? SILENCE);
  return {
    done: step?.edit ? describe(step.edit.shots) : step?.outcome === "undo" ? "undo" : "none",
    asked: held?.form === "question" ? describe(held.shots) : undefined,
  };
};
