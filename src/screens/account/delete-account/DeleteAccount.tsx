import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Button, Notice, Screen } from "../../../components";
import { useAction, useProfile, useRemote, useServices, useWorkspace } from "../../../hooks";
import { holdsSoloRecords } from "../../../services/bringing/deletion";
import type { CodeSent } from "../../../validation/contract/accounts";
import { shownEmail } from "../../../validation/forms/accountInput";
import { CodeScreen } from "../code-screen/CodeScreen";

export const DeleteAccount = (): ReactElement => {
  const { t } = useTranslation();
  const { account, platform } = useServices();
  const { api } = useWorkspace();
  const { id, email, role } = useProfile();
  const club = useRemote(["club", role], async () => (role === "admin" ? api.getClub() : null));
  const [soloStays] = useState(() => holdsSoloRecords(platform));
  const [sent, setSent] = useState<CodeSent>();
  const requestCode = async (): Promise<CodeSent> => {
    const answer = await api.requestDeletionCode();
    setSent(answer);
    return answer;
  };
  const ask = useAction(requestCode);
  const remove = useAction(account.deleteAccount);
  const warning = <Notice tone="caution" message={t("deleteAccount.warning")} />;

  if (sent) {
    return (
      <CodeScreen
        title={t("deleteAccount.title")}
        sent={{ ...sent, email }}
        submitLabel={t("deleteAccount.confirm")}
        verify={remove}
        onResend={requestCode}
      >
        {warning}
      </CodeScreen>
    );
  }
  return (
    <Screen
      title={t("deleteAccount.title")}
      foot={
        <Button label={t("signIn.sendCode")} busy={ask.busy} onPress={ask.run} className="flex-1" />
      }
    >
      {warning}
      <Notice message={ask.error} />
      <AppText>{t("deleteAccount.otherPhones")}</AppText>
      {soloStays && <AppText>{t("deleteAccount.soloStays")}</AppText>}
      <AppText>{t("deleteAccount.club")}</AppText>
      {club.data?.ownerId === id && <AppText>{t("club.handOver")}</AppText>}
      {club.data?.invoiceOpen && <Notice tone="caution" message={t("clubPlan.invoiceOpen")} />}
      <AppText>{t("deleteAccount.needsCode", { email: shownEmail(email) })}</AppText>
    </Screen>
  );
};
