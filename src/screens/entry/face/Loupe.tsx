import { type ReactElement, type Ref, useImperativeHandle, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { AppText, TargetFace } from "../../../components";
import { useFormat } from "../../../i18n/format";
import { clockOf } from "../../../rules/shots/group";
import { PELLET_RADIUS, scoreAt, type Scoring, TARGETS } from "../../../rules/shots/scoring";
import { colors } from "../../../theme";
import type { Position } from "../../../validation/records/session";

export type LoupeHandle = { show(position: Position | undefined): void };

type Props = Scoring & { ref: Ref<LoupeHandle> };

const SIZE = 160;
const TENTHS_TO_THE_EDGE = 11;

/**
 * The aim, magnified, with its score. It covers the scoreboard, where no finger hides it, and holds
 * its own state so that nothing else is drawn again while it moves.
 */
export const Loupe = ({ ref, ...scoring }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const format = useFormat();
  const [position, show] = useState<Position>();
  useImperativeHandle(ref, () => ({ show }), []);
  if (!position) return null;

  const span = TARGETS[scoring.discipline].step * TENTHS_TO_THE_EDGE;
  const middle = SIZE / 2;
  return (
    <View
      aria-hidden
      testID="loupe"
      className="pointer-events-none absolute inset-x-0 bottom-full h-[180px] flex-row items-center gap-2 border-2 border-caution bg-ground p-2"
    >
      <View className="overflow-hidden">
        <TargetFace discipline={scoring.discipline} size={SIZE} span={span} centre={position} />
        <View className="absolute inset-0">
          <Svg width={SIZE} height={SIZE}>
            <Circle
              cx={middle}
              cy={middle}
              r={(PELLET_RADIUS * middle) / span}
              stroke={colors.caution}
              strokeWidth={2}
              fill={colors.caution}
              fillOpacity={0.15}
            />
            <Path d={`M0 ${middle}H${SIZE}M${middle} 0V${SIZE}`} stroke={colors.caution} />
          </Svg>
        </View>
      </View>
      <View className="flex-1 items-center">
        <AppText size="figure" tone="caution" maxFontSizeMultiplier={1}>
          {format.shot(scoreAt(scoring, position), scoring.decimal)}
        </AppText>
        <AppText size="large" tone="caution" maxFontSizeMultiplier={1.2} className="text-center">
          {t("plot.clock", { clock: clockOf(position) })}
        </AppText>
      </View>
    </View>
  );
};
