import type { Language } from "../../validation/basics";

/** The usual recogniser locale of each language. */
export const LOCALES: Record<Language, string> = {
  en: "en-US",
  de: "de-DE",
  fr: "fr-FR",
  es: "es-ES",
  it: "it-IT",
  pt: "pt-BR",
  pl: "pl-PL",
  tr: "tr-TR",
  ru: "ru-RU",
  hi: "hi-IN",
  zh: "zh-CN",
  ja: "ja-JP",
  ko: "ko-KR",
  sv: "sv-SE",
  nb: "nb-NO",
};

/** Android calls Mandarin `cmn-Hans-CN`. The other Chinese locales are other languages or scripts. */
const OTHER_TAGS: Partial<Record<Language, RegExp>> = { zh: /^cmn[-_]Hans/, nb: /^(nb|no)\b/ };

/** Those of a phone's locales that are in the language, the usual one first. */
export const localesIn = (language: Language, offered: string[]): string[] => {
  const other = OTHER_TAGS[language] ?? new RegExp(`^${language}([-_][A-Z0-9]+)?$`);
  return [
    ...offered.filter((tag) => tag === LOCALES[language]),
    ...offered.filter((tag) => tag !== LOCALES[language] && other.test(tag)),
  ];
};
