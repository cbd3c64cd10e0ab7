import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppText, EmptyLine, MainButton, Screen, TextField } from "../../../components";
import { useLogged } from "../hooks/useLogged";
import { useRunningSession, useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { summaryOf } from "../../../rules/shots/scoring";
import type { ScreenProps } from "../../../types/routes";
import { useNoteDraft } from "../hooks/useNoteDraft";
import { FeelingChoice } from "./FeelingChoice";

export const Debrief = ({ navigation }: ScreenProps<"Debrief">): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { logbook } = useWorkspace();
  const session = useRunningSession()?.session;
  const unwrap = useLogged();
  const note = useNoteDraft();

  useEffect(
    () => navigation.addListener("beforeRemove", () => void logbook.leaveDebrief()),
    [logbook, navigation],
  );

  const finish = (): void => {
    const finished = logbook.running() && note.store() && unwrap(logbook.finish());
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
      foot={<MainButton label={t("debrief.save")} disabled={!note.storable} onPress={finish} />}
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
      <FeelingChoice
        value={session.feeling}
        onChange={(feeling) => unwrap(logbook.debrief({ feeling }))}
      />
      <TextField multiline {...note.field} />
    </Screen>
  );
};
