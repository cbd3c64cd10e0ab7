import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  AppText,
  ConfirmButton,
  Fact,
  Notice,
  PinnedNotice,
  Screen,
  TreeMenu,
} from "../../../components";
import { useClubAction } from "../hooks/useClub";
import { useProfile, useServices, useWorkspace } from "../../../hooks";
import { isRunningOut } from "../../../rules/club/clubPlan";
import { type PlanDates, planStatusAt } from "../../../rules/club/paidAccess";
import type { Remote } from "../../../types/remote";
import type { ClubRecord } from "../../../validation/contract/clubs";

type Props = {
  /** From the stored profile, so that the menu shows offline. */
  club: PlanDates & { name: string };
  remote: Remote<ClubRecord | null>;
};

export const ClubMenu = ({ club, remote }: Props): ReactElement => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { role } = useProfile();
  const { api, now, userId } = useWorkspace();
  const leave = useClubAction(() => api.leaveClub());
  const inviteCode = remote.data?.inviteCode;
  const owned = remote.data?.ownerId === userId ? remote.data : undefined;
  const address = `${useServices().account.serverUrl()}/billing`;
  const leaving = [
    owned?.invoiceOpen && t("clubPlan.invoiceStays", { address }),
    owned && t("club.handOver"),
    t("club.leaveQuestion", { club: club.name }),
  ];

  return (
    <Screen title={t("tabs.Club.name")}>
      <View className="gap-1">
        <AppText size="heading">{club.name}</AppText>
        <Fact label={t("club.yourRole")} value={t(owned ? "members.owner" : `role.${role}`)} />
        {inviteCode ? <Fact label={t("club.inviteCode")} value={inviteCode} /> : null}
      </View>
      <PinnedNotice message={remote.error} retry={remote.retry} />
      {owned && isRunningOut(owned, now()) && (
        <Notice
          tone="caution"
          message={t("clubPlan.runningOut")}
          action={{ label: t("clubPlan.title"), onPress: () => navigate("ClubPlan") }}
        />
      )}
      <TreeMenu
        title={t("club.range")}
        items={[
          { label: t("club.dayBoard"), onPress: () => navigate("DayBoard") },
          { label: t("club.timetable"), onPress: () => navigate("Timetable") },
          { label: t("club.competitions"), onPress: () => navigate("Competitions") },
          role !== "athlete" && { label: t("club.guns"), onPress: () => navigate("Guns") },
        ]}
      />
      <TreeMenu
        title={t("club.membership")}
        items={[
          { label: t("members.title"), onPress: () => navigate("Members") },
          { label: t("clubBoard.title"), onPress: () => navigate("ClubScoreboard") },
          { label: t("club.fees"), onPress: () => navigate("Fees") },
          {
            label: t("clubPlan.title"),
            value: t(`clubPlan.statuses.${planStatusAt(club, now())}`),
            onPress: () => navigate("ClubPlan"),
          },
          role === "admin" && { label: t("club.details"), onPress: () => navigate("ClubForm") },
        ]}
      />
      <ConfirmButton
        label={t("club.leave")}
        question={leaving.filter(Boolean).join("\n\n")}
        busy={leave.busy}
        onPress={leave.run}
      />
      <PinnedNotice message={leave.error} />
    </Screen>
  );
};
