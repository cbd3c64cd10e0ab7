import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Fact, FormSheet, TextField } from "../../../components";
import { useField, useServerForm, useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import type { Fee } from "../../../validation/contract/fees";
import { paymentFormSchema } from "../../../validation/forms/rangeForms";

type Props = { fee: Fee; onClose(): void };

export const PaymentForm = ({ fee, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const { api, sync } = useWorkspace();
  const { control, submission } = useServerForm({
    schema: paymentFormSchema,
    values: { paymentRef: fee.reference },
    send: (payment) =>
      api.markFee({
        params: { id: fee.id },
        body: { ...payment, paid: true, amountCents: fee.amountCents },
      }),
    onSaved: () => {
      onClose();
      void sync.run();
    },
  });
  return (
    <FormSheet {...submission} title={t("fees.markPaid")} onClose={onClose}>
      <Fact label={t("fees.amount")} value={useFormat().money(fee.amountCents)} />
      <TextField
        label={t("fees.paymentRef")}
        {...useField(control, "paymentRef")}
        autoCorrect={false}
      />
    </FormSheet>
  );
};
