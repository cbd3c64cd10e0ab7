import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { TapArea } from "../../../components";
import { SERIES_LENGTH, seriesOf, totalOf } from "../../../rules/shots/scoring";
import type { Shot } from "../../../validation/records/session";
import { type Cell, useCell } from "../hooks/cell";
import { useLive } from "./live";
import { ScoreCells } from "./ScoreCells";
import { Subtotal } from "./Subtotal";
import type { FigureSizes } from "./useFigureSizes";

type Picked = Cell<number | undefined>;
type Props = { sizes: FigureSizes; picked: Picked };
type PartProps = { points: number; picked: Picked };

const HALF = SERIES_LENGTH / 2;

const shownOf = (series: Shot[][], pick: number | undefined): number =>
  Math.min(pick ?? Infinity, series.length - 1);

const Subtotals = ({ points, picked }: PartProps): ReactElement[] => {
  const { session, format } = useLive();
  const pick = useCell(picked);
  const series = seriesOf(session.shots);
  const totals = series.map((some) => format.score(totalOf(some), session.decimal));
  return Array.from({ length: Math.ceil(session.plannedShots / SERIES_LENGTH) }, (_, index) => (
    <Subtotal
      key={index}
      series={index}
      total={totals[index]}
      shown={index === shownOf(series, pick)}
      isPicked={index === pick}
      picked={picked}
      points={points}
    />
  ));
};

const Series = ({ points, picked }: PartProps): ReactElement => {
  const { navigate } = useNavigation();
  const { session, t, format } = useLive();
  const series = seriesOf(session.shots);
  const shots = series[shownOf(series, useCell(picked))] ?? [];
  const scores = shots.map((shot) => format.bareShot(shot, session.decimal));
  return (
    <TapArea
      role="button"
      aria-label={t("entry.correctSeries", { scores: scores.join("; ") })}
      onPress={() => navigate("Corrections", { sessionId: session.id })}
      className="mt-0.5 flex-1 select-none justify-center border-2 border-faint active:bg-faint"
    >
      <ScoreCells scores={scores.slice(0, HALF)} count={HALF} points={points} />
      <ScoreCells scores={scores.slice(HALF)} count={HALF} points={points} />
    </TapArea>
  );
};

/** The subtotals, and the shots of the current or the picked series. */
export const SeriesStrip = ({ sizes, picked }: Props): ReactElement => (
  <>
    <View
      testID="subtotals"
      className="h-12 flex-row items-end"
      style={{ marginTop: sizes.subtotal - 48 }}
    >
      <Subtotals points={sizes.subtotal} picked={picked} />
    </View>
    <Series points={sizes.shot} picked={picked} />
  </>
);
