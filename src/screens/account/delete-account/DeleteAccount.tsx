import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { AppText, Button, flash, Notice, Screen, TextField } from "../../../components";
import { useAction, useField, useLanguage, useProfile, useWorkspace } from "../../../hooks";
import { codeSchema } from "../../../validation/forms/accountInput";

const formSchema = z.object({ code: codeSchema });

export const DeleteAccount = (): ReactElement => {
  const { t } = useTranslation();
  const { api, deleteAccount } = useWorkspace();
  const { email } = useProfile();
  const [language] = useLanguage();
  const [delivery, setDelivery] = useState<"mail" | "console">();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: "" },
  });
  const field = useField(control, "code");
  // The screen is gone by the time that this succeeds.
  const remove = useAction(async (code: string) => {
    await deleteAccount(code);
    flash(t("deleteAccount.done"), "success");
  });
  const ask = useAction(
    () => api.requestCode({ body: { email, language } }),
    (sent) => {
      setDelivery(sent.delivery);
      reset();
      remove.reset();
    },
  );

  return (
    <Screen
      title={t("deleteAccount.title")}
      foot={
        <>
          <Button
            label={t(delivery ? "signIn.resend" : "signIn.sendCode")}
            busy={ask.busy}
            disabled={remove.busy}
            onPress={ask.run}
            className="flex-1"
          />
          {delivery && (
            <Button
              label={t("deleteAccount.confirm")}
              busy={remove.busy}
              onPress={() => void handleSubmit(({ code }) => remove.run(code))()}
              className="flex-1"
            />
          )}
        </>
      }
    >
      <Notice tone="caution" message={t("deleteAccount.warning")} />
      <Notice message={ask.error} />
      {delivery ? (
        <>
          <AppText>{t(`signIn.sent.${delivery}`, { email })}</AppText>
          <TextField
            label={t("signIn.code")}
            {...field}
            error={field.error ?? remove.error}
            autoFocus
            inputMode="numeric"
            autoComplete="one-time-code"
          />
        </>
      ) : (
        <>
          <AppText>{t("deleteAccount.club")}</AppText>
          <AppText>{t("deleteAccount.needsCode", { email })}</AppText>
        </>
      )}
    </Screen>
  );
};
