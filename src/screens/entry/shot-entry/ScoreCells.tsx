import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { AppText, type Tone } from "../../../components";

type Props = { scores: string[]; count: number; points: number; tone?: Tone };

const Cells = ({ scores, count, points, tone }: Props): ReactElement => (
  <View className="flex-row">
    {Array.from({ length: count }, (_, index) => (
      <AppText
        key={index}
        points={points}
        tone={index < scores.length ? tone : "muted"}
        className="flex-1 text-center"
      >
        {scores[index] ?? "-"}
      </AppText>
    ))}
  </View>
);

const unchanged = ({ scores: a, ...before }: Props, { scores: b, ...after }: Props): boolean =>
  [...a, ...Object.values(before)].join() === [...b, ...Object.values(after)].join();

/** A row of `count` equal cells, with a dash in those that have no score yet. */
export const ScoreCells = memo(Cells, unchanged);
