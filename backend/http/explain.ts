import type { FastifySchemaValidationError } from "fastify";
import { createInstance } from "i18next";
import en from "../../src/i18n/locales/en/app";
import type { RefusalCode, RefusalDetails } from "../../src/validation/contract";

// Other clients get the app's own English for each code, so that no reason is worded twice.
const english = createInstance();

void english.init({
  lng: "en",
  initAsync: false,
  resources: { en: { translation: en } },
  interpolation: { escapeValue: false },
});

const INVALID = new Map(Object.entries(en.invalid));
const FAULTS_NAMED = 5;

export const explainRefusal = (code: RefusalCode, details: RefusalDetails): string =>
  english.t(`refusals.${code}`, { replace: details });

export const explainInvalid = (faults: FastifySchemaValidationError[], part: string): string =>
  faults
    .slice(0, FAULTS_NAMED)
    .map(({ instancePath, message = "" }) => {
      const field = `${part}${instancePath}`.replace(/\/$/, "");
      const sentence = INVALID.get(message);
      return `${field}: ${sentence ? `${sentence} (${message})` : message}`;
    })
    .join("; ");
