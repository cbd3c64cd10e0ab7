import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { AppText, Button, Notice, Screen, TextField, TreeMenu } from "../../../components";
import {
  useAccountState,
  useAction,
  useField,
  useLanguage,
  useServerName,
  useServices,
} from "../../../hooks";
import { emailSchema, shownEmail } from "../../../validation/forms/accountInput";
import { canBeOverheard, serverUrlSchema } from "../../../validation/forms/serverAddress";
import { SoloButton } from "./SoloButton";

const formSchema = z.object({ email: emailSchema, serverUrl: serverUrlSchema });

export type Address = z.infer<typeof formSchema>;

type Props = { start: Address; onSent(): void };

export const EmailStep = ({ start, onSent }: Props): ReactElement => {
  const { t } = useTranslation();
  const { account } = useServices();
  const { profile, deleted } = useAccountState();
  const [language] = useLanguage();
  const [changingServer, setChangingServer] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: shownEmail(start.email), serverUrl: start.serverUrl },
  });
  const email = useField(control, "email");
  const server = useField(control, "serverUrl");
  const serverName = useServerName(server.value);
  const send = useAction(
    ({ email, serverUrl }: Address) => account.requestCode(serverUrl, email, language),
    onSent,
  );
  const submit = (): void =>
    void handleSubmit(
      (address) => send.run(address),
      ({ serverUrl }) => serverUrl && setChangingServer(true),
    )();
  const plain = { autoCapitalize: "none", autoCorrect: false, onSubmitEditing: submit } as const;

  return (
    <Screen
      title={t("appName")}
      foot={
        <View className="flex-1 gap-2">
          <Button label={t("signIn.sendCode")} busy={send.busy} onPress={submit} />
          {!profile && <SoloButton disabled={send.busy} />}
        </View>
      }
    >
      <Notice tone="caution" message={deleted ? t("deleteAccount.done") : undefined} />
      <AppText>{t("signIn.pitch")}</AppText>
      <TextField
        label={t("signIn.email")}
        {...email}
        {...plain}
        inputMode="email"
        autoComplete="email"
      />
      {changingServer ? (
        <TextField label={t("signIn.server")} {...server} {...plain} inputMode="url" />
      ) : (
        <TreeMenu
          title={t("tabs.Settings.name")}
          items={[
            {
              label: t("signIn.server"),
              value: serverName,
              verbatim: true,
              onPress: () => setChangingServer(true),
            },
          ]}
        />
      )}
      {canBeOverheard(serverUrlSchema.safeParse(server.value).data ?? "") && (
        <AppText tone="caution">{t("signIn.unencrypted")}</AppText>
      )}
      <Notice message={send.error} />
    </Screen>
  );
};
