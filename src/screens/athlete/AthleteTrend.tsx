import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Choice, TrendChart } from "../../components";
import type { SessionSummary } from "../../validation/session";

type Props = {
  /** Newest first. */
  sessions: readonly SessionSummary[];
};

/** One discipline and scoring mode at a time, starting with the last session's. */
export const AthleteTrend = ({ sessions }: Props): ReactElement => {
  const { t } = useTranslation();
  const kindOf = ({ discipline, decimal }: SessionSummary): string =>
    t("coaching.kind", {
      discipline: t(`discipline.${discipline}`),
      scoring: t(decimal ? "scoring.decimal" : "scoring.whole"),
    });
  const kinds = [...new Set(sessions.map(kindOf))];
  const [chosen = kinds[0], setChosen] = useState<string>();
  return (
    <>
      <Choice
        label={t("coaching.trend")}
        value={chosen}
        onChange={setChosen}
        options={kinds.map((kind) => ({ value: kind, label: kind }))}
      />
      <TrendChart sessions={sessions.filter((session) => kindOf(session) === chosen)} />
    </>
  );
};
