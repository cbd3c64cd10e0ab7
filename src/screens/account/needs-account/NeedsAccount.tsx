import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Button, Screen } from "../../../components";

type Props = { title: string; feature: "club" | "paid" };

/** Stands in for a screen that has no meaning without a server. */
export const NeedsAccount = ({ title, feature }: Props): ReactElement => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Screen
      title={title}
      foot={
        <Button
          label={t("signIn.submit")}
          onPress={() => navigate("SignInAgain")}
          className="flex-1"
        />
      }
    >
      <AppText>{t(`solo.needs.${feature}`)}</AppText>
      <AppText>{t("solo.comeAlong")}</AppText>
    </Screen>
  );
};
