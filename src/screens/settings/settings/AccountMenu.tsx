import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog, flash, TreeMenu } from "../../../components";
import {
  usePaidAccess,
  useProfile,
  useRunningSession,
  useServices,
  useSolo,
  useSyncStatus,
  wordError,
} from "../../../hooks";

export const AccountMenu = (): ReactElement => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { account } = useServices();
  const { name } = useProfile();
  const solo = useSolo();
  const paid = usePaidAccess();
  const { summary, sessions } = useSyncStatus();
  const unsynced = sessions + (useRunningSession() ? 1 : 0);
  const [asking, setAsking] = useState(false);
  const signOut = (): void => {
    setAsking(false);
    account.signOut().catch((error: unknown) => flash(wordError(t, error)));
  };
  return (
    <>
      <TreeMenu
        title={t("settings.account")}
        items={[
          {
            label: t("profile.title"),
            value: name,
            verbatim: true,
            onPress: () => navigate("Profile"),
          },
          {
            label: t("settings.subscription"),
            value: t(paid ? "settings.paid" : "settings.free"),
            onPress: () => navigate("Subscription"),
          },
          solo && { label: t("signIn.submit"), onPress: () => navigate("SignInAgain") },
          !solo && {
            label: t("sync.title"),
            value: summary,
            onPress: () => navigate("SyncStatus"),
          },
          !solo && { label: t("signOut.title"), onPress: () => setAsking(true) },
          !solo && { label: t("deleteAccount.title"), onPress: () => navigate("DeleteAccount") },
        ]}
      />
      {asking && (
        <ConfirmDialog
          question={
            unsynced > 0 ? t("signOut.unsynced", { count: unsynced }) : t("signOut.question")
          }
          confirmLabel={t("signOut.title")}
          onConfirm={signOut}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
};
