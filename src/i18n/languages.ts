import { type Language, languageSchema } from "../validation/basics";

/** Each language under its own name, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  de: "Deutsch",
  fr: "Français",
  es: "Español",
  it: "Italiano",
  pt: "Português",
  pl: "Polski",
  tr: "Türkçe",
  ru: "Русский",
  hi: "हिन्दी",
  zh: "简体中文",
  ja: "日本語",
  ko: "한국어",
  sv: "Svenska",
  nb: "Norsk bokmål",
};

export const LANGUAGE_OPTIONS = languageSchema.options.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

/** The first of the phone's languages that the app has. All Norwegians get Bokmål. */
export const pickLanguage = (preferred: (string | null)[]): Language =>
  preferred
    .map((code) => languageSchema.safeParse(code === "no" || code === "nn" ? "nb" : code).data)
    .find((language) => language !== undefined) ?? "en";
