import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmButton, FactList, Notice, Sheet } from "../../../components";
import { useAction, useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import type { Maintenance } from "../../../validation/contract/guns";

type Props = { entry: Maintenance; onClose(): void };

export const MaintenanceSheet = ({ entry, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { run, busy, error } = useAction(useWorkspace().api.deleteMaintenance, onClose);
  return (
    <Sheet title={t("guns.maintenance")} busy={busy} onClose={onClose}>
      <FactList
        facts={[
          { label: t("common.date"), value: format.day(entry.date) },
          { label: t("guns.work"), value: entry.work },
        ]}
      />
      <Notice message={error} />
      <ConfirmButton
        label={t("common.delete")}
        question={t("guns.deleteEntryQuestion")}
        busy={busy}
        onPress={() => run({ params: { id: entry.gunId, entryId: entry.id } })}
      />
    </Sheet>
  );
};
