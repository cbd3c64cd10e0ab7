import { pickLanguage } from "../src/i18n/languages";
import { type SpokenCall, readCall } from "../src/rules/spoken/readCall";
import { readTypedNumber } from "../src/utils/typedNumbers";
import { checkRows } from "./checkRows";

const describe = (call: SpokenCall): string =>
  Array.isArray(call) ? call.map(({ tenths }) => tenths / 10).join(" ") : (call ?? "none");

const readExpected = (text: string): string | undefined => {
  if (text === "undo" || text === "none") return text;
  const scores = text.split(/\s+/).map((score) => readTypedNumber(score, 1));
  return scores.every((tenths) => typeof tenths === "number")
    ? describe(scores.map((tenths) => ({ tenths })))
    : undefined;
};

checkRows(["lang", "mode", "text", "expected"], (row) => {
  const { text = "" } = row;
  const code = row.lang?.toLowerCase().replace(/[-_].*/, "") ?? "";
  const language = pickLanguage([code]);
  const mode = row.mode?.toLowerCase();
  const expected = readExpected(row.expected?.toLowerCase() ?? "");
  if (language === "en" && code !== "en") return `"${row.lang}" is not one of the app's languages`;
  if (mode !== "decimal" && mode !== "integer")
    return `"${row.mode}" is neither decimal nor integer`;
  if (expected === undefined) return `"${row.expected}" is not scores, undo or none`;

  const read = describe(readCall(text, language, mode === "decimal"));
  return read === expected ? undefined : `"${text}" gave ${read}, expected ${expected}`;
});
