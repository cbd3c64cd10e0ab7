import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DateTimeField, Fact, FormScreen, TextField } from "../../../components";
import { useClubWords, useField, useRemote, useServerForm, useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import type { ScreenProps } from "../../../types/routes";
import { feeFormSchema } from "../../../validation/forms/rangeForms";
import { MemberChoice } from "./MemberChoice";

/** Charges the chosen members alike, or edits one member's fee. */
export const FeeForm = ({ route, navigation }: ScreenProps<"FeeForm">): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { api, sync, newId } = useWorkspace();
  const { today, memberName } = useClubWords();
  const { feeId } = route.params;
  const { data: fee, error } = useRemote(["fee", feeId], async () =>
    feeId ? api.getFee({ params: { id: feeId } }) : null,
  );
  // A member's fee keeps its id, so that sending the form again charges nobody twice.
  const [ids] = useState(() => new Map<string, string>());
  const feeOf = (userId: string): { id: string; userId: string } => {
    const id = ids.get(userId) ?? newId();
    ids.set(userId, id);
    return { id, userId };
  };
  const latest = async (id: string): Promise<object> => {
    const { description, amountCents, dueDate } = await api.getFee({ params: { id } });
    return { amountCents, dueDate, ...(description && { description }) };
  };
  const { control, submission } = useServerForm({
    schema: feeFormSchema,
    values: {
      userIds: fee?.userId ? [fee.userId] : [],
      description: fee?.description ?? "",
      amountCents: fee ? format.number(fee.amountCents / 100, 2) : "",
      dueDate: fee?.dueDate ?? today,
    },
    latest: feeId ? () => latest(feeId) : undefined,
    send: ({ userIds, ...terms }): Promise<unknown> =>
      fee?.userId
        ? api.saveFee({ params: { id: fee.id }, body: { ...terms, userId: fee.userId } })
        : api.chargeMembers({ body: { ...terms, fees: userIds.map(feeOf) } }),
    onSaved: () => {
      navigation.goBack();
      void sync.run();
    },
  });
  return (
    <FormScreen {...submission} error={submission.error ?? error} title={t("fees.one")}>
      {fee && <Fact label={t("range.member")} value={memberName(fee.userName)} />}
      <TextField label={t("fees.description")} {...useField(control, "description")} />
      <TextField
        label={t("fees.amountInEuros")}
        {...useField(control, "amountCents")}
        inputMode="decimal"
      />
      <DateTimeField mode="date" label={t("fees.dueDate")} {...useField(control, "dueDate")} />
      {!feeId && <MemberChoice control={control} />}
    </FormScreen>
  );
};
