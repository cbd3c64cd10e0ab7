import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { TapArea } from "../../../components";
import { SERIES_LENGTH, seriesOf, totalOf } from "../../../rules/shots/scoring";
import type { Shot } from "../../../validation/records/session";
import { type Cell, useCell } from "../hooks/cell";
import { useLive } from "./live";
import { ScoreCells } from "./ScoreCells";
import { Sighting } from "./Sighting";
import { Subtotal } from "./Subtotal";
import type { FigureSizes } from "./useFigureSizes";

type Props = { sizes: FigureSizes; picked: Cell<number | undefined> };

const HALF = SERIES_LENGTH / 2;

/** The subtotals, and the shots of the current or the picked series; else the sighters. */
export const SeriesStrip = ({ sizes, picked }: Props): ReactElement => {
  const { navigate } = useNavigation();
  const { session, list, t, format } = useLive();
  const pick = useCell(picked);
  const { decimal, shots, sighters, plannedShots } = session;
  const scoresOf = (some: Shot[] = []): string[] =>
    some.map((shot) => format.bareShot(shot, decimal));

  if (list === "sighters" || shots.length === 0)
    return (
      <Sighting on={list === "sighters"} scores={scoresOf(sighters)} points={sizes.subtotal} />
    );

  const series = seriesOf(shots);
  const shown = Math.min(pick ?? Infinity, series.length - 1);
  const subtotals = series.map((some) => format.score(totalOf(some), decimal));
  const scores = scoresOf(series[shown]);
  return (
    <>
      <View
        role="group"
        testID="subtotals"
        aria-label={t("entry.subtotals", { scores: subtotals.join("; ") })}
        className="h-12 flex-row items-end"
        style={{ marginTop: sizes.subtotal - 48 }}
      >
        {Array.from({ length: Math.ceil(plannedShots / SERIES_LENGTH) }, (_, index) => (
          <Subtotal
            key={index}
            series={index}
            total={subtotals[index]}
            shown={index === shown}
            isPicked={index === pick}
            picked={picked}
            points={sizes.subtotal}
          />
        ))}
      </View>
      <TapArea
        role="button"
        aria-label={t("entry.correctSeries", { scores: scores.join("; ") })}
        onPress={() => navigate("Corrections", { sessionId: session.id })}
        className="mt-0.5 flex-1 select-none justify-center border-2 border-faint active:bg-faint"
      >
        <ScoreCells scores={scores.slice(0, HALF)} count={HALF} points={sizes.shot} />
        <ScoreCells scores={scores.slice(HALF)} count={HALF} points={sizes.shot} />
      </TapArea>
    </>
  );
};
