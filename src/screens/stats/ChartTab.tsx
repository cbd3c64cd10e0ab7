import { type ComponentType, type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { EmptyLine, ScoringChoice } from "../../components";
import { useSessionSummaries } from "../../hooks";
import type { Scoring } from "../../rules/scoring";
import { scoredAlike, scoringsIn } from "../../rules/stats/scorings";
import type { ChartProps } from "./useShots";

type Props = {
  Chart: ComponentType<ChartProps>;
  chosen: Scoring | undefined;
  onChoose(scoring: Scoring): void;
};

/** A chart of one discipline and scoring mode: the latest session's, until another is chosen. */
export const ChartTab = ({ Chart, chosen, onChoose }: Props): ReactElement => {
  const { t } = useTranslation();
  const all = useSessionSummaries();
  const scorings = scoringsIn(all);
  const [wanted] = [chosen, all[0]].flatMap((like) =>
    scorings.filter((scoring) => like && scoredAlike(scoring, like)),
  );
  const sessions = useMemo(
    () => all.filter((session) => wanted && scoredAlike(session, wanted)),
    [all, wanted],
  );
  if (!wanted) return <EmptyLine message={t("common.noSessions")} />;
  return (
    <>
      <ScoringChoice among={scorings} value={wanted} onChange={onChoose} />
      <Chart sessions={sessions} />
    </>
  );
};
