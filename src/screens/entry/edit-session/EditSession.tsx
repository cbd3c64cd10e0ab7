import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  Choice,
  ConfirmDialog,
  DateTimeField,
  FieldPair,
  FormScreen,
  TextField,
} from "../../../components";
import {
  useField,
  useLatestSession,
  useOptions,
  usePreferences,
  useWorkspace,
} from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import {
  dropsTenths,
  editFault,
  editSession,
  type SessionEdit,
} from "../../../rules/session/editSession";
import { summaryOf } from "../../../rules/shots/scoring";
import type { ScreenProps } from "../../../types/routes";
import { type Session, sessionPlanSchema } from "../../../validation/records/session";
import { FeelingChoice } from "../debrief/FeelingChoice";
import { useLogged } from "../hooks/useLogged";
import { useSession } from "../hooks/useSession";
import { NoSession } from "../session-menu/NoSession";
import { editFields, editFormSchema } from "./editForm";

const EditForm = ({ session }: { session: Session }): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { logbook } = useWorkspace();
  const { disciplines, sessionTypes, scorings } = useOptions();
  const [, update] = usePreferences();
  const latest = useLatestSession(false);
  const [opened] = useState(session);
  const [error, setError] = useState<string>();
  const [asked, ask] = useState<{ edit: SessionEdit; result: Session }>();
  const [done, setDone] = useState(false);
  const unwrap = useLogged(setError);
  const { control, handleSubmit, formState, subscribe } = useForm({
    resolver: zodResolver(editFormSchema(opened, session)),
    defaultValues: editFields(opened),
  });
  const discipline = useField(control, "discipline");
  const decimal = useField(control, "decimal");
  const day = useField(control, "day");
  const time = useField(control, "time");
  const planned = useField(control, "plannedShots");
  const note = useField(control, "note");

  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => setError(undefined) }),
    [subscribe],
  );
  // Leaves only once the guard has seen that nothing is unsaved.
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);

  const refusal = (edit: SessionEdit): string | undefined => {
    const fault = editFault(session, edit);
    return fault && t(`entry.faults.${fault}`);
  };
  const store = (edit: SessionEdit): void => {
    ask(undefined);
    const edited =
      Object.keys(edit).length === 0 ? session : unwrap(logbook.edit(session.id, edit));
    if (!edited) return;
    // Setup offers what the last session really was, and not what it began as by mistake.
    const replanned = Object.keys(sessionPlanSchema.shape).some((field) => field in edit);
    if (replanned && edited.id === (logbook.running()?.session ?? latest)?.id)
      update({ lastPlan: sessionPlanSchema.parse(edited) });
    setDone(true);
  };
  const save = handleSubmit((edit) => {
    const result = editSession(session, edit);
    if (typeof result !== "string" && dropsTenths(session, edit)) ask({ edit, result });
    else store(edit);
  });
  // The field at fault may be out of sight, so its error is said beside Save too.
  const invalid = day.error ?? time.error ?? planned.error ?? note.error;

  return (
    <FormScreen
      title={t("editSession.title")}
      submit={() => void save()}
      error={error ?? invalid}
      unsaved={formState.isDirty && !done}
    >
      <Choice
        label={t("common.discipline")}
        {...discipline}
        options={disciplines}
        error={refusal({ discipline: discipline.value })}
      />
      <Choice
        label={t("common.sessionType")}
        {...useField(control, "type")}
        options={sessionTypes}
      />
      <Choice
        label={t("common.scoring")}
        {...decimal}
        options={scorings}
        error={refusal({ decimal: decimal.value })}
      />
      <FieldPair>
        <DateTimeField mode="date" label={t("common.date")} {...day} />
        <DateTimeField mode="time" label={t("common.time")} {...time} />
      </FieldPair>
      <TextField label={t("setup.planned")} {...planned} inputMode="numeric" selectTextOnFocus />
      <FeelingChoice {...useField(control, "feeling")} />
      <TextField multiline label={t("debrief.note")} {...note} />
      {asked && (
        <ConfirmDialog
          question={t("editSession.dropTenths", {
            before: format.result(summaryOf(session)),
            after: format.result(summaryOf(asked.result)),
          })}
          confirmLabel={t("common.confirm")}
          onConfirm={() => store(asked.edit)}
          onCancel={() => ask(undefined)}
        />
      )}
    </FormScreen>
  );
};

export const EditSession = ({ route }: ScreenProps<"EditSession">): ReactElement => {
  const { t } = useTranslation();
  const { session } = useSession(route.params.sessionId);
  return session ? <EditForm session={session} /> : <NoSession title={t("editSession.title")} />;
};
