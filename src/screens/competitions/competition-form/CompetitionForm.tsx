import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Choice,
  DateTimeField,
  FieldPair,
  FormScreen,
  Notice,
  SelectField,
  TextField,
} from "../../../components";
import {
  useClubWords,
  useField,
  useLaneOptions,
  useOptions,
  useRecordId,
  useRemote,
  useServerForm,
  useWorkspace,
} from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import type { ScreenProps } from "../../../types/routes";
import { competitionInputSchema } from "../../../validation/contract/competitions";

export const CompetitionForm = ({
  route,
  navigation,
}: ScreenProps<"CompetitionForm">): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { api } = useWorkspace();
  const { today, zoneNote } = useClubWords();
  const lanes = useLaneOptions();
  const { competitionId } = route.params;
  const params = { id: useRecordId(competitionId) };
  const held = useRemote(["competition", competitionId], async () =>
    competitionId ? api.getCompetition({ params }) : null,
  );
  const { control, submission } = useServerForm({
    schema: competitionInputSchema,
    values: held.data ?? {
      name: "",
      date: today,
      firstStart: "10:00",
      discipline: "rifle",
      relaySize: lanes.length,
    },
    record: {
      stored: held.data,
      describe: ({ name, date, firstStart, discipline, relaySize }) =>
        [name, format.day(date), firstStart, t(`discipline.${discipline}`), relaySize].join(" · "),
    },
    send: (fields, { seen }) => api.saveCompetition({ params, body: { ...fields, seen } }),
    onSaved: (saved) => {
      held.amend(() => ({ ...saved, clashes: [] }));
      if (competitionId) navigation.goBack();
      else navigation.replace("CompetitionDetails", { competitionId: saved.id });
    },
  });
  return (
    <FormScreen {...submission} title={t("competitions.one")}>
      <TextField label={t("common.name")} {...useField(control, "name")} />
      <Notice tone="caution" message={zoneNote} />
      <FieldPair>
        <DateTimeField mode="date" label={t("common.date")} {...useField(control, "date")} />
        <DateTimeField
          mode="time"
          label={t("competitions.firstStart")}
          {...useField(control, "firstStart")}
        />
      </FieldPair>
      <Choice
        label={t("common.discipline")}
        {...useField(control, "discipline")}
        options={useOptions().disciplines}
      />
      <SelectField
        label={t("competitions.relaySize")}
        {...useField(control, "relaySize")}
        options={lanes}
      />
    </FormScreen>
  );
};
