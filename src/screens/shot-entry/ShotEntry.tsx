import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { Button, ConfirmDialog, EmptyLine, Screen, TextTabs } from "../../components";
import {
  useAwake,
  useKeypad,
  useLogged,
  usePreferences,
  useRejection,
  useRunningSession,
  useWorkspace,
} from "../../hooks";
import type { ShotInput } from "../../rules/shotChanges";
import { openListOf } from "../../services/logbook/logbook";
import type { RunningSession } from "../../validation/runningSession";
import { KeypadPane } from "./KeypadPane";
import { PlotPane } from "./plot/PlotPane";
import { ScanPane } from "./scan/ScanPane";
import { Scoreboard } from "./Scoreboard";
import { SeriesStrip } from "./SeriesStrip";
import { useEntry } from "./useEntry";
import { VoicePane } from "./voice/VoicePane";

const MODES = ["keypad", "voice", "plot", "scan"] as const;

const styles = StyleSheet.create({ fill: { flex: 1 } });

const Shooting = ({ running }: { running: RunningSession }): ReactElement => {
  useAwake();
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { logbook } = useWorkspace();
  const [{ entryMode, scanEnabled, leftThumb }, update] = usePreferences();
  const [askingAboutPending, setAskingAboutPending] = useState(false);
  const { session } = running;
  const list = openListOf(running);
  const modes = MODES.filter((mode) => scanEnabled || mode !== "scan");
  const mode = modes.includes(entryMode) ? entryMode : "keypad";

  const { reject, shake } = useRejection();
  const unwrap = useLogged(reject);
  const entry = useEntry(session.id, reject);
  const keys = useKeypad({
    decimal: session.decimal,
    listening: useIsFocused() && !askingAboutPending && (mode === "keypad" || mode === "voice"),
    onShot: useCallback((shot: ShotInput) => entry.add([shot]), [entry]),
    onUndo: entry.undo,
    onReject: reject,
  });

  const finish = (): void => {
    keys.clear();
    setAskingAboutPending(false);
    if (unwrap(logbook.setStage("debrief"))) navigate("Debrief");
  };
  const full = session.shots.length >= session.plannedShots;
  const number = session[list].length + (full ? 0 : 1);
  const pane = { session, list, entry };
  const keypad = <KeypadPane decimal={session.decimal} leftThumb={leftThumb} keys={keys} />;

  return (
    <Screen
      fixed
      title={t(`entry.title.${list}`, { number, planned: session.plannedShots })}
      action={
        <Button
          label={t("entry.finish")}
          onPress={keys.pending === null ? finish : () => setAskingAboutPending(true)}
        />
      }
    >
      <Animated.View style={[styles.fill, shake]}>
        <Scoreboard session={session} list={list} />
        <SeriesStrip session={session} list={list} />
        <TextTabs
          tabs={modes.map((value) => ({ value, label: t(`entry.modes.${value}`) }))}
          value={mode}
          onChange={(next) => update({ entryMode: next })}
        />
        <View className="flex-1 pb-2 pt-1">
          {mode === "keypad" && keypad}
          {mode === "voice" && <VoicePane {...pane} keypad={keypad} />}
          {mode === "plot" && <PlotPane {...pane} />}
          {mode === "scan" && <ScanPane {...pane} />}
        </View>
      </Animated.View>
      {askingAboutPending && (
        <ConfirmDialog
          question={t("entry.pendingQuestion", { ring: keys.pending === "one" ? 1 : keys.pending })}
          confirmLabel={t("entry.finish")}
          onConfirm={finish}
          onCancel={() => setAskingAboutPending(false)}
        />
      )}
    </Screen>
  );
};

export const ShotEntry = (): ReactElement => {
  const { t } = useTranslation();
  const running = useRunningSession();
  if (running) return <Shooting key={running.session.id} running={running} />;
  return (
    <Screen title={t("appName")}>
      <EmptyLine message={t("entry.faults.noSession")} />
    </Screen>
  );
};
