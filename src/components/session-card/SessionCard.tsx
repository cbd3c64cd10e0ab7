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

/** In characters: about two lines of a card. */
const LONGEST_OPENING = 64;

const openingOf = (note: string): string => {
  const line = [...oneLine(note.split("\n").find((one) => !isBlank(one)) ?? "").trim()];
  return line.slice(0, LONGEST_OPENING).join("") + (line.length > LONGEST_OPENING ? "…" : "");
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
  if (!isBlank(note)) lines.push(openingOf(note));
  return (
    <Card
      title={t(`sessionName.${session.discipline}.${session.type}`)}
      figure={format.result(session)}
      detail={lines.join("\n")}
      warning={warning}
      onPress={onPress}
    />
  );
};
