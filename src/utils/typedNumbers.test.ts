import fc from "fast-check";
import { readTypedNumber } from "./typedNumbers";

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
  ["1.250,50", 2, "ambiguousNumber"],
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
