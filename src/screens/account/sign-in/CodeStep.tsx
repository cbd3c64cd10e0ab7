import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { AppText, Button, Screen, TextField } from "../../../components";
import { useAction, useField, useServices } from "../../../hooks";
import { codeSchema } from "../../../validation/forms/accountInput";
import type { CodeSent } from "./EmailStep";

const formSchema = z.object({ code: codeSchema });

type Props = { sent: CodeSent; onBack(): void; onSignedIn(): void };

export const CodeStep = ({
  sent: { email, serverUrl, delivery },
  onBack,
  onSignedIn,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { account } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: "" },
  });
  const field = useField(control, "code");
  const verify = useAction((code: string) => account.signIn(serverUrl, email, code), onSignedIn);
  const submit = (): void => void handleSubmit(({ code }) => verify.run(code))();

  return (
    <Screen
      title={t("appName")}
      onBack={onBack}
      foot={
        <>
          <Button label={t("signIn.resend")} onPress={onBack} className="flex-1" />
          <Button
            label={t("signIn.submit")}
            busy={verify.busy}
            onPress={submit}
            className="flex-1"
          />
        </>
      }
    >
      <AppText>{t(`signIn.sent.${delivery}`, { email })}</AppText>
      <TextField
        label={t("signIn.code")}
        {...field}
        error={field.error ?? verify.error}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
      />
    </Screen>
  );
};
