import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useFormat } from "../../i18n/format";
import type { Point } from "../../rules/stats/points";
import { colors, fonts, textSizes } from "../../theme";
import { AppText } from "../app-text/AppText";
import { useBigLibraries } from "../big-libraries/useBigLibraries";

type Props = {
  /** What the vertical axis measures. */
  title: string;
  /** What the horizontal axis counts. */
  across: string;
  points: Point[];
};

const HEIGHT = 200;

/** The least room above and below the line. It keeps every tick at a whole number of tenths. */
const MARGIN = 0.2;

const THEME = {
  background: "transparent",
  plotBackground: "transparent",
  grid: colors.faint,
  axis: colors.phosphor,
  text: colors.phosphor,
  mutedText: colors.phosphor,
  series: [colors.phosphor],
  typography: { fontFamily: fonts.latin, axisLabelSize: textSizes.small },
};

export const LineGraph = ({ title, across, points }: Props): ReactElement => {
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const LineChart = useBigLibraries()?.LineChart;
  const heights = points.map(({ y }) => y);
  return (
    <View>
      <AppText role="heading" aria-level={2} upper>
        {title}
      </AppText>
      <View
        testID="graph"
        style={{ height: HEIGHT }}
        // A hidden tab is laid out with no width.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        {LineChart && width > 0 && (
          <LineChart
            accessibilityLabel={title}
            data={points}
            xKey="x"
            series={[{ yKey: "y", strokeWidth: 2 }]}
            width={width}
            height={HEIGHT}
            theme={THEME}
            legend={false}
            showHorizontalGridLines
            dots={{ radius: points.length > 20 ? 1 : 3, fill: colors.phosphor }}
            yDomain={{
              min: Math.max(0, Math.min(...heights) - MARGIN),
              max: Math.max(2 * MARGIN, Math.max(...heights) + MARGIN),
              nice: true,
            }}
            formatYLabel={(value) => format.number(value, 1)}
          />
        )}
      </View>
      <AppText size="small" className="text-center">
        {across}
      </AppText>
    </View>
  );
};
