import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Choice, EmptyLine, MainButton, Screen, TextField } from "../../../components";
import { useLogged } from "../hooks/useLogged";
import { useRunningSession, useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { summaryOf } from "../../../rules/shots/scoring";
import type { ScreenProps } from "../../../types/routes";
import { longTextSchema } from "../../../validation/basics";

const FEELINGS = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));

export const Debrief = ({ navigation }: ScreenProps<"Debrief">): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { logbook } = useWorkspace();
  const session = useRunningSession()?.session;
  const unwrap = useLogged();
  // The field keeps what was typed even where it is too long to store.
  const [note, setNote] = useState(session?.note ?? "");
  const checked = longTextSchema.safeParse(note);

  useEffect(
    () => navigation.addListener("beforeRemove", () => void logbook.setStage("shooting")),
    [logbook, navigation],
  );

  const typeNote = (text: string): void => {
    setNote(text);
    const storable = longTextSchema.safeParse(text).data;
    if (storable !== undefined) unwrap(logbook.debrief({ note: storable }));
  };
  const finish = (): void => {
    if (!checked.success || !logbook.running()) return;
    const finished = unwrap(logbook.debrief({ note: checked.data })) && unwrap(logbook.finish());
    if (!finished) return;
    navigation.reset({
      index: 1,
      routes: [
        navigation.getState().routes[0] as never,
        { name: "SessionRead", params: { sessionId: finished.id } },
      ],
    });
  };

  if (!session) {
    return (
      <Screen title={t("debrief.title")}>
        <EmptyLine message={t("entry.faults.noSession")} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t("debrief.title")}
      foot={<MainButton label={t("debrief.save")} disabled={!checked.success} onPress={finish} />}
    >
      <AppText size="figure" className="text-center">
        {format.result(summaryOf(session))}
      </AppText>
      <AppText
        tone={session.shots.length < session.plannedShots ? "caution" : "normal"}
        className="-mt-4 text-center"
      >
        {t("entry.progress", { shot: session.shots.length, planned: session.plannedShots })}
      </AppText>
      <Choice<number | null>
        label={t("debrief.feeling")}
        value={session.feeling}
        options={FEELINGS}
        onChange={(feeling) =>
          unwrap(logbook.debrief({ feeling: feeling === session.feeling ? null : feeling }))
        }
      />
      <TextField
        multiline
        label={t("debrief.note")}
        value={note}
        onChange={typeNote}
        error={checked.success ? undefined : t("invalid.textTooLong")}
      />
    </Screen>
  );
};
