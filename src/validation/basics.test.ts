import fc from "fast-check";
import { longTextSchema, nameSchema } from "./basics";

test.each([
  ["a\0b", "ab"],
  ["🎯 \ud83c", "🎯 \ufffd"],
  ["\udfaf<b>O'Neil</b>", "\ufffd<b>O'Neil</b>"],
])("%j is stored as %j", (typed, stored) => {
  expect([nameSchema.parse(typed), longTextSchema.parse(typed)]).toEqual([stored, stored]);
});

test("any accepted text comes back from UTF-8 as it was", () => {
  const units = fc.constantFrom("a", "\0", "\ud83c", "\udfaf", "é");
  fc.assert(
    fc.property(fc.string({ unit: units }), (typed) => {
      const text = longTextSchema.parse(typed);
      return Buffer.from(text).toString() === text;
    }),
  );
});
