import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog, FactList, Screen, type TreeItem, TreeMenu } from "../../../components";
import { useLocalChange, useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { hasRoom, maySight } from "../../../rules/session/running";
import { sightsJustMoved } from "../../../rules/session/steps";
import { summaryOf } from "../../../rules/shots/scoring";
import type { Logged } from "../../../services/logbook/logbook";
import type { ScreenProps } from "../../../types/routes";
import type { RunningSession } from "../../../validation/records/runningSession";
import { useDiscardQuestion } from "../hooks/useDiscardQuestion";
import { useLogged } from "../hooks/useLogged";
import { useSession } from "../hooks/useSession";
import { NoSession } from "./NoSession";

type Items = (TreeItem | false)[];

/** All that is seldom done to a session, running or finished. */
export const SessionMenu = ({ navigation, route }: ScreenProps<"SessionMenu">): ReactElement => {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const { logbook, sessions } = useWorkspace();
  const { session, running } = useSession(sessionId);
  const unwrap = useLogged();
  const change = useLocalChange();
  const discardQuestion = useDiscardQuestion();
  const [asking, setAsking] = useState(false);
  if (!session) return <NoSession title={t("sessionMenu.title")} />;

  const thenShoot = (logged: Logged): void => {
    if (unwrap(logged)) navigation.popTo("ShotEntry");
  };
  const atTheLine = (current: RunningSession): Items => {
    const sighting = current.stage === "sighting";
    const moved = sightsJustMoved(session);
    return [
      session.shots.length + session.sighters.length > 0 && {
        label: t("sessionMenu.sightsMoved"),
        value: moved ? t("sessionMenu.marked") : undefined,
        onPress: () =>
          moved
            ? void unwrap(logbook.markSights(sessionId, false))
            : thenShoot(logbook.markSights(sessionId)),
      },
      maySight(current) && {
        label: t("entry.sighters"),
        on: sighting,
        onPress: () => thenShoot(logbook.setStage(sighting ? "shooting" : "sighting")),
      },
      { label: t("sessionMenu.note"), onPress: () => navigation.navigate("SessionNote") },
    ];
  };
  // A reopened session's read leads here too.
  const away = !navigation.getState().routes.some(({ name }) => name === "ShotEntry");
  const removal = t(running ? "common.discard" : "common.delete");
  const items: Items = [
    (running ? away : hasRoom(session)) && {
      label: t("sessionMenu.continue"),
      onPress: () => {
        if (!unwrap(logbook.reopen(sessionId))) return;
        navigation.popToTop();
        navigation.navigate("ShotEntry");
      },
    },
    ...(running ? atTheLine(running) : []),
    {
      label: t("corrections.title"),
      onPress: () => navigation.navigate("Corrections", { sessionId }),
    },
    {
      label: t("editSession.title"),
      onPress: () => navigation.navigate("EditSession", { sessionId }),
    },
    { label: removal, onPress: () => setAsking(true) },
  ];
  const remove = (): void => {
    setAsking(false);
    if (running ? unwrap(logbook.discard()) : change(() => sessions.delete(sessionId)))
      navigation.popToTop();
  };

  const progress = t("entry.progress", {
    shot: session.shots.length,
    planned: session.plannedShots,
  });

  return (
    <Screen title={t("sessionMenu.title")}>
      <FactList
        facts={[
          { label: t("common.date"), value: format.dayAndTime(session.startedAt) },
          { label: t("entry.total"), value: `${format.result(summaryOf(session))} · ${progress}` },
        ]}
      />
      <TreeMenu title={t(`sessionName.${session.discipline}.${session.type}`)} items={items} />
      {asking && (
        <ConfirmDialog
          question={
            running
              ? discardQuestion(running)
              : t("read.deleteQuestion", { count: session.shots.length })
          }
          confirmLabel={removal}
          onConfirm={remove}
          onCancel={() => setAsking(false)}
        />
      )}
    </Screen>
  );
};
