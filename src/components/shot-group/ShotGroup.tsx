import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { groupOf } from "../../rules/group/groupOf";
import { PELLET_RADIUS, type Scoring } from "../../rules/shots/scoring";
import { colors } from "../../theme";
import type { Position, Shot } from "../../validation/records/session";
import { TargetFace } from "../target-face/TargetFace";

type Props = Scoring & {
  size: number;
  span: number;
  /** Drawn as bright dots. */
  shots: readonly Shot[];
  /** Drawn as small, dim dots. */
  dimmed?: readonly Shot[];
  /** Drawn as true-size pellets. */
  marked?: readonly Shot[];
  /** The cross marks the centre of these, or else of `shots`. */
  centredOn?: readonly Shot[];
  /** What a screen reader says of the picture. */
  summary: string;
};

type StrokeProps = { d: string; colour: string; width: number; round?: boolean };

const DOT = 9;
const DIM_DOT = 5;
/** The dark rim that sets a mark apart from the rings and from the marks beneath it. */
const RIM = 4;
const EDGE_MARK = 8;

// All marks of a kind are one path, so that the sixtieth shot draws as fast as the first.
const Stroke = memo(({ d, colour, width, round }: StrokeProps): ReactElement | null =>
  d ? (
    <Path
      d={d}
      stroke={colour}
      strokeWidth={width}
      strokeLinecap={round ? "round" : "square"}
      fill="none"
    />
  ) : null,
);

/** Shots on the face, with a cross at the group's centre. Those out of view are squares at the edge. */
export const ShotGroup = ({
  discipline,
  decimal,
  size,
  span,
  shots,
  dimmed = [],
  marked = [],
  centredOn = shots,
  summary,
}: Props): ReactElement => {
  const scale = size / 2 / span;
  const outOf = ({ x, y }: Position): number => Math.max(Math.abs(x), Math.abs(y));
  const positions = (some: readonly Shot[], inView: boolean): Position[] =>
    some.flatMap(({ position }) =>
      position && outOf(position) <= span === inView ? [position] : [],
    );
  const moveTo = ({ x, y }: Position, by = scale): string =>
    `M${Math.round(x * by * 10) / 10} ${Math.round(-y * by * 10) / 10}`;
  const dots = (some: readonly Shot[]): string =>
    positions(some, true)
      .map((position) => `${moveTo(position)}h.01`)
      .join("");
  const edgeMarks = (some: readonly Shot[]): string =>
    positions(some, false)
      .map((position) => `${moveTo(position, (size - EDGE_MARK) / 2 / outOf(position))}h.01`)
      .join("");
  const bright = dots(shots);
  const centre = groupOf({ discipline, decimal }, centredOn)?.centre;
  const cross = centre ? `${moveTo(centre)}m-8 0h16m-8 -8v16` : "";

  return (
    <View accessible role="img" aria-label={summary} style={{ width: size, height: size }}>
      <TargetFace discipline={discipline} size={size} span={span} />
      <Svg
        width={size}
        height={size}
        viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
        style={StyleSheet.absoluteFill}
      >
        <Stroke round d={dots(dimmed)} colour={colors.muted} width={DIM_DOT} />
        <Stroke d={edgeMarks(dimmed)} colour={colors.muted} width={DIM_DOT} />
        <Stroke round d={bright} colour={colors.ground} width={DOT + RIM} />
        <Stroke round d={bright} colour={colors.phosphor} width={DOT} />
        <Stroke d={edgeMarks(shots)} colour={colors.phosphor} width={EDGE_MARK} />
        {positions(marked, true).map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x * scale}
            cy={-y * scale}
            r={PELLET_RADIUS * scale}
            fill="none"
            stroke={colors.caution}
            strokeWidth={1.5}
            strokeOpacity={0.7}
          />
        ))}
        <Stroke round d={dots(marked)} colour={colors.caution} width={DOT} />
        <Stroke d={edgeMarks(marked)} colour={colors.caution} width={EDGE_MARK} />
        <Stroke d={cross} colour={colors.alarm} width={2} />
      </Svg>
    </View>
  );
};
