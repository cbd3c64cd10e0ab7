import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/format";
import type { SessionSummary } from "../../validation/records/session";
import { Card } from "../card/Card";

type Props = {
  session: Pick<
    SessionSummary,
    "discipline" | "type" | "decimal" | "startedAt" | "shotCount" | "totalTenths" | "innerTens"
  >;
  warning?: string;
  onPress(): void;
};

export const SessionCard = ({ session, warning, onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card
      title={t(`sessionName.${session.discipline}.${session.type}`)}
      figure={format.result(session)}
      detail={`${format.dayAndTime(session.startedAt)} · ${t("common.shots", { count: session.shotCount })}`}
      warning={warning}
      onPress={onPress}
    />
  );
};
