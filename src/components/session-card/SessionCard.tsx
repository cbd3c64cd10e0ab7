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
  const { shotCount, totalTenths } = session;
  const shots = t("common.shots", { count: shotCount });
  const size =
    shotCount > 0
      ? t("history.perShot", { shots, average: format.average(totalTenths, shotCount) })
      : shots;
  return (
    <Card
      title={t(`sessionName.${session.discipline}.${session.type}`)}
      figure={format.result(session)}
      detail={`${format.dayAndTime(session.startedAt)}\n${size}`}
      warning={warning}
      onPress={onPress}
    />
  );
};
