import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactElement, useCallback, useEffect, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "../../../components";
import { useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { isLeftOpen, lastShotAt } from "../../../rules/session/running";
import { onForeground } from "../../../services/device/onForeground";
import type { RunningSession } from "../../../validation/records/runningSession";
import { useLogged } from "../hooks/useLogged";

const LOOK_EVERY_MS = 20_000;

/** The running session, once it has been left open. The screen may have been on all the while. */
const useLeftOpen = (): RunningSession | undefined => {
  const { logbook, now } = useWorkspace();
  const subscribe = useCallback(
    (look: () => void) => {
      const timer = setInterval(look, LOOK_EVERY_MS);
      const stops = [logbook.subscribe(look), onForeground(look), () => clearInterval(timer)];
      return () => stops.forEach((stop) => stop());
    },
    [logbook],
  );
  return useSyncExternalStore(subscribe, () => {
    const running = logbook.running();
    return running && isLeftOpen(running, now()) ? running : undefined;
  });
};

/**
 * Keeps today's shots out of a session that was left open, unless the shooter wants them there.
 * `onAsk` drops what was half entered hours ago, so that no second question follows this one.
 */
export const LeftOpenQuestion = ({ onAsk }: { onAsk(): void }): ReactElement | null => {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate, goBack } = useNavigation();
  const { logbook } = useWorkspace();
  const unwrap = useLogged();
  const session = useLeftOpen()?.session;
  useEffect(() => void (session && onAsk()), [onAsk, session]);
  if (!useIsFocused() || !session) return null;

  const counted = session.shots.length > 0;
  const finish = (): void => {
    if (unwrap(logbook.setStage("debrief"))) navigate("Debrief");
  };
  const discard = (): void => {
    if (unwrap(logbook.discard())) goBack();
  };
  return (
    <ConfirmDialog
      question={t(counted ? "leftOpen.question" : "leftOpen.emptyQuestion", {
        when: format.dayAndTime(counted ? lastShotAt(session) : session.startedAt),
      })}
      other={{ label: t("leftOpen.goOn"), onPress: () => unwrap(logbook.goOn()) }}
      confirmLabel={t(counted ? "entry.finish" : "common.discard")}
      onConfirm={counted ? finish : discard}
      onCancel={goBack}
    />
  );
};
