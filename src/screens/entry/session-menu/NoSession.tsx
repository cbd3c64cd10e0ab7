import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyLine, Screen } from "../../../components";

/** What a session's screen shows once the session has gone from under it. */
export const NoSession = ({ title }: { title: string }): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyLine message={t("refusals.notFound")} />
    </Screen>
  );
};
