import type { ReactElement } from "react";
import { View } from "react-native";
import type { Tone } from "../../../components";
import { Caption } from "./Caption";

type Props = { from?: number; count: number; points: number; tone?: Tone };

/** A row of equal cells, for `count` of the captions around it. */
export const ScoreCells = ({ from = 0, count, points, tone }: Props): ReactElement => (
  <View className="flex-row" style={{ height: points }}>
    {Array.from({ length: count }, (_, cell) => (
      <Caption
        key={cell}
        index={from + cell}
        points={points}
        tone={tone}
        className="flex-1 text-center"
      />
    ))}
  </View>
);
