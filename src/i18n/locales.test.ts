import { localeWords } from "../../testing/setup/localeWords";
import { VOCABULARIES } from "../rules/spoken/vocabulary";
import { LANGUAGES } from "../validation/basics";

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (words: object, prefix = ""): [string, string][] =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const wordsOf = (language: string) =>
  new Map(
    ["app", "server", "native"].flatMap((file) => flatten(localeWords(language, file), `${file}:`)),
  );

const english = wordsOf("en");
const inEnglish = (key: string) => english.get(key.replace(PLURAL, "_other"))!;
const placeholders = (text: string) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
const wordsIn = (text: string) =>
  text.replace(/\{\{.*?\}\}|Shot Log|\S+[@/]\S+/g, "").match(/[A-Za-z]{3,}/g) ?? [];
const formsOf = (language: string) =>
  new Intl.PluralRules(language).resolvedOptions().pluralCategories;

describe.each(LANGUAGES)("%s", (language) => {
  const words = wordsOf(language);

  test("has every key, with its own plural forms", () => {
    const expected = [...english.keys()].flatMap((key) =>
      PLURAL.test(key) ? formsOf(language).map((form) => key.replace(PLURAL, `_${form}`)) : [key],
    );
    const wanted = new Set(expected);
    expect({
      missing: [...wanted].filter((key) => !words.get(key)),
      extra: [...words.keys()].filter((key) => !wanted.has(key)),
    }).toEqual({ missing: [], extra: [] });
  });

  test("has the same placeholders and paragraphs as English", () => {
    // "One" may be spelled out or implied, and some English forms need no number at all.
    const shape = (key: string, text: string) =>
      `${placeholders(text).filter((name) => !key.endsWith("_one") || name !== "{{count}}")} ${text.split("\n").length}`;
    expect(
      [...words].filter(
        ([key, text]) => inEnglish(key) && shape(key, text) !== shape(key, inEnglish(key)),
      ),
    ).toEqual([]);
  });

  test("never announces a word that voice entry would take for Undo", () => {
    const announced = words
      .get("app:entry.announce.undone")!
      .toLowerCase()
      .split(/[.。।]/)[0];
    expect(VOCABULARIES[language].undo.toLowerCase().split("|")).not.toContain(announced);
  });
});

test.each(LANGUAGES.slice(1))("%s leaves no English in place", (language) => {
  const same = [...wordsOf(language)].filter(
    ([key, text]) => text === inEnglish(key) && wordsIn(text).length > 0,
  );
  // Single words such as "Training" or "Status" are the same in several languages.
  expect(same.filter(([, text]) => wordsIn(text).length > 2)).toEqual([]);
  expect(same.length / english.size).toBeLessThan(0.08);
});

test.each([
  ["pl", [1, 2, 5, 22], ["one", "few", "many", "few"]],
  ["ru", [1, 3, 11, 21], ["one", "few", "many", "one"]],
])(
  "%s picks its plural forms where the engine has no Intl.PluralRules",
  async (language, counts, forms) => {
    const builtIn = Intl.PluralRules;
    delete (Intl as any).PluralRules;
    try {
      await jest.isolateModulesAsync(async () => {
        const { i18n } = await import(".");
        await (await import("./loadWords")).loadWords(language as any);
        const words = wordsOf(language);
        expect(counts.map((count) => i18n.t("common.shots", { lng: language, count }))).toEqual(
          counts.map((count, index) =>
            words.get(`app:common.shots_${forms[index]}`)!.replace("{{count}}", String(count)),
          ),
        );
      });
    } finally {
      (Intl as any).PluralRules = builtIn;
    }
  },
);
