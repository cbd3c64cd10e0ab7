import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, DateTimeField, Notice, SelectField, Sheet } from "../../../components";
import { useField, useWorkspace, wordError } from "../../../hooks";
import { setPractice } from "../../../services/reminders/setPractice";
import {
  type PracticeTime,
  practiceTimeSchema,
  WEEKDAYS,
} from "../../../validation/forms/practiceTime";

type Props = { current: PracticeTime | undefined; onSet(): void; onClose(): void };

const MONDAY_EVENING: PracticeTime = { weekday: 1, time: "18:00" };

export const PracticeSheet = ({ current, onSet, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [failure, setFailure] = useState<string>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(practiceTimeSchema),
    defaultValues: current ?? MONDAY_EVENING,
  });
  const save = (when: PracticeTime | null): void => {
    try {
      setPractice(workspace, when);
    } catch (error) {
      return setFailure(wordError(t, error));
    }
    onClose();
    if (when) onSet();
  };

  return (
    <Sheet title={t("reminders.practice")} onClose={onClose}>
      <SelectField
        label={t("reminders.weekday")}
        {...useField(control, "weekday")}
        options={WEEKDAYS.map((value) => ({ value, label: t(`reminders.weekdays.${value}`) }))}
      />
      <DateTimeField mode="time" label={t("common.time")} {...useField(control, "time")} />
      <Notice message={failure} />
      <Button label={t("common.save")} onPress={() => void handleSubmit(save)()} />
      {current && <Button label={t("reminders.turnOff")} onPress={() => save(null)} />}
    </Sheet>
  );
};
