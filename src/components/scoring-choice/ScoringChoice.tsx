import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { scoringName } from "../../i18n/scoringName";
import type { Scoring } from "../../rules/shots/scoring";
import { scoredAlike } from "../../rules/stats/scorings";
import { Choice } from "../choice/Choice";
import { Fact } from "../fact/Fact";

type Props = { among: readonly Scoring[]; value: Scoring; onChange(scoring: Scoring): void };

/** A discipline with its scoring mode. Where there is only one, it is stated. */
export const ScoringChoice = ({ among, value, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const label = t("common.discipline");
  if (among.length === 1) return <Fact label={label} value={scoringName(t, value)} />;
  return (
    <Choice
      label={label}
      value={among.find((scoring) => scoredAlike(scoring, value)) ?? value}
      onChange={onChange}
      options={among.map((scoring) => ({ value: scoring, label: scoringName(t, scoring) }))}
    />
  );
};
