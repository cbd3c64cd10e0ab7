import type { Language } from "../validation/basics";
import { i18n } from ".";

// Each is a file of its own in the browser build, and is parsed only when asked for on a phone.
const FILES: Record<Language, () => Promise<{ default: object }>> = {
  en: () => import("./locales/en/app.json"),
  de: () => import("./locales/de/app.json"),
  fr: () => import("./locales/fr/app.json"),
  es: () => import("./locales/es/app.json"),
  it: () => import("./locales/it/app.json"),
  pt: () => import("./locales/pt/app.json"),
  pl: () => import("./locales/pl/app.json"),
  tr: () => import("./locales/tr/app.json"),
  ru: () => import("./locales/ru/app.json"),
  hi: () => import("./locales/hi/app.json"),
  zh: () => import("./locales/zh/app.json"),
  ja: () => import("./locales/ja/app.json"),
  ko: () => import("./locales/ko/app.json"),
  sv: () => import("./locales/sv/app.json"),
  nb: () => import("./locales/nb/app.json"),
};

export const loadWords = async (language: Language): Promise<void> => {
  i18n.addResourceBundle(language, "translation", (await FILES[language]()).default);
};
