import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, FormScreen, TextField } from "../../../components";
import { useField, useRecordId, useServerForm, useWorkspace } from "../../../hooks";
import { useReview } from "../hooks/useReview";
import type { ScreenProps } from "../../../types/routes";
import { verdictSchema } from "../../../validation/records/verdict";

const formSchema = verdictSchema.pick({ text: true });

/** Writes this coach's verdict on a session, or rewords it. */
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

  return (
    <FormScreen title={t("coaching.verdict")} {...submission}>
      <TextField label={t("coaching.text")} {...useField(control, "text")} multiline />
      <AppText>{t("coaching.shownTo")}</AppText>
    </FormScreen>
  );
};
