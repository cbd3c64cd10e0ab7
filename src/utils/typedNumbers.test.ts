import fc from "fast-check";
import { readTypedNumber, withoutEuros } from "./typedNumbers";

test.each([
  ["620,5", 1, 6205],
  [" 620 . 5 ", 1, 6205],
  ["12,50", 2, 1250],
  ["12.5", 2, 1250],
  ["１０．４", 1, 104],
  ["९.४", 1, 94],
  ["٩٫٤", 1, 94],
  ["9.40", 1, 94],
  [",5", 1, 5],
  ["1 250,00", 2, 125000],
  ["1,250", 2, "ambiguousNumber"],
  ["1.250,50", 2, 125050],
  ["1,250.00", 2, 125000],
  ["1.250.000", 0, 1250000],
  ["1,25,000.50", 2, 12500050],
  ["1.250.50", 2, "number"],
  ["1,25.50", 2, "number"],
  ["\u200e௫௭", 0, 57],
  ["57²", 0, "number"],
  ["9½", 1, "number"],
  ["⑤7", 0, "number"],
  ["€25", 2, "number"],
  ["9.45", 1, "tooManyDecimals"],
  ["9.5", 0, "wholeNumber"],
  ["10 4", 1, "number"],
  ["-9", 1, "number"],
  ["1e2", 0, "number"],
  [".", 1, "number"],
  [" ", 1, "required"],
])("%j with %i places is %j", (typed, places, expected) => {
  expect(readTypedNumber(typed, places)).toBe(expected);
});

test("every amount survives being written with either mark", () => {
  fc.assert(
    fc.property(fc.nat(9_999_999), fc.constantFrom(".", ","), (cents, mark) => {
      const typed = `${Math.floor(cents / 100)}${mark}${String(cents % 100).padStart(2, "0")}`;
      return readTypedNumber(typed, 2) === cents;
    }),
  );
});

test.each([
  ["€25", 2500],
  ["25\u00a0€", 2500],
  ["EUR 12.50", 1250],
  ["12,5 Euro", 1250],
  ["25,- €", 2500],
  ["12€50", 1250],
  ["€ 1.250,00", 125000],
  ["$25", "number"],
  ["€", "required"],
])("the amount %j is %j", (typed, expected) => {
  expect(readTypedNumber(withoutEuros(typed), 2)).toBe(expected);
});
