import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, ConfirmButton, Notice } from "../../../components";
import { useAction, useWorkspace } from "../../../hooks";

type Props = { code: string };

export const Invitation = ({ code }: Props): ReactElement => {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const renew = useAction(() => api.renewInviteCode());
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
          onPress={renew.run}
        />
      </View>
      <Notice message={renew.error} />
    </View>
  );
};
