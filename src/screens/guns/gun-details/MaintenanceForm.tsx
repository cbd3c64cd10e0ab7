import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DateTimeField, FormSheet, TextField } from "../../../components";
import { useClubWords, useField, useRecordId, useServerForm, useWorkspace } from "../../../hooks";
import { maintenanceInputSchema } from "../../../validation/contract/guns";

type Props = { gunId: string; onClose(): void };

export const MaintenanceForm = ({ gunId, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const id = useRecordId();
  const { today } = useClubWords();
  const { control, submission } = useServerForm({
    schema: maintenanceInputSchema.refine(({ date }) => date <= today, {
      path: ["date"],
      error: "futureDate",
    }),
    values: { date: today, work: "" },
    send: (entry) => api.logMaintenance({ params: { id: gunId }, body: { ...entry, id } }),
    onSaved: onClose,
  });
  return (
    <FormSheet {...submission} title={t("guns.maintenance")} onClose={onClose}>
      <DateTimeField mode="date" label={t("common.date")} {...useField(control, "date")} />
      <TextField multiline label={t("guns.work")} {...useField(control, "work")} />
    </FormSheet>
  );
};
