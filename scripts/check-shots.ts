import { scoreAt } from "../src/rules/shots/scoring";
import { positionFromMillimetres } from "../src/utils/positions";
import { readTypedNumber, toAsciiDigits } from "../src/utils/typedNumbers";
import { disciplineSchema } from "../src/validation/basics";
import { checkRows } from "./checkRows";

const millimetres = (text = ""): number =>
  text === "" ? NaN : Number(toAsciiDigits(text).replace(",", ".").replace("\u2212", "-"));

checkRows(["discipline", "x_mm", "y_mm", "score"], (row) => {
  const { score = "", inner_ten: inner = "" } = row;
  const discipline = disciplineSchema.safeParse(row.discipline?.toLowerCase()).data;
  const [x, y] = [millimetres(row.x_mm), millimetres(row.y_mm)];
  const expected = readTypedNumber(score, 1);
  if (!discipline) return `"${row.discipline}" is neither rifle nor pistol`;
  if (!Number.isFinite(x + y)) return `"${row.x_mm}", "${row.y_mm}" is not a position`;
  if (typeof expected !== "number") return `"${score}" is not a score`;
  if (!["", "0", "1"].includes(inner)) return `inner_ten is "${inner}", not 1, 0 or blank`;

  // A score with a decimal mark is decimal; one without is a whole ring.
  const { tenths, innerTen } = scoreAt(
    { discipline, decimal: /[.,]/.test(score) },
    positionFromMillimetres(x, y),
  );
  if (tenths !== expected) return `scored ${tenths / 10}, expected ${score}`;
  if (inner !== "" && innerTen !== (inner === "1"))
    return `inner ten is ${Number(innerTen)}, expected ${inner}`;
  return undefined;
});
