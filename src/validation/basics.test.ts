import fc from "fast-check";
import { longTextSchema, nameSchema, requiredTextSchema } from "./basics";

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

test.each(["\u200b\u200d", "\u3164", "\u2800 \ufe0f", "\u202e"])(
  "%j is no name and no text",
  (typed) => {
    for (const schema of [nameSchema, requiredTextSchema])
      expect(schema.safeParse(typed).error?.issues).toMatchObject([{ message: "required" }]);
  },
);

test.each([
  ["Club \u202eRUE 00.1\u202c", "Club RUE 00.1"],
  ["Two\nlines\u001b", "Two lines"],
  ["क्\u200dष 👩\u200d🦰", "क्\u200dष 👩\u200d🦰"],
])("the name %j is stored as %j", (typed, stored) => {
  expect(nameSchema.parse(typed)).toBe(stored);
});
