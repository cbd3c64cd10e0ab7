import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components";

export const Club = (): ReactElement => <Screen title={useTranslation().t("tabs.Club.name")} />;
