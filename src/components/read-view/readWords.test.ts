import { buildSession, scatter, seededRandom } from "../../../testing/builders/sessionBuilders";
import { i18n } from "../../i18n";
import { formatFor } from "../../i18n/format";
import { makeRead } from "../../rules/read/makeRead";
import { sessionReadSchema } from "../../validation/records/sessionRead";
import { wordFacts, wordOffset } from "./readWords";

const reader = { t: i18n.t, format: formatFor("en") };

test.each(["held", "slipped"] as const)("every %s fact has a whole sentence of its own", (part) => {
  const session = buildSession(scatter(seededRandom(1), 60, 2));
  const sentences = sessionReadSchema.shape[part].element.options.flatMap(({ shape }) => {
    const numbers = Object.keys(shape).map((name, index) => [name, index + 2]);
    const fact = { ...Object.fromEntries(numbers), code: shape.code.value };
    return wordFacts(reader, session, { ...makeRead(session, []), [part]: [fact] }, part);
  });
  for (const sentence of sentences) {
    expect(sentence).toMatch(/^[A-Z\d].*\d.*\.$/);
    expect(sentence).not.toMatch(/{{|NaN|undefined/);
  }
  expect(new Set(sentences).size).toBe(sentences.length);
});

test("a shot that cost every dropped point is not worded as a share", () => {
  const session = buildSession([...Array(9).fill(10), 9], { decimal: false });
  expect(wordFacts(reader, session, makeRead(session, []), "held")).toEqual([
    "9 of your 10 shots were tens.",
  ]);
  expect(wordFacts(reader, session, makeRead(session, []), "slipped")).toEqual([
    "Shot 10 (9) was the only one that cost you points.",
  ]);
});

test.each([
  [76, 9, "0.8 mm left"],
  [250, 12, "2.5 mm high"],
  [250, 4, "2.5 mm low right"],
  [4, 6, "less than 0.1 mm off"],
])("an offset of %d at %d o'clock is %s", (distance, clock, words) =>
  expect(wordOffset(reader, { distance, clock })).toBe(words),
);
