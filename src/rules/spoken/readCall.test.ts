import fc from "fast-check";
import { languageSchema } from "../../validation/basics";
import { LONGEST_CALL, readCall } from "./readCall";
import { examplesOf, VOCABULARIES } from "./vocabulary";

const said = (text, language, decimal) => {
  const call = readCall(text, language, decimal);
  if (!Array.isArray(call)) return call ?? "none";
  return call.map(({ tenths, innerTen }) => (innerTen ? "X" : tenths / 10)).join(" ");
};

test.each([
  ["en", "EIGHT POINT SEVEN!", "8.7"],
  ["en", "  8,7 ", "8.7"],
  ["en", "8 . 7", "8.7"],
  ["en", "8.70", "8.7"],
  ["en", "eight-point-seven", "8.7"],
  ["en", "ten point to", "10.2"],
  ["en", "eight", "8"],
  ["en", "Eight, seven.", "8.7"],
  ["en", "10–7", "10.7"],
  ["en", "9:07", "9.7"],
  ["en", "8.7, 10.1; miss", "8.7 10.1 0"],
  ["en", "Scratch that.", "undo"],
  ["de", "zehnkommazwo", "10.2"],
  ["de", "Zehner", "10"],
  ["fr", "dix virgule sept", "10.7"],
  ["fr", "dix six", "10.6"],
  ["fr", "10 7", "10.7"],
  ["fr", "Raté !", "0"],
  ["es", "¿Diez con tres?", "10.3"],
  ["it", "dieci e sette", "10.7"],
  ["tr", "ALTI VİRGÜL İKİ", "6.2"],
  ["tr", "on sıfır", "10"],
  ["ru", "Восемь целых одна десятая", "8.1"],
  ["hi", "दस पॉइंट पांच।", "10.5"],
  ["ru", "семь десятых", "0.7"],
  ["hi", "१०.५", "10.5"],
  ["zh", "八点七十点一环。", "8.7 10.1"],
  ["zh", "八点七，十点一", "8.7 10.1"],
  ["zh", "8.7，10.1", "8.7 10.1"],
  ["zh", "10点3", "10.3"],
  ["ja", "じゅってんなな", "10.7"],
  ["ja", "１０・７", "10.7"],
  ["ko", "십 점 칠 점", "10.7"],
])("decimal, %s: %j is %s", (language, text, expected) => {
  expect(said(text, language, true)).toBe(expected);
});

test.each([
  ["en", "eight ten miss seven", "8 10 0 7"],
  ["en", "10, 9, inner ten", "10 9 X"],
  ["de", "Zehner Neuner", "10 9"],
  ["fr", "dix, neuf", "10 9"],
  ["fr", "neuf dix dix", "9 10 10"],
  ["tr", "dokuz on on", "9 10 10"],
  ["zh", "九环十环八环", "9 10 8"],
  ["zh", "十、九，八", "10 9 8"],
  ["ja", "10点", "10"],
  ["ko", "구 점 십 점", "9 10"],
])("whole rings, %s: %j is %s", (language, text, expected) => {
  expect(said(text, language, false)).toBe(expected);
});

test.each([
  ["en", ["", "...", "ten point", "point four", ".4", "-8", "minus eight", "8.75", "8.07"]],
  ["en", ["87", "101", "8.700", "8.7.6", "9:00", "9:30", "to", "ten oh"]],
  ["en", ["eight point ten", "undo eight", "twenty one", "one hundred", "that was an eight"]],
  ["de", ["dreizehn", "fünfzehn", "achtzehn Komma eins", "zwei Zehner"]],
  ["fr", ["dix-huit", "dix neuf", "dix 9", "dix-huit virgule un", "quatre-vingt-dix", "un neuf"]],
  ["es", ["diez y seis", "un nueve"]],
  ["pt", ["dez e sete", "nove e meia", "um dez"]],
  ["tr", ["on iki", "onbeş", "on dokuz virgül bir"]],
  ["ru", ["три десятка", "девять пять десятых", "девять целых"]],
  ["zh", ["十九", "十 九", "二十", "九十九", "九四", "一〇四", "十二点五", "九点", "九点四十"]],
  ["ja", ["十八", "じゅうに", "にじゅう", "きゅうじゅう"]],
  ["ko", ["십이", "십 이", "구십", "열아홉", "이십점일"]],
  ["sv", ["femtio", "sextio", "en tia", "en nia"]],
  ["nb", ["femti", "seksti", "en tier"]],
])("%s refuses %j in both modes", (language, texts) => {
  for (const text of texts)
    expect([text, said(text, language, true), said(text, language, false)]).toEqual([
      text,
      "none",
      "none",
    ]);
});

