import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { G, Path, Text } from "react-native-svg";
import { TEN } from "../../rules/read/findings";
import { isSortedBestFirst } from "../../rules/read/firingOrder";
import { SERIES_LENGTH, seriesOf, totalOf, wholeRings } from "../../rules/shots/scoring";
import { colors, fonts, textSizes } from "../../theme";
import { MAX_TENTHS, type Session, type Shot } from "../../validation/records/session";
import { AppText } from "../app-text/AppText";
import { useReader } from "./useReader";

type Props = { session: Session; marked: readonly Shot[] };

/** The drawing's own units, which are points on a 360 pt screen. */
const BOX = { width: 328, height: 124 };
const PLOT = { left: 20, right: 327, top: 8, bottom: 98 };
const MOST_RING_LINES = 5;

/** Each shot hangs from the session's average. Rules part the series, with their totals below. */
export const ShotChart = ({ session: { shots, decimal }, marked }: Props): ReactElement => {
  const { t, format } = useReader();
  const top = decimal ? MAX_TENTHS : TEN;
  const bottom = Math.min(TEN - 10, wholeRings(Math.min(...shots.map((shot) => shot.tenths))));
  const step = (PLOT.right - PLOT.left) / shots.length;
  const xAt = (place: number): number => PLOT.left + place * step;
  const yAt = (tenths: number): number =>
    PLOT.top + ((top - tenths) / (top - bottom)) * (PLOT.bottom - PLOT.top);
  const level = yAt(totalOf(shots) / shots.length);
  const pointOf = (shot: Shot): string => `M${xAt(shots.indexOf(shot) + 0.5)} ${yAt(shot.tenths)}`;
  const marks = (some: readonly Shot[], colour: string): ReactElement => (
    <G stroke={colour}>
      <Path d={some.map((shot) => `${pointOf(shot)}V${level}`).join("")} strokeWidth={1.5} />
      <Path
        d={some.map((shot) => `${pointOf(shot)}h.01`).join("")}
        strokeWidth={Math.min(7, step - 1)}
        strokeLinecap="square"
      />
    </G>
  );

  const ringStep = 10 * Math.ceil((TEN - bottom + 10) / 10 / MOST_RING_LINES);
  const rings = Array.from(
    { length: Math.floor((TEN - bottom) / ringStep) + 1 },
    (_, index) => TEN - index * ringStep,
  );
  const series = seriesOf(shots).map((some, index) => ({
    from: xAt(index * SERIES_LENGTH),
    to: xAt(index * SERIES_LENGTH + some.length),
    total: format.score(totalOf(some), decimal),
  }));
  const average = format.average(totalOf(shots), shots.length);
  // One series often runs best first by chance.
  const onPaper = series.length > 1 && isSortedBestFirst(shots);
  const totals = series.map(({ total }) => total).join("; ");
  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={t("read.chart.summary", { totals, average })}
        style={{ aspectRatio: BOX.width / BOX.height }}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${BOX.width} ${BOX.height}`}>
          <Path
            d={rings.map((ring) => `M${PLOT.left} ${yAt(ring)}H${PLOT.right}`).join("")}
            stroke={colors.faint}
            strokeWidth={2}
          />
          <Path
            d={[PLOT.left, ...series.map(({ to }) => to)]
              .map((x) => `M${x} 0V${BOX.height}`)
              .join("")}
            stroke={colors.muted}
            strokeOpacity={0.6}
          />
          <Path d={`M${PLOT.left} ${level}H${PLOT.right}`} stroke={colors.phosphor} />
          {marks(shots, colors.phosphor)}
          {marked.length > 0 && marks(marked, colors.caution)}
          <G fill={colors.phosphor} fontFamily={fonts.latin} fontSize={textSizes.small}>
            {rings.map((ring) => (
              <Text key={ring} x={PLOT.left - 4} y={yAt(ring) + 5} textAnchor="end">
                {format.score(ring, false)}
              </Text>
            ))}
            {series.map(
              ({ from, to, total }) =>
                to - from > (total.length * textSizes.small) / 2.5 && (
                  <Text key={from} x={(from + to) / 2} y={BOX.height - 4} textAnchor="middle">
                    {total}
                  </Text>
                ),
            )}
          </G>
        </Svg>
      </View>
      <AppText size="small" tone="muted" className="text-center">
        {t(onPaper ? "read.chart.sorted" : "read.chart.legend", { average })}
      </AppText>
    </View>
  );
};
