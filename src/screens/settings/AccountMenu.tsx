import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TreeMenu } from "../../components";
import { usePaidAccess, useProfile } from "../../hooks";

export const AccountMenu = (): ReactElement => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { name } = useProfile();
  const paid = usePaidAccess();
  return (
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
      ]}
    />
  );
};
