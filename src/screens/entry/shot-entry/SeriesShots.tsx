import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TapArea } from "../../../components";
import { SERIES_LENGTH } from "../../../rules/shots/scoring";
import type { KeypadState } from "../hooks/useKeypad";
import { LeadIn } from "./LeadIn";
import { ScoreCells } from "./ScoreCells";

type Props = Pick<KeypadState, "settle"> & { sessionId: string; points: number };

const HALF = SERIES_LENGTH / 2;

/** One series' scores, from the captions around it. It leads to Corrections. */
export const SeriesShots = memo(({ sessionId, points, settle }: Props): ReactElement => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <TapArea
      role="button"
      onPress={() => settle(() => navigate("Corrections", { sessionId }))}
      className="mt-0.5 flex-1 select-none justify-center border-2 border-faint active:bg-faint"
    >
      <LeadIn words={t("entry.correctSeries")} />
      <ScoreCells count={HALF} points={points} />
      <ScoreCells from={HALF} count={HALF} points={points} />
    </TapArea>
  );
});
