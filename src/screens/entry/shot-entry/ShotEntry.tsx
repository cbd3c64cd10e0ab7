import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useCallback, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { EmptyLine, Screen } from "../../../components";
import { useKeypad } from "../hooks/useKeypad";
import { usePreferences, useRunningSession } from "../../../hooks";
import { useRejection } from "../hooks/useRejection";
import type { ShotInput } from "../../../rules/shots/shotChanges";
import { holdAwake } from "../../../services/device/holdAwake";
import { openListOf } from "../../../rules/session/running";
import type { ScreenProps } from "../../../types/routes";
import type { RunningSession } from "../../../validation/records/runningSession";
import { FinishButton } from "./FinishButton";
import { KeypadPane } from "./KeypadPane";
import { modeOf, ModeTabs } from "./ModeTabs";
import type { EntryActions } from "./pane";
import { PlotPane } from "./plot/PlotPane";
import { ScanPane } from "./scan/ScanPane";
import { Scoreboard } from "./Scoreboard";
import { SeriesStrip } from "./SeriesStrip";
import { useEntry } from "./useEntry";
import { VoicePane } from "./voice/VoicePane";

const styles = StyleSheet.create({ fill: { flex: 1 } });

const AtTheLine = ({ running }: { running: RunningSession }): ReactElement => {
  useEffect(holdAwake, []);
  const { t } = useTranslation();
  const [preferences] = usePreferences();
  const { session } = running;
  const list = openListOf(running);
  const mode = modeOf(preferences);

  const { reject, shake } = useRejection();
  const entry = useEntry(session.id, reject);
  const keys = useKeypad({
    decimal: session.decimal,
    listening: useIsFocused() && (mode === "keypad" || mode === "voice"),
    onShot: useCallback((shot: ShotInput) => entry.add([shot]), [entry]),
    onUndo: entry.undo,
    onReject: reject,
  });
  // A ring left pending behind a shot from another mode would spoil the next one keyed.
  const { clear, press } = keys;
  const paneEntry = useMemo<EntryActions>(
    () => ({
      ...entry,
      add: (shots) => {
        const added = entry.add(shots);
        if (added) clear();
        return added;
      },
      // Beside the keypad, a spoken "undo" does what the key does: a pending ring goes first.
      undo: mode === "voice" ? () => press("undo") : entry.undo,
    }),
    [clear, entry, mode, press],
  );

  const full = session.shots.length >= session.plannedShots;
  const number = session[list].length + (full ? 0 : 1);
  const pane = { session, list, entry: paneEntry };
  const keypad = (
    <KeypadPane decimal={session.decimal} leftThumb={preferences.leftThumb} keys={keys} />
  );
  const finish = <FinishButton full={full} keys={keys} />;

  return (
    <Screen
      fixed
      title={t(`entry.title.${list}`, { number, planned: session.plannedShots })}
      action={!full && finish}
    >
      <Animated.View style={[styles.fill, shake]}>
        <Scoreboard session={session} list={list} />
        <SeriesStrip session={session} list={list} />
        <View className="h-[50px] justify-end">{full ? finish : <ModeTabs />}</View>
        <View className="flex-1 pb-2 pt-1">
          {mode === "keypad" && keypad}
          {mode === "voice" && <VoicePane {...pane} keypad={keypad} />}
          {mode === "plot" && <PlotPane {...pane} />}
          {mode === "scan" && <ScanPane {...pane} />}
        </View>
      </Animated.View>
    </Screen>
  );
};

export const ShotEntry = ({ navigation }: ScreenProps<"ShotEntry">): ReactElement => {
  const { t } = useTranslation();
  const running = useRunningSession();
  // On iOS, a drag across the target face would otherwise also swipe the screen away.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  if (running) return <AtTheLine key={running.session.id} running={running} />;
  return (
    <Screen title={t("appName")}>
      <EmptyLine message={t("entry.faults.noSession")} />
    </Screen>
  );
};
