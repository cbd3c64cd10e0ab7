import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, ConfirmButton, Loaded, Notice, Section } from "../../components";
import { useAction, useRemote, useWorkspace } from "../../hooks";
import { useFormat } from "../../i18n/format";
import type { Fee } from "../../validation/contract/fees";

type Props = { fee: Fee };

export const HowToPay = ({ fee }: Props): ReactElement => {
  const { t } = useTranslation();
  const { api, sync } = useWorkspace();
  const instructions = useRemote(["feeInstructions"], () => api.getFeeInstructions());
  const report = useAction(api.reportFeePaid, () => void sync.run());
  return (
    <Section title={t("fees.howToPay")}>
      <Loaded remote={instructions}>
        {({ text }) => <AppText selectable>{text || t("fees.noInstructions")}</AppText>}
      </Loaded>
      <Notice message={report.error} />
      <ConfirmButton
        label={t("fees.report")}
        question={t("fees.reportQuestion", { amount: useFormat().money(fee.amountCents) })}
        busy={report.busy}
        onPress={() => report.run({ params: { id: fee.id } })}
      />
    </Section>
  );
};
