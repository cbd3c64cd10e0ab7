import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components";
import { usePreferences } from "../../../hooks";
import { useFormat } from "../../../i18n/format";

export const OnlyCopy = (): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const [{ exportedAt }] = usePreferences();
  const exported =
    exportedAt === null ? t("export.never") : t("export.last", { day: format.day(exportedAt) });
  return <AppText tone="caution">{`${t("solo.phoneOnly")}\n${exported}`}</AppText>;
};
