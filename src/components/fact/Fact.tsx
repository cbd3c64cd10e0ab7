import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, type Tone } from "../app-text/AppText";

type Props = { label: string; value: string; tone?: Tone };

/** `LABEL: value` on one line. */
export const Fact = ({ label, value, tone }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <AppText tone={tone}>
      <AppText upper tone={tone}>
        {t("common.fact", { label })}
      </AppText>
      {value}
    </AppText>
  );
};
