import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Screen } from "../../../components";
import type { ScreenProps } from "../../../types/routes";

export const GuidePage = ({ route }: ScreenProps<"GuidePage">): ReactElement => {
  const { t } = useTranslation();
  const { topic } = route.params;
  return (
    <Screen title={t(`guide.pages.${topic}.title`)}>
      {t(`guide.pages.${topic}.text`)
        .split("\n")
        .map((paragraph) => (
          <AppText key={paragraph}>{paragraph}</AppText>
        ))}
    </Screen>
  );
};
