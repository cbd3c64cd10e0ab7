import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { EmptyLine, Screen } from "../../../components";
import { useRunningSession } from "../../../hooks";
import { formatFor } from "../../../i18n/format";
import { openListOf } from "../../../rules/session/running";
import type { ScreenProps } from "../../../types/routes";
import { AtTheLine } from "./AtTheLine";
import { LiveSession } from "./live";

export const ShotEntry = ({ navigation }: ScreenProps<"ShotEntry">): ReactElement => {
  const { t, i18n } = useTranslation();
  const running = useRunningSession();
  // On iOS, a slide on a key or a drag across the face would otherwise also swipe the screen away.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  if (!running)
    return (
      <Screen title={t("appName")}>
        <EmptyLine message={t("entry.faults.noSession")} />
      </Screen>
    );

  const { id, decimal, shots, plannedShots } = running.session;
  const sighting = running.stage === "sighting";
  return (
    <LiveSession
      value={{ ...running, list: openListOf(running), t, format: formatFor(i18n.language) }}
    >
      <AtTheLine
        key={id}
        sessionId={id}
        decimal={decimal}
        sighting={sighting}
        empty={shots.length === 0}
        full={!sighting && shots.length >= plannedShots}
      />
    </LiveSession>
  );
};
