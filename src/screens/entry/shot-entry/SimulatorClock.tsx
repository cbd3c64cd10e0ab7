import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components";
import { countdown } from "../../../rules/simulator/countdown";
import type { Moment } from "../../../rules/simulator/run";

const LINE = {
  size: "small",
  tone: "caution",
  numberOfLines: 1,
  maxFontSizeMultiplier: 1,
} as const;

/** The simulator's step and its time left, for the gap between Last and Total. */
export const SimulatorClock = ({ moment }: { moment: Moment }): ReactElement => {
  const { t } = useTranslation();
  const { state, step, secondsLeft } = moment;
  return (
    <View accessible role="timer" className="max-w-[70px] items-center justify-center">
      <AppText upper {...LINE}>
        {state === "paused"
          ? t("simulator.states.paused")
          : t(`simulator.shortSteps.${step.kind}`, { number: step.number })}
      </AppText>
      <AppText {...LINE}>{countdown(secondsLeft)}</AppText>
    </View>
  );
};
