import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Choice, Fact, MainButton, Screen } from "../../../components";
import { useOptions, useProfile } from "../../../hooks";
import {
  type Programme,
  PROGRAMMES,
  type Step,
  stepsOf,
} from "../../../rules/simulator/programmes";
import { secondsOf } from "../../../rules/simulator/run";

type Props = { onStart(steps: Step[]): void };

export const ProgrammeChoice = ({ onStart }: Props): ReactElement => {
  const { t } = useTranslation();
  const { disciplines } = useOptions();
  const [programme, setProgramme] = useState<Programme>("qualification");
  const [discipline, setDiscipline] = useState(useProfile().discipline);
  const steps = stepsOf(programme, discipline);
  return (
    <Screen
      title={t("log.simulator")}
      foot={<MainButton label={t("setup.start")} onPress={() => onStart(steps)} />}
    >
      <Choice
        label={t("simulator.programme")}
        value={programme}
        onChange={setProgramme}
        options={PROGRAMMES.map((value) => ({ value, label: t(`simulator.${value}.name`) }))}
      />
      {programme === "final" && (
        <Choice
          label={t("common.discipline")}
          value={discipline}
          onChange={setDiscipline}
          options={disciplines}
        />
      )}
      <AppText>{t(`simulator.${programme}.outline`)}</AppText>
      <Fact
        label={t("simulator.length")}
        value={t("simulator.minutes", { minutes: Math.ceil(secondsOf(steps) / 60) })}
      />
      <AppText tone="muted">{t("simulator.hint")}</AppText>
    </Screen>
  );
};
