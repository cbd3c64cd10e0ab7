import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { AppText, Button, Notice, Screen, TextField, TreeMenu } from "../../../components";
import { useAction, useField, useLanguage, useServices } from "../../../hooks";
import { emailSchema, serverUrlSchema } from "../../../validation/forms/accountInput";

const formSchema = z.object({ email: emailSchema, serverUrl: serverUrlSchema });

export type Address = z.infer<typeof formSchema>;
export type CodeSent = Address & { delivery: "mail" | "console" };

type Props = { start: Address; onSent(sent: CodeSent): void };

export const EmailStep = ({ start, onSent }: Props): ReactElement => {
  const { t } = useTranslation();
  const { account } = useServices();
  const [language] = useLanguage();
  const [changingServer, setChangingServer] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: start,
  });
  const email = useField(control, "email");
  const server = useField(control, "serverUrl");
  const send = useAction(
    ({ email, serverUrl }: Address) =>
      account.apiFor(serverUrl, null).requestCode({ body: { email, language } }),
    ({ delivery }, address) => onSent({ ...address, delivery }),
  );
  const submit = (): void => void handleSubmit((address) => send.run(address))();
  const plain = { autoCapitalize: "none", autoCorrect: false, onSubmitEditing: submit } as const;

  return (
    <Screen
      title={t("appName")}
      foot={
        <Button label={t("signIn.sendCode")} busy={send.busy} onPress={submit} className="flex-1" />
      }
    >
      <AppText>{t("signIn.pitch")}</AppText>
      <TextField
        label={t("signIn.email")}
        {...email}
        {...plain}
        inputMode="email"
        autoComplete="email"
      />
      {changingServer || server.error ? (
        <TextField label={t("signIn.server")} {...server} {...plain} inputMode="url" />
      ) : (
        <TreeMenu
          title={t("tabs.Settings.name")}
          items={[
            {
              label: t("signIn.server"),
              value: server.value,
              verbatim: true,
              onPress: () => setChangingServer(true),
            },
          ]}
        />
      )}
      <Notice message={send.error} />
    </Screen>
  );
};
