import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line, Polygon, Text } from "react-native-svg";
import { AppText } from "../../../components";
import { colors, fonts, textSizes } from "../../../theme";

type Props = {
  label: string;
  /** Five, clockwise from the top. One without a value has no point. */
  axes: readonly { name: string; value: number | undefined }[];
};

const SIZE = 160;
const RADIUS = 76;
const RINGS = [25, 50, 75, 100];

export const Radar = ({ label, axes }: Props): ReactElement => {
  const at = (axis: number, value: number): { x: number; y: number } => {
    const angle = (2 * Math.PI * axis) / axes.length;
    const reach = (RADIUS * value) / 100;
    return { x: SIZE / 2 + reach * Math.sin(angle), y: SIZE / 2 - reach * Math.cos(angle) };
  };
  const points = axes.map(({ value }, axis) => (value === undefined ? undefined : at(axis, value)));
  const name = (axis: number, className: string): ReactElement => (
    <AppText
      size="tab"
      maxFontSizeMultiplier={1.1}
      tone={axes[axis]?.value === undefined ? "muted" : "normal"}
      className={className}
    >
      {axes[axis]?.name}
    </AppText>
  );
  return (
    <View accessible role="img" aria-label={label}>
      {name(0, "text-center")}
      <View className="flex-row">
        {name(4, "flex-1 pt-11 text-right")}
        <Svg width={SIZE} height={SIZE - 14}>
          {RINGS.map((ring) => (
            <Polygon
              key={ring}
              points={axes.flatMap((_, axis) => Object.values(at(axis, ring))).join()}
              fill="none"
              stroke={ring === 100 ? colors.muted : colors.faint}
            />
          ))}
          {axes.map((_, axis) => (
            <Line
              key={axis}
              x1={SIZE / 2}
              y1={SIZE / 2}
              x2={at(axis, 100).x}
              y2={at(axis, 100).y}
              stroke={colors.faint}
            />
          ))}
          {[0, 50].map((ring) => (
            <Text
              key={ring}
              x={SIZE / 2 + 3}
              y={at(0, ring).y + 10}
              fill={colors.muted}
              fontFamily={fonts.latin}
              fontSize={textSizes.tiny}
            >
              {ring}
            </Text>
          ))}
          {points.map((point, axis) => {
            const next = points[(axis + 1) % points.length];
            return (
              point && (
                <G key={axis}>
                  {next && (
                    <Line
                      x1={point.x}
                      y1={point.y}
                      x2={next.x}
                      y2={next.y}
                      stroke={colors.phosphor}
                      strokeWidth={2}
                    />
                  )}
                  <Circle cx={point.x} cy={point.y} r={3} fill={colors.phosphor} />
                </G>
              )
            );
          })}
        </Svg>
        {name(1, "flex-1 pt-11")}
      </View>
      <View className="flex-row gap-14">
        {name(3, "flex-1 text-right")}
        {name(2, "flex-1")}
      </View>
    </View>
  );
};
