import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AppText, Button, LeaveGuard, Notice, Screen, TextField } from "../../components";
import { useAction, useField, useWorkspace } from "../../hooks";
import { useReview } from "../../hooks/useReview";
import type { ScreenProps } from "../../types/routes";
import { verdictSchema } from "../../validation/verdict";

const formSchema = verdictSchema.pick({ text: true });

/** Writes this coach's verdict on a session, or rewords it. */
export const VerdictEditor = ({
  navigation,
  route,
}: ScreenProps<"VerdictEditor">): ReactElement => {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const { api, newId } = useWorkspace();
  const own = useReview(sessionId).data?.own;
  const [freshId] = useState(newId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    values: { text: own?.text ?? "" },
    resetOptions: { keepDirtyValues: true },
  });
  const save = useAction(api.saveVerdict, navigation.goBack);
  const submit = (): void =>
    void handleSubmit(({ text }) =>
      save.run({ body: { id: own?.id ?? freshId, sessionId, text } }),
    )();

  return (
    <Screen
      title={t("coaching.verdict")}
      foot={
        <Button label={t("common.save")} busy={save.busy} onPress={submit} className="flex-1" />
      }
    >
      <Notice message={save.error} />
      <TextField label={t("coaching.text")} {...useField(control, "text")} multiline />
      <AppText>{t("coaching.shownTo")}</AppText>
      <LeaveGuard when={formState.isDirty && !save.busy} />
    </Screen>
  );
};
