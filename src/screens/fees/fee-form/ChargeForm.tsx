import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, Notice, Sheet } from "../../../components";
import { useClubWords, useField, useServerForm, useWorkspace } from "../../../hooks";
import type { Charged } from "../../../validation/contract/fees";
import { chargeFormSchema } from "../../../validation/forms/rangeForms";
import { FeeFields } from "./FeeFields";
import { MemberChoice } from "./MemberChoice";

/** Charges the chosen members alike, and names any for whom it did not. */
export const ChargeForm = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, sync, newId } = useWorkspace();
  const { today, memberName } = useClubWords();
  // A member's fee keeps its id, so that sending the form again amends or drops what a try made.
  const [ids] = useState(() => new Map<string, string>());
  const [exceptions, setExceptions] = useState<Charged>();
  const { control, submission } = useServerForm({
    schema: chargeFormSchema,
    values: { userIds: [], description: "", amountCents: "", dueDate: today },
    send: ({ userIds, ...terms }, { seen }) => {
      const fees = userIds.map((userId) => ({ id: ids.get(userId) ?? newId(), userId }));
      for (const { id, userId } of fees) ids.set(userId, id);
      const ticked = new Set(userIds);
      const dropped = [...ids].flatMap(([userId, id]) => (ticked.has(userId) ? [] : id));
      return api.chargeMembers({ body: { ...terms, fees, dropped, seen } });
    },
    onSaved: (charged) => {
      if (charged.leftOut.length + charged.kept.length > 0) setExceptions(charged);
      else navigation.goBack();
      void sync.run();
    },
  });
  const naming = (kind: "leftOut" | "kept"): string | undefined =>
    exceptions?.[kind].length
      ? t(`fees.${kind}`, { names: exceptions[kind].map(memberName).join(", ") })
      : undefined;

  return (
    <FormScreen {...submission} unsaved={submission.unsaved && !exceptions} title={t("fees.one")}>
      <FeeFields
        description={useField(control, "description")}
        amount={useField(control, "amountCents")}
        dueDate={useField(control, "dueDate")}
      />
      <MemberChoice control={control} />
      {exceptions && (
        <Sheet title={t("fees.one")} onClose={navigation.goBack}>
          <Notice tone="caution" message={naming("leftOut")} />
          <Notice tone="caution" message={naming("kept")} />
        </Sheet>
      )}
    </FormScreen>
  );
};
