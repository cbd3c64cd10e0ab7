import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/app-text/AppText";

export const PaidTierPitch = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      <AppText>{t("paidTier.adds")}</AppText>
      <AppText>{t("paidTier.clubs")}</AppText>
    </>
  );
};
