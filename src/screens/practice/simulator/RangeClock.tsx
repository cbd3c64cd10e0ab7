import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Button, ConfirmButton, MainButton, Notice, Screen } from "../../../components";
import { useLocalChange, useSimulator } from "../../../hooks";
import { countdown } from "../../../rules/simulator/countdown";
import type { Moment } from "../../../rules/simulator/run";
import { ProgrammeSession } from "./ProgrammeSession";

type Props = { moment: Moment };

/** A programme under way: its step, the time left and the latest call. */
export const RangeClock = ({ moment }: Props): ReactElement => {
  const { t } = useTranslation();
  const simulator = useSimulator();
  const change = useLocalChange();
  const { state, step, secondsLeft, call, lastStep } = moment;
  const stop = (): void => void change(simulator.stop);

  const foot =
    state === "finished" ? (
      <Button label={t("common.close")} onPress={stop} className="flex-1" />
    ) : (
      <>
        <ConfirmButton
          label={t("simulator.end")}
          question={t("simulator.endQuestion")}
          onPress={stop}
          className={lastStep ? "flex-1" : "min-w-[32%]"}
        />
        {!lastStep && (
          <MainButton
            label={t(state === "running" ? "simulator.pause" : "simulator.resume")}
            onPress={() => change(state === "running" ? simulator.pause : simulator.resume)}
          />
        )}
      </>
    );

  return (
    <Screen title={t("log.simulator")} foot={foot}>
      {state !== "finished" && (
        <View accessible role="timer" className="items-center border-2 border-phosphor p-3">
          <AppText upper size="large" className="text-center">
            {t(`simulator.steps.${step.kind}`, { number: step.number })}
          </AppText>
          <AppText size="figure">{countdown(secondsLeft)}</AppText>
        </View>
      )}
      <View className="min-h-36 justify-center">
        <AppText upper size="key" className="text-center">
          {t(`simulator.calls.${call}`)}
        </AppText>
      </View>
      <ProgrammeSession moment={moment} />
      {state !== "running" && <Notice tone="caution" message={t(`simulator.states.${state}`)} />}
    </Screen>
  );
};
