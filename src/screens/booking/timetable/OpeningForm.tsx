import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DateTimeField, FieldPair, FormSheet, SelectField } from "../../../components";
import { useField, useServerForm } from "../../../hooks";
import { openingSchema } from "../../../validation/contract/timetable";
import type { AddRow } from "./useTimetable";
import { useWeekdays } from "./useWeekdays";

type Props = { add: AddRow; onClose(): void };

export const OpeningForm = ({ add, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const { control, submission } = useServerForm({
    schema: openingSchema,
    values: { weekday: 1, opens: "17:00", closes: "21:00" },
    send: (opening, { tried, askFirst }) => add(opening, tried, askFirst),
    onSaved: onClose,
  });
  return (
    <FormSheet {...submission} title={t("timetable.addHours")} onClose={onClose}>
      <SelectField
        label={t("timetable.weekday")}
        {...useField(control, "weekday")}
        options={useWeekdays()}
      />
      <FieldPair>
        <DateTimeField mode="time" label={t("timetable.opens")} {...useField(control, "opens")} />
        <DateTimeField mode="time" label={t("timetable.closes")} {...useField(control, "closes")} />
      </FieldPair>
    </FormSheet>
  );
};
