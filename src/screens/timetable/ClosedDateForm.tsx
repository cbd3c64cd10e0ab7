import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DateTimeField } from "../../components";
import { FormSheet } from "../../components/form-sheet/FormSheet";
import { useField } from "../../hooks";
import { useClubWords } from "../../hooks/useClubWords";
import { useServerForm } from "../../hooks/useServerForm";
import { closedDateFormSchema } from "../../validation/rangeForms";

type Props = { send(closed: { date: string }): Promise<unknown>; onClose(): void };

export const ClosedDateForm = ({ send, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const { control, submission } = useServerForm({
    schema: closedDateFormSchema,
    values: { date: useClubWords().today },
    send,
    onSaved: onClose,
  });
  return (
    <FormSheet {...submission} title={t("timetable.addClosedDate")} onClose={onClose}>
      <DateTimeField mode="date" label={t("common.date")} {...useField(control, "date")} />
    </FormSheet>
  );
};
