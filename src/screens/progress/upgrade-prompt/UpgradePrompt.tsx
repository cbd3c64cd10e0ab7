import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button/Button";
import { Screen } from "../../../components/screen/Screen";
import { Section } from "../../../components/section/Section";
import { PaidTierPitch } from "./PaidTierPitch";

type Props = { title: string };

/** Stands in for a paid screen. */
export const UpgradePrompt = ({ title }: Props): ReactElement => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Screen
      title={title}
      foot={
        <Button
          label={t("paidTier.seeOffers")}
          onPress={() => navigate("Subscription")}
          className="flex-1"
        />
      }
    >
      <Section title={t("paidTier.upgrade")}>
        <PaidTierPitch />
      </Section>
    </Screen>
  );
};
