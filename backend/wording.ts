import { createInstance } from "i18next";
import de from "../src/i18n/locales/de/server.json";
import en from "../src/i18n/locales/en/server.json";
import es from "../src/i18n/locales/es/server.json";
import fr from "../src/i18n/locales/fr/server.json";
import hi from "../src/i18n/locales/hi/server.json";
import it from "../src/i18n/locales/it/server.json";
import ja from "../src/i18n/locales/ja/server.json";
import ko from "../src/i18n/locales/ko/server.json";
import nb from "../src/i18n/locales/nb/server.json";
import pl from "../src/i18n/locales/pl/server.json";
import pt from "../src/i18n/locales/pt/server.json";
import ru from "../src/i18n/locales/ru/server.json";
import sv from "../src/i18n/locales/sv/server.json";
import tr from "../src/i18n/locales/tr/server.json";
import zh from "../src/i18n/locales/zh/server.json";
import type { Language } from "../src/validation/basics";

const WORDS: Record<Language, object> = {
  en,
  de,
  fr,
  es,
  it,
  pt,
  pl,
  tr,
  ru,
  hi,
  zh,
  ja,
  ko,
  sv,
  nb,
};

type Singular<Key> = Key extends `${infer Stem}_${"one" | "other"}` ? Stem : Key;

type KeyOf<Words> = {
  [Key in keyof Words & string]: Words[Key] extends string
    ? Singular<Key>
    : `${Key}.${KeyOf<Words[Key]>}`;
}[keyof Words & string];

export type Wording = (key: KeyOf<typeof en>, values?: Record<string, string | number>) => string;

const i18n = createInstance();

void i18n.init({
  fallbackLng: "en",
  initAsync: false,
  resources: Object.fromEntries(
    Object.entries(WORDS).map(([language, translation]) => [language, { translation }]),
  ),
  interpolation: { escapeValue: false },
});

/** The server's own words, as plain text: whoever puts them into HTML escapes them. */
export const wordingFor = (language: Language): Wording =>
  // i18next's types know only the app's keys.
  i18n.getFixedT(language) as unknown as Wording;
