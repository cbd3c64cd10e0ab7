import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Choice, Sheet } from "../../../components";
import { useOptions } from "../../../hooks";
import type { HistoryFilter } from "../../../rules/read/history";

type Props = { filter: HistoryFilter; onChange(filter: HistoryFilter): void; onClose(): void };

export const FilterSheet = ({ filter, onChange, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const { disciplines, sessionTypes } = useOptions();
  const all = { value: null, label: t("common.all") };
  return (
    <Sheet title={t("history.filter")} onClose={onClose}>
      <Choice
        label={t("common.discipline")}
        value={filter.discipline}
        options={[all, ...disciplines]}
        onChange={(discipline) => onChange({ ...filter, discipline })}
      />
      <Choice
        label={t("common.sessionType")}
        value={filter.type}
        options={[all, ...sessionTypes]}
        onChange={(type) => onChange({ ...filter, type })}
      />
    </Sheet>
  );
};
