import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components";

export const History = (): ReactElement => (
  <Screen title={useTranslation().t("tabs.History.name")} />
);
