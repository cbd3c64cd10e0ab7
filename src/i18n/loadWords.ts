import type { Language } from "../validation/basics";
import { i18n } from ".";

// Each is a file of its own in the browser build, and is parsed only when asked for on a phone.
const FILES: Record<Language, () => Promise<{ default: object }>> = {
  en: () => import("./locales/en/app"),
  de: () => import("./locales/de/app"),
  fr: () => import("./locales/fr/app"),
  es: () => import("./locales/es/app"),
  it: () => import("./locales/it/app"),
  pt: () => import("./locales/pt/app"),
  pl: () => import("./locales/pl/app"),
  tr: () => import("./locales/tr/app"),
  ru: () => import("./locales/ru/app"),
  hi: () => import("./locales/hi/app"),
  zh: () => import("./locales/zh/app"),
  ja: () => import("./locales/ja/app"),
  ko: () => import("./locales/ko/app"),
  sv: () => import("./locales/sv/app"),
  nb: () => import("./locales/nb/app"),
};

export const loadWords = async (language: Language): Promise<void> => {
  i18n.addResourceBundle(language, "translation", (await FILES[language]()).default);
};
