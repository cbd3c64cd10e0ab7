import type { ReactElement } from "react";
import { View } from "react-native";
import { SERIES_LENGTH, seriesOf, totalOf } from "../../rules/shots/scoring";
import type { Session } from "../../validation/records/session";
import { AppText } from "../app-text/AppText";
import { TapArea } from "../tap-area/TapArea";
import { useReader } from "./useReader";

/** What the face shows apart: a series, and perhaps one shot of it. Both count from 0. */
export type Picked = { series: number; shot?: number } | null;

type Props = { session: Session; picked: Picked; onPick(picked: Picked): void };

type CellProps = {
  label: string;
  /** The numbers of the shots that `figure` is the score of. */
  numbers: string;
  figure: string;
  on: boolean;
  disabled?: boolean;
  className: string;
  onPress(): void;
};

const Cell = ({
  label,
  numbers,
  figure,
  on,
  disabled,
  className,
  onPress,
}: CellProps): ReactElement => (
  <TapArea
    role="switch"
    aria-label={`${label}: ${figure}`}
    aria-checked={on}
    disabled={disabled}
    onPress={onPress}
    className={`min-h-12 select-none items-center justify-center border-2 ${on ? "bg-phosphor" : "active:bg-faint"} ${className}`}
  >
    <AppText size="small" tone={on ? "inverse" : "muted"} maxFontSizeMultiplier={1.2}>
      {numbers}
    </AppText>
    <AppText tone={on ? "inverse" : disabled ? "muted" : "normal"} maxFontSizeMultiplier={1.1}>
      {figure}
    </AppText>
  </TapArea>
);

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
          {series.map((some, index) => (
            <Cell
              key={index}
              label={t("read.series.name", { number: index + 1 })}
              numbers={`${index * SERIES_LENGTH + 1}-${index * SERIES_LENGTH + some.length}`}
              figure={format.score(totalOf(some), decimal)}
              on={index === open}
              onPress={() => onPick(index === open ? null : { series: index })}
              className="flex-1 border-phosphor"
            />
          ))}
        </View>
      )}
      {open !== undefined && (
        <View className="flex-row flex-wrap">
          {series[open]?.map((shot, place) => {
            const index = open * SERIES_LENGTH + place;
            const on = index === picked?.shot;
            return (
              <Cell
                key={shot.id}
                label={t("read.keyShots.shot", { shot: index + 1 })}
                numbers={String(index + 1)}
                figure={format.shot(shot, decimal)}
                on={on}
                disabled={!shot.position}
                onPress={() => onPick({ series: open, shot: on ? undefined : index })}
                className="w-[19.99%] border-faint"
              />
            );
          })}
        </View>
      )}
    </View>
  );
};
