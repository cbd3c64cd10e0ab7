import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { groupOf } from "../../rules/shots/group";
import { PELLET_RADIUS } from "../../rules/shots/scoring";
import { colors } from "../../theme";
import type { Discipline } from "../../validation/basics";
import type { Position, Shot } from "../../validation/records/session";
import { TargetFace } from "../target-face/TargetFace";

type Props = {
  discipline: Discipline;
  size: number;
  span: number;
  shots: readonly Shot[];
  /** Drawn as true-size pellets; the other shots are dots. */
  marked?: readonly Shot[];
  /** What a screen reader says of the picture. */
  summary: string;
};

const DOT = 5;
const EDGE_MARK = 8;

const Group = ({ discipline, size, span, shots, marked = [], summary }: Props): ReactElement => {
  const scale = size / 2 / span;
  const centre = groupOf(shots)?.centre;
  const inView = ({ x, y }: Position): boolean => Math.max(Math.abs(x), Math.abs(y)) <= span;
  const dot = ({ x, y }: Position): string =>
    `M${(x * scale).toFixed(1)} ${(-y * scale).toFixed(1)}h.01`;
  const edgeMark = ({ x, y }: Position): string => {
    const toEdge = (size - EDGE_MARK) / 2 / Math.max(Math.abs(x), Math.abs(y));
    return `M${x * toEdge - EDGE_MARK / 2} ${-y * toEdge - EDGE_MARK / 2}h${EDGE_MARK}v${EDGE_MARK}h${-EDGE_MARK}z`;
  };
  // All marks of a kind are one path, so that the sixtieth shot draws as fast as the first.
  const marks = (some: readonly Shot[], pellets: boolean): ReactElement => {
    const positions = some.flatMap(({ position }) => position ?? []);
    const seen = positions.filter(inView);
    const colour = pellets ? colors.caution : colors.phosphor;
    return (
      <>
        {pellets &&
          seen.map(({ x, y }, index) => (
            <Circle
              key={index}
              cx={x * scale}
              cy={-y * scale}
              r={PELLET_RADIUS * scale}
              fill={colour}
              fillOpacity={0.2}
              stroke={colour}
              strokeWidth={2}
            />
          ))}
        <Path d={seen.map(dot).join("")} stroke={colour} strokeWidth={DOT} strokeLinecap="round" />
        {seen.length < positions.length && (
          <Path
            d={positions
              .filter((position) => !inView(position))
              .map(edgeMark)
              .join("")}
            stroke={colors.caution}
            fill={pellets ? colour : "none"}
          />
        )}
      </>
    );
  };
  return (
    <View accessible role="img" aria-label={summary} style={{ width: size, height: size }}>
      <TargetFace discipline={discipline} size={size} span={span} />
      <View className="absolute inset-0">
        <Svg width={size} height={size}>
          <G transform={`translate(${size / 2} ${size / 2})`}>
            {marks(shots, false)}
            {marks(marked, true)}
            {centre && (
              <Path
                d={`M${centre.x * scale - 6} ${-centre.y * scale}h12m-6 -6v12`}
                stroke={colors.alarm}
                strokeWidth={2}
              />
            )}
          </G>
        </Svg>
      </View>
    </View>
  );
};

/** Shots on the face, with a cross at the group's centre. Those out of view sit at the edge. */
export const ShotGroup = memo(Group);
