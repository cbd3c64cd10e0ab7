import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Button, Fact, Notice, Screen } from "../../../components";
import {
  useAccountState,
  useLocalChange,
  useProfile,
  useServerName,
  useServices,
  useSyncStatus,
  useUndecidedSession,
  useWorkspace,
  wordError,
} from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import type { ScreenProps } from "../../../types/routes";
import { shownEmail } from "../../../validation/forms/accountInput";
import { VersionChoice } from "./VersionChoice";

export const SyncStatus = ({ navigation }: ScreenProps<"SyncStatus">): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { account } = useServices();
  const { sync } = useWorkspace();
  const { email } = useProfile();
  const { expired } = useAccountState();
  const serverName = useServerName(account.serverUrl());
  const change = useLocalChange();
  const { summary, running, error, syncedAt, sessions, others, refused, full } = useSyncStatus();
  const undecided = useUndecidedSession();
  const syncNow = (): void => {
    change(sync.unpark);
    void sync.run();
  };
  const failure = error ? wordError(t, error) : undefined;

  return (
    <Screen
      title={t("sync.title")}
      foot={
        expired ? (
          <Button
            label={t("signIn.again")}
            onPress={() => navigation.navigate("SignInAgain")}
            className="flex-1"
          />
        ) : (
          <Button label={t("sync.now")} busy={running} onPress={syncNow} className="flex-1" />
        )
      }
    >
      <Notice message={expired ? t("refusals.signedOut") : failure} />
      <Notice tone="caution" message={full ? t("refusals.accountFull") : undefined} />
      <Notice
        tone="caution"
        message={refused > 0 ? t("sync.refused", { count: refused }) : undefined}
      />
      {undecided?.rival && (
        <VersionChoice key={undecided.id} mine={undecided} theirs={undecided.rival} />
      )}
      <View className="gap-1">
        <Fact label={t("sync.status")} value={summary} />
        <Fact
          label={t("sync.last")}
          value={syncedAt === null ? t("sync.never") : format.dayAndTime(syncedAt)}
        />
        <Fact label={t("sync.sessions")} value={format.number(sessions)} />
        <Fact label={t("sync.others")} value={format.number(others)} />
      </View>
      <View className="gap-1">
        <Fact label={t("signIn.email")} value={shownEmail(email)} />
        <Fact label={t("signIn.server")} value={serverName} />
      </View>
      <AppText>{t("sync.explained")}</AppText>
    </Screen>
  );
};
