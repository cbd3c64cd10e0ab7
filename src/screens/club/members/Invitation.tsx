import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, ConfirmButton, PinnedNotice } from "../../../components";
import { useAction, useLostReply, useWorkspace } from "../../../hooks";
import type { ClubRecord } from "../../../validation/contract/clubs";

type Props = { code: string; onRenewed(club: ClubRecord): void };

export const Invitation = ({ code, onRenewed }: Props): ReactElement => {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const renew = useAction(
    (inviteCode: string) => api.renewInviteCode({ body: { seen: [{ inviteCode }] } }),
    onRenewed,
  );
  useLostReply(renew, !renew.unanswered.includes(code));
  return (
    <View className="gap-2">
      <AppText>{t("members.invite")}</AppText>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText selectable size="key">
          {code}
        </AppText>
        <ConfirmButton
          label={t("members.renew")}
          question={t("members.renewQuestion")}
          busy={renew.busy}
          onPress={() => renew.run(code)}
        />
      </View>
      <PinnedNotice message={renew.error} />
    </View>
  );
};
