// Hermes has no Intl.PluralRules, and i18next must find it when it loads.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { en } from "./locales/en";

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  resources: { en: { translation: en } },
  // React shows text as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});
