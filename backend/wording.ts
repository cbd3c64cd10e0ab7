import { createInstance } from "i18next";
import enBilling from "../src/i18n/locales/en/billing.json";
import enMail from "../src/i18n/locales/en/mail.json";
import type { Language } from "../src/validation/basics";

const en = { ...enMail, ...enBilling };

/** A language that is missing here is worded in English. */
const WORDS: Partial<Record<Language, object>> = { en };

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
