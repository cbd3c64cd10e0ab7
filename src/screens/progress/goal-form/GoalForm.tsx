import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  AppText,
  Choice,
  ConfirmButton,
  DateTimeField,
  FormScreen,
  ScoringChoice,
  TextField,
} from "../../../components";
import { useField, useLocalChange, useRecord, useRecordId, useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { SCORINGS } from "../../../rules/stats/scorings";
import type { ScreenProps } from "../../../types/routes";
import { goalSchema } from "../../../validation/records/goal";
import { goalFormSchema } from "./goalFormSchema";
import { useGoalDefaults } from "./useGoalDefaults";

export const GoalForm = ({ navigation, route }: ScreenProps<"GoalForm">): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { goals, userId } = useWorkspace();
  const change = useLocalChange();
  const [edited] = useState(() => route.params && goals.get(route.params.goalId));
  const id = useRecordId(edited?.id);
  const [done, setDone] = useState(false);
  const latest = useRecord(goals, id);
  const deleted = edited && !latest && !done;
  const stored = useGoalDefaults(edited && (latest ?? edited));
  // Sync may change the goal meanwhile. The fields that were not touched follow it.
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(goalFormSchema),
    values: stored,
    resetOptions: { keepDirtyValues: true },
  });
  const changed = Object.keys(formState.dirtyFields).length > 0;
  const metric = useField(control, "metric");
  const discipline = useField(control, "discipline");
  const decimal = useField(control, "decimal");
  const shotCount = useField(control, "shotCount");
  const atMost = metric.value === "below7Count";

  // Leaves only once the guard has seen that nothing is unsaved.
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);

  const save = handleSubmit((terms) => {
    if (deleted) return;
    setDone(!changed || change(() => goals.save({ ...terms, id, userId, achieved: false })));
  });

  return (
    <FormScreen
      title={t(edited ? "goals.edit" : "goals.new")}
      submit={() => void save()}
      error={deleted ? t("refusals.notFound") : undefined}
      unsaved={changed && !done}
      beside={
        edited && (
          <ConfirmButton
            label={t("common.delete")}
            question={t("goals.deleteQuestion")}
            onPress={() => setDone(change(() => goals.delete(id)))}
          />
        )
      }
    >
      <ScoringChoice
        among={SCORINGS}
        value={{ discipline: discipline.value, decimal: decimal.value }}
        onChange={(scoring) => {
          discipline.onChange(scoring.discipline);
          decimal.onChange(scoring.decimal);
        }}
      />
      <Choice
        label={t("goals.metric")}
        {...metric}
        options={goalSchema.shape.metric.options.map((value) => ({
          value,
          label: t(`goals.metrics.${value}`),
        }))}
      />
      <TextField
        label={t(atMost ? "goals.atMost" : "goals.atLeast")}
        {...useField(control, "target")}
        inputMode={atMost ? "numeric" : "decimal"}
      />
      {metric.value === "total" && (
        <TextField
          label={t("goals.shotCount")}
          {...shotCount}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      <DateTimeField mode="date" label={t("goals.deadline")} {...useField(control, "deadline")} />
      <AppText>{t("goals.hint", { from: format.day(stored.from) })}</AppText>
    </FormScreen>
  );
};
