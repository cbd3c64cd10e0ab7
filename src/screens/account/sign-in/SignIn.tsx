import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  useAccountState,
  useAction,
  useLanguage,
  useLocalChange,
  useServices,
} from "../../../hooks";
import { CodeScreen } from "../code-screen/CodeScreen";
import { type Address, EmailStep } from "./EmailStep";

export const SignIn = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useServices();
  const { profile, awaitedCode } = useAccountState();
  const [language] = useLanguage();
  const change = useLocalChange();
  const [atCode, setAtCode] = useState(account.awaitsCode);
  const [address, setAddress] = useState<Address>(
    awaitedCode ?? { email: profile?.email ?? "", serverUrl: account.serverUrl() },
  );

  // Signing in again as the same user keeps this navigator, so the screen has to leave by itself.
  const signIn = useAction(
    ({ serverUrl, email, code }: Address & { code: string }) =>
      account.signIn(serverUrl, email, code),
    () => navigation.canGoBack() && navigation.goBack(),
  );

  if (!atCode || !awaitedCode) return <EmailStep start={address} onSent={() => setAtCode(true)} />;
  const { email, serverUrl } = awaitedCode;
  return (
    <CodeScreen
      title={t("appName")}
      sent={awaitedCode}
      submitLabel={t("signIn.submit")}
      verify={{ ...signIn, run: (code) => signIn.run({ serverUrl, email, code }) }}
      onResend={() => account.requestCode(serverUrl, email, language)}
      onBack={() => {
        setAddress({ email, serverUrl });
        change(() => account.state.update({ awaitedCode: null }));
      }}
    />
  );
};
