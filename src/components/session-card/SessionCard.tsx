import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/format";
import { isBlank, oneLine } from "../../utils/typedText";
import type { SessionSummary } from "../../validation/records/session";
import { Card } from "../card/Card";

type Props = {
  session: Pick<
    SessionSummary,
    | "discipline"
    | "type"
    | "decimal"
    | "startedAt"
    | "shotCount"
    | "totalTenths"
    | "innerTens"
    | "feeling"
    | "note"
  >;
  warning?: string;
  onPress(): void;
};

export const SessionCard = ({ session, warning, onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { shotCount, totalTenths, feeling, note } = session;
  const shots = t("common.shots", { count: shotCount });
  const size =
    shotCount > 0
      ? t("history.perShot", { shots, average: format.average(totalTenths, shotCount) })
      : shots;
  const lines = [format.dayAndTime(session.startedAt), size];
  if (feeling !== null)
    lines.push(
      t("common.fact", { label: t("read.feeling.label") }) + t("read.feeling.value", { feeling }),
    );
  return (
    <Card
      title={t(`sessionName.${session.discipline}.${session.type}`)}
      figure={format.result(session)}
      detail={lines.join("\n")}
      quote={oneLine(note.split("\n").find((line) => !isBlank(line)) ?? "").trim()}
      warning={warning}
      onPress={onPress}
    />
  );
};
