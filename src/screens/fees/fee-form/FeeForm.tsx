import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  DateTimeField,
  Fact,
  FormScreen,
  Loaded,
  SelectField,
  TextField,
} from "../../../components";
import {
  useClubWords,
  useField,
  useRecordId,
  useRemote,
  useRemoteList,
  useServerForm,
  useWorkspace,
} from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import type { ScreenProps } from "../../../types/routes";
import { feeFormSchema } from "../../../validation/forms/rangeForms";

export const FeeForm = ({ route, navigation }: ScreenProps<"FeeForm">): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { api, sync } = useWorkspace();
  const { today } = useClubWords();
  const { feeId } = route.params;
  const params = { id: useRecordId(feeId) };
  const fee = useRemote(["fee", feeId], async () => (feeId ? api.getFee({ params }) : null)).data;
  const members = useRemoteList(["feeMembers"], (_, offset) =>
    api.listMembers({ query: { offset } }),
  );
  const { control, submission } = useServerForm({
    schema: feeFormSchema,
    values: {
      userId: fee?.userId ?? "",
      amountCents: fee ? format.number(fee.amountCents / 100, 2) : "",
      dueDate: fee?.dueDate ?? today,
    },
    send: (body) => api.saveFee({ params, body }),
    onSaved: () => {
      navigation.goBack();
      void sync.run();
    },
  });
  const member = useField(control, "userId");
  return (
    <FormScreen {...submission} title={t("fees.one")}>
      {fee?.userName ? (
        <Fact label={t("range.member")} value={fee.userName} />
      ) : (
        <Loaded remote={members}>
          {(list) => (
            <SelectField
              label={t("range.member")}
              {...member}
              options={[
                { value: "", label: t("common.choose") },
                ...list.map(({ userId, name }) => ({ value: userId, label: name })),
              ]}
            />
          )}
        </Loaded>
      )}
      <TextField
        label={t("fees.amountInEuros")}
        {...useField(control, "amountCents")}
        inputMode="decimal"
      />
      <DateTimeField mode="date" label={t("fees.dueDate")} {...useField(control, "dueDate")} />
    </FormScreen>
  );
};
