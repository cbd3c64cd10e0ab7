import fc from "fast-check";
import { languageSchema } from "../../validation/basics";
import { written } from "../../../testing/drivers/talkingTo";
import { DIRECTION_WORDS } from "./directionWords";
import { examplesOf, hintsOf } from "./examples";
import { hasScores, LONGEST_CALL, readCall } from "./readCall";
import { VOCABULARIES } from "./vocabulary";

/** "?" marks what would be asked about, "_" a ring that waits, and "none" whatever has no score. */
const said = (text, language, decimal) => {
  const call = readCall(text, { language, decimal });
  if (call?.kind === "direction") return `@${call.bearing}`;
  if (!hasScores(call))
    return ["undo", "yes", "correction"].includes(call?.kind ?? "") ? call!.kind : "none";
  return `${call.corrects ? "correction " : ""}${written(call.shots)}${call.kind === "ring" ? "_" : ""}${call.doubt ? "?" : ""}`;
};

test.each([
  ["en", "EIGHT POINT SEVEN!", "8.7"],
  ["en", "  8,7 ", "8.7"],
  ["en", "8 . 7", "8.7"],
  ["en", "8.70", "8.7"],
  ["en", "eight-point-seven", "8.7"],
  ["en", "ten point to", "10.2"],
  ["en", "eight", "8_"],
  ["en", "ten point", "10_"],
  ["en", "ten point, four", "10.4"],
  ["en", "uh, okay, ten oh", "10"],
  ["en", "ten for", "10.4"],
  ["en", "line point four", "9.4"],
  ["en", "for one", "4.1?"],
  ["en", "a nine", "8.9?"],
  ["en", "87", "8.7?"],
  ["en", "101", "10.1?"],
  ["en", "ninety-eight, high", "9.8@0?"],
  ["en", "nine point five lower lift", "9.5@180?"],
  ["en", "ten four, two o'clock", "10.4@60"],
  ["en", "nine eight low left", "9.8@225"],
  ["en", "9.96 o'clock", "9.9@180"],
  ["en", "9.912 o’clock", "9.9@0"],
  ["en", "10.4 at 7:30", "10.4@225"],
  ["en", "10.42:00", "10.4@60"],
  ["en", "10:04 2:00", "10.4@60"],
  ["en", "10.7, 11.00 o'clock", "10.7@330"],
  ["en", "9.3 o'clock", "9@90_"],
  ["en", "nine o'clock", "@270"],
  ["en", "9:00", "@270"],
  ["en", "9.4 right 10.1 high", "9.4@90 10.1@0"],
  ["en", "Correction, nine point six.", "correction 9.6"],
  ["de", "9,8 14:00 Uhr", "9.8@60"],
  ["fr", "8,7 à 04h30", "8.7@135"],
  ["es", "8'7", "8.7"],
  ["es", "ocho y medio", "8.5"],
  ["hi", "साढ़े आठ", "8.5"],
  ["zh", "8环7", "8.7"],
  ["ja", "4時の8.7", "8.7@120"],
  ["de", "9,96 Uhr", "9.9@180"],
  ["fr", "10,4 à 2h", "10.4@60"],
  ["zh", "十点四十一点钟方向", "10.4@330"],
  ["zh", "九点", "9_"],
  ["ko", "구 점", "9_"],
  ["en", "Eight, seven.", "8.7"],
  ["en", "10–7", "10.7"],
  ["en", "9:07", "9.7"],
  ["en", "8.7, 10.1; miss", "8.7 10.1 0"],
  ["en", "Scratch that.", "undo"],
  ["de", "zehnkommazwo", "10.2"],
  ["de", "Zehner", "10_"],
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
  ["en", "X, nine", "X 9"],
  ["en", "ten line", "10 9"],
  ["en", "nine to five", "9 2 5?"],
  ["en", "in her ten", "X"],
  ["en", "in our ten", "X"],
  ["en", "ten two o'clock", "10@60"],
  ["en", "812 o'clock", "8@0"],
  ["en", "9.3 o'clock", "9@90"],
  ["de", "16 Uhr", "@120"],
  ["de", "8 16 Uhr", "8@120"],
  ["de", "ein 8er", "8"],
  ["fr", "un neuf", "9?"],
  ["sv", "en tia", "10?"],
  ["fr", "dix mouche", "X"],
  ["es", "ocho puntos", "8"],
  ["ko", "4시 방향 8점", "8@120"],
  ["ja", "8点4時半", "8@135"],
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
  ["en", ["", "...", "no", "point four", ".4", "-8", "minus eight", "8.75", "8.07"]],
  ["en", ["11", "110", "989", "8.700", "8.7.6", "9:15", "to", "oh", "thirteen o'clock"]],
  [
    "en",
    [
      "eight point ten",
      "undo eight",
      "ten minutes left",
      "ten X",
      "one hundred",
      "that was an eight",
    ],
  ],
  [
    "de",
    [
      "dreizehn",
      "fünfzehn",
      "achtzehn Komma eins",
      "zwei Zehner",

      "9.45 Uhr",
      "9:04 Uhr",
      "10.15 Uhr",
    ],
  ],
  [
    "fr",
    ["dix-huit", "dix neuf", "dix 9", "dix-huit virgule un", "quatre-vingt-dix", "neuf heures dix"],
  ],
  ["es", ["diez y seis", "nueve y media"]],
  ["pt", ["dez e sete", "nove e meia"]],
  ["tr", ["on iki", "onbeş", "on dokuz virgül bir"]],
  ["ru", ["три десятка", "девять пять десятых"]],
  ["zh", ["十九", "十 九", "二十", "九十九", "九四", "一〇四", "十二点五", "九点四十", "两下"]],
  ["ja", ["十八", "じゅうに", "にじゅう", "きゅうじゅう", "3時10"]],
  ["ko", ["십이", "십 이", "구십", "열아홉", "이십점일"]],
  ["sv", ["femtio", "sextio"]],
  ["nb", ["femti", "seksti"]],
])("%s refuses %j in both modes", (language, texts) => {
  for (const text of texts)
    expect([text, said(text, language, true), said(text, language, false)]).toEqual([
      text,
      "none",
      "none",
    ]);
});

