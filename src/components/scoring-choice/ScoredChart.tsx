import { type ComponentType, type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { Scoring } from "../../rules/shots/scoring";
import { scoredAlike, scoringsIn } from "../../rules/stats/scorings";
import { EmptyLine } from "../empty-line/EmptyLine";
import { ScoringChoice } from "./ScoringChoice";

type Props<S> = {
  /** Newest first. */
  all: readonly S[];
  Chart: ComponentType<{ sessions: readonly S[] }>;
  chosen: Scoring | undefined;
  onChoose(scoring: Scoring): void;
};

/** A chart of one discipline and scoring mode: the latest session's, until another is chosen. */
export const ScoredChart = <S extends Scoring>({
  all,
  Chart,
  chosen,
  onChoose,
}: Props<S>): ReactElement => {
  const { t } = useTranslation();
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
