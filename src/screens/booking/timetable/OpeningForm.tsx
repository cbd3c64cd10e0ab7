import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DateTimeField, FieldPair, FormSheet, SelectField } from "../../../components";
import { useField, useServerForm } from "../../../hooks";
import { type Opening, openingSchema } from "../../../validation/contract/timetable";
import { useWeekdays } from "./useWeekdays";

type Props = { send(opening: Opening): Promise<unknown>; onClose(): void };

export const OpeningForm = ({ send, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const { control, submission } = useServerForm({
    schema: openingSchema,
    values: { weekday: 1, opens: "17:00", closes: "21:00" },
    send,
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