test("in decimal scoring several shots each need their point", () => {
  for (const text of ["eight ten", "eight seven six", "8.7 10", "ten 8.7", "inner ten"])
    expect(said(text, "en", true)).toBe("none");
});

test("in whole rings a decimal is refused however it is written", () => {
  for (const text of [
    "8.7",
    "8,0",
    "eight point seven",
    "10-4",
    "10:04",
    "ten 8.7",
    "87",
    "ten point",
    "ten oh",
    "a nine",
  ])
    expect(said(text, "en", false)).toBe("none");
  expect(said("구 점 사 점", "ko", false)).toBe("none");
});

test("a transcript past the limit is refused", () => {
  expect(said("9 ".repeat(LONGEST_CALL / 2), "en", false).split(" ")).toHaveLength(
    LONGEST_CALL / 2,
  );
  expect(said("9 ".repeat(LONGEST_CALL), "en", false)).toBe("none");
});

describe.each(languageSchema.options)("%s", (language) => {
  const { numbers, point, miss, undo, innerTen, yes, correction, fillers } = VOCABULARIES[language];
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
          expect(said(upper ? line.toLocaleUpperCase(language) : line, language, true)).toBe(
            shots.map(([[ring], , [tenth]]) => (ring * 10 + tenth) / 10).join(" "),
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
      [yes, "yes"],
      [correction, "correction"],
      [fillers.replace(/\||$/g, ` ${examples.wholeRings}$&`), "9"],
    ];
    for (const [words, meaning] of listed)
      for (const word of words.split("|")) expect(said(word, language, false)).toBe(meaning);
    expect(
      [examples.decimal, examples.hour, examples.side, examples.correction].map((text) =>
        said(text, language, true),
      ),
    ).toEqual(["9.4", "9.4@90", "9.4@225", "correction 9.4"]);
    expect(hintsOf(language).length).toBeLessThanOrEqual(100);
  });

  test("every word of a direction means what it is listed as", () => {
    const {
      high,
      right,
      low,
      left,
      hours,
      beforeHour = "",
      afterHour = "",
    } = DIRECTION_WORDS[language];
    const each = (words) => words.split("|");
    const listed = [
      ...[high, right, low, left].flatMap((words, side) =>
        each(words).map((word) => [word, side * 90]),
      ),
      ...[...numbers.entries(), ...Object.entries(hours)]
        .slice(1)
        .flatMap(([hour, words]) =>
          each(words).flatMap((word) =>
            each(beforeHour).flatMap((before) =>
              each(afterHour).map((after) => [
                `${before} ${word} ${after}`,
                (Number(hour) % 12) * 30,
              ]),
            ),
          ),
        ),
    ];
    for (const [words, bearing] of listed)
      expect([words, said(`9.4 ${words}`, language, true)]).toEqual([words, `9.4@${bearing}`]);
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
        const call = readCall(transcript, { language, decimal });
        const scores = hasScores(call) ? call.shots.map(({ tenths }) => tenths) : [];
        const step = decimal ? 1 : 10;
        expect(scores.filter((one) => !(one >= 0 && one <= 109 && one % step === 0))).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });
});
