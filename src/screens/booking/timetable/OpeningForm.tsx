import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DateTimeField, FieldPair, FormSheet, SelectField } from "../../../components";
import { useField, useServerForm } from "../../../hooks";
import { type Opening, openingSchema } from "../../../validation/contract/timetable";
import { useWeekdays } from "./useWeekdays";

type Props = { add(opening: Opening, askFirst: boolean): Promise<unknown>; onClose(): void };

export const OpeningForm = ({ add, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const { control, submission } = useServerForm({
    schema: openingSchema,
    values: { weekday: 1, opens: "17:00", closes: "21:00" },
    send: (opening, { askFirst }) => add(opening, askFirst),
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
