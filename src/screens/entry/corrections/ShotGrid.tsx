import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Section, TapArea } from "../../../components";
import { useFormat } from "../../../i18n/format";
import type { Shot } from "../../../validation/records/session";

type Props = {
  title: string;
  shots: Shot[];
  decimal: boolean;
  /** The place of the first of these shots in its list. */
  offset: number;
  list: "shots" | "sighters";
  selectedId: number | undefined;
  onSelect(id: number): void;
};

export const ShotGrid = ({
  title,
  shots,
  decimal,
  offset,
  list,
  selectedId,
  onSelect,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={title}>
      <View className="flex-row flex-wrap">
        {shots.map((shot, index) => {
          const selected = shot.id === selectedId;
          const number = offset + index + 1;
          const score = format.shot(shot, decimal);
          return (
            <TapArea
              key={shot.id}
              role="button"
              aria-label={t(`corrections.name.${list}`, { number, score })}
              aria-expanded={selected}
              onPress={() => onSelect(shot.id)}
              className={`group min-h-12 w-1/5 items-center border-2 active:bg-phosphor ${selected ? "border-phosphor bg-phosphor" : "border-faint"}`}
            >
              <AppText
                size="small"
                tone={selected ? "inverse" : "muted"}
                maxFontSizeMultiplier={1.2}
              >
                {number}
              </AppText>
              <AppText
                size="large"
                tone={selected ? "inverse" : "pressable"}
                maxFontSizeMultiplier={1.2}
                className="-mt-1.5"
              >
                {score}
              </AppText>
            </TapArea>
          );
        })}
      </View>
    </Section>
  );
};
