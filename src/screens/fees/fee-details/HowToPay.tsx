import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Loaded, Section } from "../../../components";
import { useRemote } from "../../../hooks";

export const HowToPay = (): ReactElement => {
  const { t } = useTranslation();
  const instructions = useRemote(["feeInstructions"], (api) => api.getFeeInstructions());
  return (
    <Section title={t("fees.howToPay")}>
      <Loaded remote={instructions}>
        {({ text }) => <AppText selectable>{text || t("fees.noInstructions")}</AppText>}
      </Loaded>
    </Section>
  );
};
