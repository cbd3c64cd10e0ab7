import type { ReactElement } from "react";
import { View } from "react-native";
import { SERIES_LENGTH, seriesOf, totalOf } from "../../rules/shots/scoring";
import type { Session } from "../../validation/records/session";
import { Button } from "../button/Button";
import { useReader } from "./useReader";

/** What the face shows apart: a series, and perhaps one shot of it. Both count from 0. */
export type Picked = { series: number; shot?: number } | null;

type Props = { session: Session; picked: Picked; onPick(picked: Picked): void };

/** The series' totals, and the shots of the one picked. Picking either again lets it go. */
export const ShotPicker = ({
  session: { shots, decimal },
  picked,
  onPick,
}: Props): ReactElement => {
  const { t, format } = useReader();
  const series = seriesOf(shots);
  const open = series.length === 1 ? 0 : picked?.series;
  return (
    <View className="gap-1">
      {series.length > 1 && (
        <View className="flex-row gap-1">
          {series.map((some, index) => {
            const total = format.score(totalOf(some), decimal);
            return (
              <Button
                key={index}
                label={`${t("read.series.name", { number: index + 1 })}: ${total}`}
                caption={total}
                size="small"
                on={index === open}
                onPress={() => onPick(index === open ? null : { series: index })}
                className="flex-1 !px-0"
              />
            );
          })}
        </View>
      )}
      {open !== undefined && (
        <View className="flex-row flex-wrap gap-1">
          {series[open]?.map((shot, place) => {
            const index = open * SERIES_LENGTH + place;
            const score = format.shot(shot, decimal);
            const on = index === picked?.shot;
            return (
              <Button
                key={shot.id}
                label={`${t("read.keyShots.shot", { shot: index + 1 })}: ${score}`}
                caption={score}
                size="small"
                on={on}
                disabled={!shot.position}
                onPress={() => onPick({ series: open, shot: on ? undefined : index })}
                className="w-[18.7%] !px-0"
              />
            );
          })}
        </View>
      )}
    </View>
  );
};
