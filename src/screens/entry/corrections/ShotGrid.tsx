import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Section, TapArea } from "../../../components";
import { useFormat } from "../../../i18n/format";
import { clockOf } from "../../../rules/shots/group";
import { colors } from "../../../theme";
import type { ShotList } from "../../../validation/records/runningSession";
import type { Shot } from "../../../validation/records/session";
import { Arrow } from "../keypad/Arrow";

type Props = {
  title: string;
  shots: Shot[];
  decimal: boolean;
  /** The place of the first of these shots in its list. */
  offset: number;
  list: ShotList;
  selectedId: number | undefined;
  selectedRef: Ref<View>;
  onSelect(id: number): void;
};

export const ShotGrid = ({
  title,
  shots,
  decimal,
  offset,
  list,
  selectedId,
  selectedRef,
  onSelect,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const numbered = shots.map((shot, index) => ({ shot, number: offset + index + 1 }));
  return (
    <Section title={title}>
      <View className="flex-row flex-wrap">
        {numbered.map(({ shot, number }) => {
          const selected = shot.id === selectedId;
          const score = format.shot(shot, decimal);
          const quiet = selected ? "inverse" : "muted";
          return (
            <View
              key={shot.id}
              ref={selected ? selectedRef : undefined}
              collapsable={false}
              className="w-1/5"
            >
              <TapArea
                role="button"
                aria-label={t(`corrections.name.${list}`, { number, score })}
                aria-expanded={selected}
                onPress={() => onSelect(shot.id)}
                className={`group min-h-12 items-center border-2 active:bg-phosphor ${selected ? "border-phosphor bg-phosphor" : "border-faint"} ${shot.sightsMoved ? "border-r-caution" : ""}`}
              >
                <View className="flex-row items-center gap-1">
                  <AppText size="small" tone={quiet} maxFontSizeMultiplier={1.2}>
                    {number}
                  </AppText>
                  {shot.position && (
                    <Arrow
                      hour={clockOf(shot.position)}
                      size={16}
                      colour={selected ? colors.ground : colors.phosphor}
                    />
                  )}
                </View>
                <AppText
                  size="large"
                  tone={selected ? "inverse" : "pressable"}
                  maxFontSizeMultiplier={1.2}
                  className="-mt-1.5"
                >
                  {score}
                </AppText>
              </TapArea>
            </View>
          );
        })}
      </View>
      {numbered
        .filter(({ shot }) => shot.sightsMoved)
        .map(({ shot, number }) => (
          <AppText key={shot.id} size="small" tone="caution">
            {t(`corrections.sightsAfter.${list}`, { number })}
          </AppText>
        ))}
    </Section>
  );
};
