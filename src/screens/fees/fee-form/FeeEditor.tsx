import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Fact, FormScreen } from "../../../components";
import { useClubWords, useField, useRemote, useServerForm, useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { feeFormSchema } from "../../../validation/forms/rangeForms";
import { FeeFields } from "./FeeFields";

type Props = { id: string };

export const FeeEditor = ({ id }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { api, sync } = useWorkspace();
  const { memberName } = useClubWords();
  const params = { id };
  const { data: fee, error, amend } = useRemote(["fee", id], () => api.getFee({ params }));
  const { control, submission } = useServerForm({
    schema: feeFormSchema,
    values: {
      userId: fee?.userId ?? "",
      description: fee?.description ?? "",
      amountCents: fee ? format.number(fee.amountCents / 100, 2) : "",
      dueDate: fee?.dueDate ?? "",
    },
    record: {
      stored: fee,
      describe: ({ description, amountCents, dueDate }) =>
        [format.money(amountCents), format.day(dueDate), description].filter(Boolean).join(" · "),
    },
    send: (terms, { seen }) => api.saveFee({ params, body: { ...terms, seen } }),
    onSaved: (saved) => {
      amend(() => saved);
      navigation.goBack();
      void sync.run();
    },
  });
  return (
    <FormScreen {...submission} error={submission.error ?? error} title={t("fees.one")}>
      {fee && <Fact label={t("range.member")} value={memberName(fee.userName)} />}
      <FeeFields
        description={useField(control, "description")}
        amount={useField(control, "amountCents")}
        dueDate={useField(control, "dueDate")}
      />
    </FormScreen>
  );
};
