import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen, TreeMenu } from "../../../components";
import type { GuideTopic } from "../../../types/guide";
import type { ScreenProps } from "../../../types/routes";

export const Guide = ({ navigation }: ScreenProps<"Guide">): ReactElement => {
  const { t } = useTranslation();
  const pages = t("guide.pages", { returnObjects: true });
  const items = (Object.keys(pages) as GuideTopic[]).map((topic) => ({
    label: pages[topic].title,
    onPress: () => navigation.navigate("GuidePage", { topic }),
  }));
  return (
    <Screen title={t("guide.title")}>
      <TreeMenu title={t("guide.contents")} items={items} />
    </Screen>
  );
};
