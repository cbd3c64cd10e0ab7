import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DateTimeField, FormSheet } from "../../../components";
import { useClubWords, useField, useServerForm } from "../../../hooks";
import { closedDateFormSchema } from "../../../validation/forms/rangeForms";
import type { AddRow } from "./useTimetable";

type Props = { add: AddRow; onClose(): void };

export const ClosedDateForm = ({ add, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const { control, submission } = useServerForm({
    schema: closedDateFormSchema,
    values: { date: useClubWords().today },
    send: ({ date }, { tried, askFirst }) =>
      add(
        date,
        tried.map((sent) => sent.date),
        askFirst,
      ),
    onSaved: onClose,
  });
  return (
    <FormSheet {...submission} title={t("timetable.addClosedDate")} onClose={onClose}>
      <DateTimeField mode="date" label={t("common.date")} {...useField(control, "date")} />
    </FormSheet>
  );
};