test("in decimal scoring several shots each need their point, and a cut-off call is refused", () => {
  for (const text of ["eight ten", "eight seven six", "8.7 10", "ten 8.7", "inner ten"])
    expect(said(text, "en", true)).toBe("none");
  expect(said("구 점", "ko", true)).toBe("none");
});

test("in whole rings a decimal is refused however it is written", () => {
  for (const text of ["8.7", "8,0", "eight point seven", "10-4", "10:04", "ten 8.7"])
    expect(said(text, "en", false)).toBe("none");
  expect(said("구 점 사 점", "ko", false)).toBe("none");
});

test("a transcript past the limit is refused", () => {
  expect(readCall("9 ".repeat(LONGEST_CALL / 2), "en", false)).toHaveLength(LONGEST_CALL / 2);
  expect(readCall("9 ".repeat(LONGEST_CALL), "en", false)).toBeUndefined();
});

describe.each(languageSchema.options)("%s", (language) => {
  const { numbers, point, miss, undo, innerTen } = VOCABULARIES[language];
  const wordOf = (words) => fc.constantFrom(...words.split("|"));
  const number = (max) =>
    fc.nat(max).chain((value) => fc.tuple(fc.constant(value), wordOf(numbers[value])));

  test("every score is read in any case and Unicode form, alone or in a row", () => {
    fc.assert(
      fc.property(
        fc.array(fc.tuple(number(10), wordOf(point), number(9)), { minLength: 1, maxLength: 3 }),
        fc.constantFrom("NFC", "NFD"),
        fc.boolean(),
        (shots, form, upper) => {
          const text = shots.map(([[, ring], mark, [, tenth]]) => `${ring} ${mark} ${tenth}`);
          const line = `${text.join(" ")}.`.normalize(form);
          expect(readCall(upper ? line.toLocaleUpperCase(language) : line, language, true)).toEqual(
            shots.map(([[ring], , [tenth]]) => ({ tenths: ring * 10 + tenth })),
          );
        },
      ),
    );
  });

  test("every word and every example means what it is listed as", () => {
    const examples = examplesOf(language);
    const listed = [
      ...numbers.map((words, ring) => [words, `${ring}`]),
      [`${miss}|${examples.miss}`, "0"],
      [`${undo}|${examples.undo}`, "undo"],
      [`${innerTen}|${examples.innerTen}`, "X"],
      [examples.wholeRings, "9"],
    ];
    for (const [words, meaning] of listed)
      for (const word of words.split("|")) expect(said(word, language, false)).toBe(meaning);
    expect(said(examples.decimal, language, true)).toBe("9.4");
  });

  test("no text throws or gives a score out of range", () => {
    const piece = fc.oneof(
      wordOf([...numbers, point, miss, undo, innerTen].join("|")),
      fc.constantFrom(" ", " ", ".", ",", "-", ":"),
      fc.nat(120).map(String),
    );
    const text = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.array(piece, { maxLength: 6 }).map((pieces) => pieces.join("")),
      fc.array(piece, { maxLength: 4 }).map((pieces) => pieces.join(" ")),
    );
    fc.assert(
      fc.property(text, fc.boolean(), (transcript, decimal) => {
        const call = readCall(transcript, language, decimal);
        const scores = Array.isArray(call) ? call.map(({ tenths }) => tenths) : [];
        const step = decimal ? 1 : 10;
        expect(scores.filter((one) => !(one >= 0 && one <= 109 && one % step === 0))).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });
});
