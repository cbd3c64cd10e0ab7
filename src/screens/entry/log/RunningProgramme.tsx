import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components";
import { useMoment } from "../../../hooks";
import { countdown } from "../../../rules/simulator/countdown";

/** The way back to the simulator, while it has a programme open. */
export const RunningProgramme = (): ReactElement | null => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const moment = useMoment();
  if (!moment) return null;
  const { state, step, secondsLeft } = moment;
  return (
    <Card
      title={t("log.simulator")}
      figure={secondsLeft > 0 ? countdown(secondsLeft) : undefined}
      detail={
        state === "running"
          ? t(`simulator.steps.${step.kind}`, { number: step.number })
          : t(`simulator.states.${state}`)
      }
      onPress={() => navigate("Simulator")}
    />
  );
};
