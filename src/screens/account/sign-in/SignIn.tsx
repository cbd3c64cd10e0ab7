import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useAccountState, useServices } from "../../../hooks";
import { CodeStep } from "./CodeStep";
import { type Address, type CodeSent, EmailStep } from "./EmailStep";

export const SignIn = (): ReactElement => {
  const navigation = useNavigation();
  const { account } = useServices();
  const email = useAccountState().profile?.email ?? "";
  const [address, setAddress] = useState<Address>({ email, serverUrl: account.serverUrl() });
  const [sent, setSent] = useState<CodeSent>();

  if (!sent) return <EmailStep start={address} onSent={setSent} />;
  return (
    <CodeStep
      sent={sent}
      onBack={() => {
        setAddress(sent);
        setSent(undefined);
      }}
      onSignedIn={() => navigation.canGoBack() && navigation.goBack()}
    />
  );
};
