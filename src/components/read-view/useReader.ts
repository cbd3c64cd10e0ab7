import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/format";
import type { Reader } from "./words/reader";

export const useReader = (): Reader => ({ t: useTranslation().t, format: useFormat() });
