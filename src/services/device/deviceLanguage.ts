import { getLocales } from "expo-localization";
import { pickLanguage } from "../../i18n/languages";
import type { Language } from "../../validation/basics";

export const deviceLanguage = (): Language =>
  pickLanguage(getLocales().map((locale) => locale.languageCode));
