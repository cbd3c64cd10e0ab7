import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement, ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { AppText, Button, clearFlash, flash, Notice, Screen, TextField } from "../../../components";
import { type Action, useAction, useField } from "../../../hooks";
import type { CodeSent } from "../../../validation/contract/accounts";
import { codeSchema, shownEmail } from "../../../validation/forms/accountInput";

const formSchema = z.object({ code: codeSchema });

type Props = {
  title: string;
  sent: CodeSent & { email: string };
  submitLabel: string;
  verify: Action<string>;
  onResend(): Promise<CodeSent>;
  onBack?(): void;
  children?: ReactNode;
};

/** Takes a code that was sent by email, and sends another on request. */
export const CodeScreen = ({
  title,
  sent: { email, delivery, earlier },
  submitLabel,
  verify,
  onResend,
  onBack,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: "" },
  });
  const field = useField(control, "code");
  const resend = useAction(onResend, (sent) => {
    reset();
    verify.reset();
    if (sent.earlier) clearFlash();
    else flash(t("signIn.resent"), "success");
  });
  const submit = (): void => void handleSubmit(({ code }) => verify.run(code))();

  return (
    <Screen
      title={title}
      onBack={onBack}
      foot={
        <>
          <Button
            label={t("signIn.resend")}
            busy={resend.busy}
            disabled={verify.busy}
            onPress={resend.run}
            className="flex-1"
          />
          <Button label={submitLabel} busy={verify.busy} onPress={submit} className="flex-1" />
        </>
      }
    >
      {children}
      <AppText>{t(`signIn.sent.${delivery}`, { email: shownEmail(email) })}</AppText>
      <Notice tone="caution" message={earlier && t("signIn.earlier")} />
      <TextField
        label={t("signIn.code")}
        {...field}
        error={field.error ?? verify.error}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
      />
      <Notice message={resend.error} />
    </Screen>
  );
};
