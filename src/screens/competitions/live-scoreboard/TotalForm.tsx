import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Fact, FormSheet, TextField } from "../../../components";
import { useClubWords, useField, useServerForm, useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import type { CompetitionEntry } from "../../../validation/contract/competitions";
import { totalFormSchema } from "../../../validation/forms/rangeForms";

type Props = {
  entry: CompetitionEntry;
  onSaved(saved: Pick<CompetitionEntry, "total">): void;
  onClose(): void;
};

export const TotalForm = ({ entry, onSaved, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { api } = useWorkspace();
  const params = { id: entry.competitionId, entryId: entry.id };
  const describe = ({ total }: CompetitionEntry): string =>
    total === null ? "" : format.score(total, true);
  const { control, submission } = useServerForm({
    schema: totalFormSchema,
    values: { total: describe(entry) },
    record: { stored: entry, describe },
    send: ({ total }, { seen }) => api.saveEntryTotal({ params, body: { total, seen } }),
    onSaved,
  });
  return (
    <FormSheet {...submission} title={t("competitions.result")} onClose={onClose}>
      <Fact label={t("range.member")} value={useClubWords().memberName(entry.userName)} />
      <TextField
        label={t("competitions.total")}
        {...useField(control, "total")}
        inputMode="decimal"
        selectTextOnFocus
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
};
