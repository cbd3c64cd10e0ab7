import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, ConfirmButton, FormScreen, TextField } from "../../../components";
import { useAction, useField, useRecordId, useServerForm, useWorkspace } from "../../../hooks";
import { useReview } from "../hooks/useReview";
import type { ScreenProps } from "../../../types/routes";
import { calls } from "../../../validation/contract";

const formSchema = calls.saveVerdict.body.pick({ text: true });

/** Writes this coach's verdict on a session, rewords it or withdraws it. */
export const VerdictEditor = ({
  navigation,
  route,
}: ScreenProps<"VerdictEditor">): ReactElement => {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const { api } = useWorkspace();
  const own = useReview(sessionId).data?.own;
  const freshId = useRecordId();
  const { control, submission } = useServerForm({
    schema: formSchema,
    values: { text: own?.text ?? "" },
    send: ({ text }) => api.saveVerdict({ body: { id: own?.id ?? freshId, sessionId, text } }),
    onSaved: () => navigation.goBack(),
  });
  const withdrawal = useAction(api.withdrawVerdict, () => navigation.goBack());
  const withdraw = own && (
    <ConfirmButton
      label={t("coaching.withdraw")}
      question={t("coaching.withdrawQuestion")}
      busy={withdrawal.busy}
      onPress={() => withdrawal.run({ params: { id: own.id } })}
      className="flex-1"
    />
  );

  return (
    <FormScreen
      title={t("coaching.verdict")}
      {...submission}
      beside={withdraw}
      error={submission.error ?? withdrawal.error}
      unsaved={submission.unsaved && !withdrawal.busy}
    >
      <TextField label={t("coaching.text")} {...useField(control, "text")} multiline />
      <AppText>{t("coaching.shownTo")}</AppText>
    </FormScreen>
  );
};
