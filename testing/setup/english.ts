import { i18n } from "../../src/i18n";
import en from "../../src/i18n/locales/en/app";

i18n.addResourceBundle("en", "translation", en);

/** With English loaded, as the app has it after launch. */
export { i18n };
