// Hermes has no Intl.PluralRules, and i18next must find it when it loads.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

/** Starts without words. Every language is complete, so none stands behind another. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  fallbackLng: false,
  initAsync: false,
  resources: {},
  // React shows text as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});
