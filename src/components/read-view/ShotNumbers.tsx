import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { G, Rect, Text } from "react-native-svg";
import { PELLET_RADIUS } from "../../rules/shots/scoring";
import { colors, fonts, textSizes } from "../../theme";
import type { Position } from "../../validation/records/session";

type Props = {
  size: number;
  span: number;
  shots: readonly { number: number; position: Position }[];
};

const TAG = { width: 22, height: 18 };
/** A large pellet's tag stays near its dot. */
const FURTHEST = 20;
/** Away from the centre first, then to either side, in quarter turns. */
const TURNS = [0, 1, -1, 2];

const isApart = (a: Position, b: Position, tags: number): boolean =>
  Math.abs(a.x - b.x) >= TAG.width * tags || Math.abs(a.y - b.y) >= TAG.height * tags;

/** Lies over a `ShotGroup` of the same size and span, and tags shots with their numbers. */
export const ShotNumbers = ({ size, span, shots }: Props): ReactElement => {
  const scale = size / 2 / span;
  const reach = Math.min(PELLET_RADIUS * scale + TAG.width / 2 + 2, FURTHEST);
  const within = (value: number, extent: number): number =>
    Math.max((extent - size) / 2, Math.min((size - extent) / 2, value));
  const dots = shots.map(({ position: { x, y } }) => {
    const shrink = scale * Math.min(1, span / Math.max(Math.abs(x), Math.abs(y)));
    return { x: x * shrink, y: -y * shrink };
  });
  const tags: Position[] = [];
  for (const dot of dots) {
    const places = TURNS.map((turn) => {
      const angle = Math.atan2(dot.y, dot.x) + (turn * Math.PI) / 2;
      return {
        x: within(dot.x + reach * Math.cos(angle), TAG.width),
        y: within(dot.y + reach * Math.sin(angle), TAG.height),
      };
    });
    // A tag beside another shot would be taken for that one's.
    const taken = [...tags, ...dots.filter((other) => other !== dot)];
    const isFree = (place: Position): boolean =>
      isApart(place, dot, 0.55) && taken.every((other) => isApart(place, other, 1.2));
    tags.push(places.find(isFree) ?? places[0] ?? dot);
  }
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
      style={StyleSheet.absoluteFill}
    >
      {tags.map(({ x, y }, index) => (
        <G key={index} transform={`translate(${x} ${y})`}>
          <Rect x={-TAG.width / 2} y={-TAG.height / 2} {...TAG} fill={colors.caution} />
          <Text
            y={6}
            textAnchor="middle"
            fill={colors.ground}
            fontFamily={fonts.latin}
            fontSize={textSizes.body}
          >
            {shots[index]?.number}
          </Text>
        </G>
      ))}
    </Svg>
  );
};
