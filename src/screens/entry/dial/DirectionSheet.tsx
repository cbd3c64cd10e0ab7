import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Button, Sheet, TapArea } from "../../../components";
import { bearingOfHour } from "../../../rules/shots/bearing";

type Props = {
  /** Names the shot, as "Shot 3: 10.4" does. */
  shot: string;
  onChoose(bearing: number | null): void;
  onClose(): void;
};

const HOURS = Array.from({ length: 12 }, (_, index) => index + 1);
const RADIUS = 120;
const BUTTON = 48;
const SIDE = 2 * RADIUS + BUTTON;

/** The twelve hours, as on a clock. It gives a shot its direction without a slide, or none. */
export const DirectionSheet = ({ shot, onChoose, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const choose = (hour: number | null): void => {
    onClose();
    onChoose(hour === null ? null : bearingOfHour(hour));
  };
  return (
    <Sheet title={t("keypad.direction")} onClose={onClose}>
      <View
        className="items-center justify-center self-center"
        style={{ width: SIDE, height: SIDE }}
      >
        <AppText size="large" maxFontSizeMultiplier={1.2} className="w-36 text-center">
          {shot}
        </AppText>
        {HOURS.map((hour) => (
          <TapArea
            key={hour}
            role="button"
            aria-label={t("plot.clock", { clock: hour })}
            onPress={() => choose(hour)}
            className="group absolute h-12 w-12 select-none items-center justify-center active:bg-phosphor"
            style={{
              left: RADIUS * (1 + Math.sin((hour * Math.PI) / 6)),
              top: RADIUS * (1 - Math.cos((hour * Math.PI) / 6)),
            }}
          >
            <AppText points={40} tone="pressable">
              {hour}
            </AppText>
          </TapArea>
        ))}
      </View>
      <Button label={t("common.none")} onPress={() => choose(null)} />
    </Sheet>
  );
};
