import { memo, type ReactElement } from "react";
import Svg, { Circle, G, Text } from "react-native-svg";
import { PELLET_RADIUS, reachOf, TARGETS } from "../../rules/shots/scoring";
import { colors, fonts, textSizes } from "../../theme";
import type { Discipline } from "../../validation/basics";
import type { Position } from "../../validation/records/session";

type Props = {
  discipline: Discipline;
  /** The side of the square, in points. */
  size: number;
  /** From the centre to the square's edge, in hundredths of a millimetre. */
  span: number;
  /** The point of the face that lies in the middle of the square. */
  centre?: Position;
};

const RINGS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const SIDES = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
] as const;

/** A ring's line is touched by the edge of a pellet that just scores it. */
const ringRadius = (discipline: Discipline, ring: number): number =>
  reachOf(discipline, ring * 10) - PELLET_RADIUS;

const PrintedOnce = memo(
  ({ discipline, scale }: { discipline: Discipline; scale: number }): ReactElement => {
    const { blackRadius, innerTenReach, step } = TARGETS[discipline];
    const ringWidth = 10 * step * scale;
    const numberSize = Math.min(textSizes.small, ringWidth * 1.2);
    return (
      <>
        <Circle r={blackRadius * scale} fill={colors.faint} />
        <G stroke={colors.phosphor} strokeWidth={1} strokeOpacity={0.45} fill="none">
          {RINGS.map((ring) => (
            <Circle key={ring} r={ringRadius(discipline, ring) * scale} />
          ))}
          {discipline === "pistol" ? (
            <Circle r={(innerTenReach - PELLET_RADIUS) * scale} />
          ) : (
            // The ten is a dot, drawn dim so that it is not taken for a hit.
            <Circle
              r={ringRadius(discipline, 10) * scale}
              fill={colors.phosphor}
              fillOpacity={0.2}
            />
          )}
        </G>
        <G fill={colors.phosphor} fillOpacity={0.6}>
          {RINGS.slice(0, 9).flatMap((ring) => {
            const middle = ringRadius(discipline, ring) * scale - ringWidth / 2;
            // The 9 is numbered only where a close view leaves room for it.
            if (ring === 9 && ringWidth < 2 * numberSize) return [];
            return SIDES.map(([x, y]) => (
              <Text
                key={`${ring} ${x} ${y}`}
                x={x * middle}
                y={y * middle + numberSize * 0.28}
                textAnchor="middle"
                fontFamily={fonts.latin}
                fontSize={numberSize}
              >
                {ring}
              </Text>
            ));
          })}
        </G>
      </>
    );
  },
);

/** The ISSF face, to scale. Shots are a layer of their own, so that it is drawn once. */
export const TargetFace = memo(
  ({ discipline, size, span, centre = { x: 0, y: 0 } }: Props): ReactElement => {
    const scale = size / 2 / span;
    return (
      <Svg width={size} height={size} style={{ backgroundColor: colors.ground }}>
        <G transform={`translate(${size / 2 - centre.x * scale} ${size / 2 + centre.y * scale})`}>
          <PrintedOnce discipline={discipline} scale={scale} />
        </G>
      </Svg>
    );
  },
);
