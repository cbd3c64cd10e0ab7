import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { bearingOfHour } from "../../../rules/shots/bearing";

type Props = { hour: number; size: number; colour: string };

/** Points to an hour of the clock. */
export const Arrow = ({ hour, size, colour }: Props): ReactElement => (
  <Svg aria-hidden width={size} height={size} viewBox="-12 -12 24 24">
    <Path
      d="M0 10V-9M-7 -2L0 -9L7 -2"
      transform={`rotate(${bearingOfHour(hour)})`}
      stroke={colour}
      strokeWidth={3}
      fill="none"
    />
  </Svg>
);
