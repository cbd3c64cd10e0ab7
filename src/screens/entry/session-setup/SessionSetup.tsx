import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Choice, DateTimeField, MainButton, Screen, TextField } from "../../../components";
import { useField, useOptions, usePreferences, useProfile, useWorkspace } from "../../../hooks";
import { useLogged } from "../hooks/useLogged";
import type { ScreenProps } from "../../../types/routes";
import { type SessionPlan, sessionPlanSchema } from "../../../validation/records/session";
import { planFields, setupFormSchema } from "./setupForm";

const PRESETS = ["10", "20", "30", "40", "60"];

export const SessionSetup = ({ navigation, route }: ScreenProps<"SessionSetup">): ReactElement => {
  const { t } = useTranslation();
  const { discipline: usual, hand } = useProfile();
  const { logbook, now } = useWorkspace();
  const [{ lastPlan }, update] = usePreferences();
  const { disciplines, sessionTypes, scorings } = useOptions();
  const unwrap = useLogged();
  const given = route.params?.plan;
  const plan: SessionPlan = {
    ...(lastPlan ?? {
      discipline: usual,
      type: "training",
      plannedShots: 60,
      decimal: usual === "rifle",
    }),
    ...given,
  };
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(setupFormSchema),
    defaultValues: { ...planFields(plan, now()), earlier: false },
  });
  const discipline = useField(control, "discipline");
  const planned = useField(control, "plannedShots");
  const earlier = useField(control, "earlier");
  const day = useField(control, "day");
  const time = useField(control, "time");

  const start = handleSubmit((chosen) => {
    if (!unwrap(logbook.start({ ...chosen, hand }))) return;
    if (!given) update({ lastPlan: sessionPlanSchema.parse(chosen) });
    if (navigation.isFocused()) navigation.replace("ShotEntry");
  });

  return (
    <Screen
      title={t("setup.title")}
      followEnd={earlier.value}
      foot={<MainButton label={t("setup.start")} onPress={() => void start()} />}
    >
      <Choice
        label={t("common.discipline")}
        options={disciplines}
        value={discipline.value}
        onChange={(next) => {
          discipline.onChange(next);
          setValue("decimal", next === plan.discipline ? plan.decimal : next === "rifle");
        }}
      />
      <Choice
        label={t("common.sessionType")}
        {...useField(control, "type")}
        options={sessionTypes}
      />
      <Choice label={t("common.scoring")} {...useField(control, "decimal")} options={scorings} />
      <Choice
        label={t("setup.planned")}
        value={planned.value}
        onChange={planned.onChange}
        options={PRESETS.map((value) => ({ value, label: value }))}
      />
      <TextField label={t("setup.otherCount")} {...planned} inputMode="numeric" selectTextOnFocus />
      <Choice
        label={t("setup.when")}
        {...earlier}
        options={[
          { value: false, label: t("setup.now") },
          { value: true, label: t("setup.earlier") },
        ]}
      />
      {earlier.value && <DateTimeField mode="date" label={t("common.date")} {...day} />}
      {earlier.value && <DateTimeField mode="time" label={t("common.time")} {...time} />}
    </Screen>
  );
};
