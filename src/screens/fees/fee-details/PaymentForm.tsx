import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Fact, FormSheet, TextField } from "../../../components";
import { useField, useServerForm, useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { paymentOf } from "../../../rules/range/fees";
import type { Fee } from "../../../validation/contract/fees";
import { paymentFormSchema } from "../../../validation/forms/rangeForms";

type Props = { fee: Fee; onChanged(fee: Fee): void; onClose(): void };

export const PaymentForm = ({ fee, onChanged, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const { control, submission } = useServerForm({
    schema: paymentFormSchema,
    values: { paymentRef: fee.paymentRef ?? fee.reference },
    record: { stored: paymentOf(fee), describe: ({ paymentRef }) => paymentRef ?? "" },
    send: (payment, { seen }) =>
      api.markFee({
        params: { id: fee.id },
        body: { ...payment, paid: true, amountCents: fee.amountCents, seen },
      }),
    onSaved: (saved) => {
      onClose();
      onChanged(saved);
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
