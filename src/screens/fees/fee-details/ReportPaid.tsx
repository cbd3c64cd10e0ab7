import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ConfirmButton, Notice } from "../../../components";
import { useAction, useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import type { Fee } from "../../../validation/contract/fees";

type Props = { fee: Fee; onChanged(fee: Fee): void };

export const ReportPaid = ({ fee, onChanged }: Props): ReactElement => {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const report = useAction(api.reportFeePaid, onChanged);
  return (
    <View className="flex-1 gap-2">
      <Notice message={report.error} />
      <ConfirmButton
        label={t("fees.report")}
        question={t("fees.reportQuestion", { amount: useFormat().money(fee.amountCents) })}
        busy={report.busy}
        onPress={() =>
          report.run({ params: { id: fee.id }, body: { amountCents: fee.amountCents } })
        }
      />
    </View>
  );
};
