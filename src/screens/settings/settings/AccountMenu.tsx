import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog, flash, TreeMenu } from "../../../components";
import {
  useAccountState,
  usePaidAccess,
  useProfile,
  useServerName,
  useServices,
  useSolo,
  useSyncStatus,
  useWorkspace,
  wordError,
} from "../../../hooks";
import { useExport } from "./useExport";
import { useImport } from "./useImport";
import { useOffer } from "./useOffer";

type Question = { question: string; confirmLabel: string; act(): Promise<unknown> };

export const AccountMenu = (): ReactElement => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { account } = useServices();
  const { api, logbook, sessions } = useWorkspace();
  const { name } = useProfile();
  const { expired } = useAccountState();
  const solo = useSolo();
  const paid = usePaidAccess();
  const { summary } = useSyncStatus();
  const offer = useOffer();
  const exportCsv = useExport();
  const [importCsv, importPreview] = useImport();
  const [asked, setAsked] = useState<Question>();
  const serverName = useServerName(account.serverUrl());

  const askToSignOut = (): void => {
    // A continued session is both running and stored.
    const count = new Set(
      [...sessions.unsynced(), logbook.running()?.session].flatMap((session) => session?.id ?? []),
    ).size;
    const question = count > 0 ? t("signOut.unsynced", { count }) : t("signOut.question");
    setAsked({
      question: expired ? `${t("signOut.expired")}\n\n${question}` : question,
      confirmLabel: t("signOut.title"),
      act: account.signOut,
    });
  };
  const askToSignOutOthers = (): void =>
    setAsked({
      question: t("signOut.othersQuestion"),
      confirmLabel: t("common.confirm"),
      act: () => api.signOutOthers().then(() => flash(t("signOut.othersDone"), "success")),
    });
  const signedIn = [
    { label: t("sync.title"), value: summary, onPress: () => navigate("SyncStatus") },
    {
      label: t("signIn.server"),
      value: serverName,
      verbatim: true,
      onPress: () => navigate("SignInAgain"),
    },
    { label: t("signOut.title"), onPress: askToSignOut },
    { label: t("signOut.others"), onPress: askToSignOutOthers },
    { label: t("deleteAccount.title"), onPress: () => navigate("DeleteAccount") },
  ];

  return (
    <>
      <TreeMenu
        title={t("settings.account")}
        items={[
          offer,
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
          exportCsv,
          importCsv,
          ...(solo
            ? [{ label: t("signIn.submit"), onPress: () => navigate("SignInAgain") }]
            : signedIn),
        ]}
      />
      {importPreview}
      {asked && (
        <ConfirmDialog
          question={asked.question}
          confirmLabel={asked.confirmLabel}
          onConfirm={() => {
            setAsked(undefined);
            asked.act().catch((error: unknown) => flash(wordError(t, error)));
          }}
          onCancel={() => setAsked(undefined)}
        />
      )}
    </>
  );
};
