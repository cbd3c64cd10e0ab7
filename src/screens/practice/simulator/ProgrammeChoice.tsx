import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Choice, Fact, MainButton, Screen } from "../../../components";
import { useLocalChange, useOptions, useProfile, useSimulator } from "../../../hooks";
import { stepsOf } from "../../../rules/simulator/programmes";
import { secondsOf } from "../../../rules/simulator/run";
import { type Programme, PROGRAMMES } from "../../../validation/records/simulatorRun";

export const ProgrammeChoice = (): ReactElement => {
  const { t } = useTranslation();
  const { disciplines } = useOptions();
  const simulator = useSimulator();
  const change = useLocalChange();
  const [programme, setProgramme] = useState<Programme>("qualification");
  const [discipline, setDiscipline] = useState(useProfile().discipline);
  const steps = stepsOf(programme, discipline);
  const start = (): void => void change(() => simulator.start({ programme, discipline }));
  return (
    <Screen
      title={t("log.simulator")}
      foot={<MainButton label={t("setup.start")} onPress={start} />}
    >
      <Choice
        label={t("simulator.programme")}
        value={programme}
        onChange={setProgramme}
        options={PROGRAMMES.map((value) => ({ value, label: t(`simulator.${value}.name`) }))}
      />
      <Choice
        label={t("common.discipline")}
        value={discipline}
        onChange={setDiscipline}
        options={disciplines}
      />
      <AppText>{t(`simulator.${programme}.outline`)}</AppText>
      <Fact
        label={t("simulator.length")}
        value={t("simulator.minutes", { minutes: Math.ceil(secondsOf(steps) / 60) })}
      />
      <AppText tone="muted">{t("simulator.hint")}</AppText>
    </Screen>
  );
};
