import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { groupOf } from "../../rules/group";
import { PELLET_RADIUS } from "../../rules/scoring";
import { colors } from "../../theme";
import type { Discipline } from "../../validation/basics";
import type { Position, Shot } from "../../validation/session";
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

const DOT = 2.5;
const EDGE_MARK = 8;

const Group = ({ discipline, size, span, shots, marked = [], summary }: Props): ReactElement => {
  const scale = size / 2 / span;
  const centre = groupOf(shots)?.centre;
  const mark = (id: number, { x, y }: Position, pellet: boolean): ReactElement => {
    const out = Math.max(Math.abs(x), Math.abs(y));
    if (out > span) {
      const toEdge = (size - EDGE_MARK) / 2 / out;
      return (
        <Rect
          key={id}
          x={x * toEdge - EDGE_MARK / 2}
          y={-y * toEdge - EDGE_MARK / 2}
          width={EDGE_MARK}
          height={EDGE_MARK}
          fill={pellet ? colors.caution : "none"}
          stroke={colors.caution}
        />
      );
    }
    return pellet ? (
      <G key={id} fill={colors.caution}>
        <Circle
          cx={x * scale}
          cy={-y * scale}
          r={PELLET_RADIUS * scale}
          fillOpacity={0.2}
          stroke={colors.caution}
          strokeWidth={2}
        />
        <Circle cx={x * scale} cy={-y * scale} r={DOT} />
      </G>
    ) : (
      <Circle key={id} cx={x * scale} cy={-y * scale} r={DOT} fill={colors.phosphor} />
    );
  };
  return (
    <View accessible role="img" aria-label={summary} style={{ width: size, height: size }}>
      <TargetFace discipline={discipline} size={size} span={span} />
      <View className="absolute inset-0">
        <Svg width={size} height={size}>
          <G transform={`translate(${size / 2} ${size / 2})`}>
            {shots.map(({ id, position }) => position && mark(id, position, false))}
            {marked.map(({ id, position }) => position && mark(-1 - id, position, true))}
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
