import { useIsFocused } from "@react-navigation/native";
import { memo, type ReactElement, useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet, View } from "react-native";
import { Backdrop, FlashSpot } from "../../../components";
import { usePreferences } from "../../../hooks";
import type { ShotInput } from "../../../rules/shots/shotChanges";
import { holdAwake } from "../../../services/device/holdAwake";
import { useKeypad } from "../hooks/useKeypad";
import { useRejection } from "../hooks/useRejection";
import { Keypad } from "../keypad/Keypad";
import { KeypadPrompt } from "../keypad/KeypadPrompt";
import { LeftOpenQuestion } from "../left-open/LeftOpenQuestion";
import { EntryBar } from "./EntryBar";
import { FullRow } from "./FullRow";
import { GroupLine } from "./GroupLine";
import { ModePane } from "./ModePane";
import { modeOf, ModeTabs, showsKeys } from "./ModeTabs";
import { Scoreboard } from "./Scoreboard";
import { SeriesStrip } from "./SeriesStrip";
import { Sighting } from "./Sighting";
import { UndoButton } from "./UndoButton";
import { UnloggedQuestion } from "./UnloggedQuestion";
import { useEntry } from "./useEntry";
import { useFigureSizes } from "./useFigureSizes";

type Props = {
  sessionId: string;
  decimal: boolean;
  sighting: boolean;
  empty: boolean;
  full: boolean;
};

const styles = StyleSheet.create({ fill: { flex: 1, paddingHorizontal: 8, paddingBottom: 4 } });

/** The screen's frame. A shot does not draw it again: its parts read the session themselves. */
export const AtTheLine = memo(
  ({ sessionId, decimal, sighting, empty, full }: Props): ReactElement => {
    useEffect(holdAwake, []);
    const { t } = useTranslation();
    const [preferences] = usePreferences();
    const focused = useIsFocused();
    const sizes = useFigureSizes();
    const stripHeight = sizes.subtotal + 2 * sizes.shot + 6;
    const mode = modeOf(preferences);
    const hasKeys = showsKeys(mode);

    const { reject, shake } = useRejection();
    const { entry, note, picked, refused, forget, crossing, undoAcross } = useEntry(
      sessionId,
      reject,
    );
    const keys = useKeypad({
      decimal,
      listening: focused && hasKeys,
      onShot: useCallback(
        (shot: ShotInput, caution?: string) => entry.add([shot], caution),
        [entry],
      ),
      onUndo: entry.undo,
      onReject: reject,
    });
    useEffect(() => keys.pending.subscribe(forget), [forget, keys]);
    useEffect(forget, [focused, forget, sighting]);
    const { settle, clear } = keys;
    // The shooter's own changes have asked first. The simulator's and another tab's cannot.
    useEffect(() => {
      const ring = clear();
      if (ring !== null) reject(t("entry.unlogged.dropped", { ring }));
    }, [clear, decimal, hasKeys, reject, sighting, t]);

    const keypad = (
      <Keypad decimal={decimal} leftThumb={preferences.leftThumb} sighting={sighting} keys={keys} />
    );
    const hints = { keypad: t("keypad.hints.slide"), voice: "", plot: t("plot.howTo"), scan: "" };

    return (
      <Backdrop>
        <EntryBar sessionId={sessionId} full={full} keys={keys} points={sizes.counter} />
        <Animated.View style={[styles.fill, shake]}>
          <Scoreboard decimal={decimal} sighting={sighting} points={sizes.score} />
          <View className="z-10" style={{ height: stripHeight }}>
            {sighting || empty ? (
              <Sighting on={sighting} points={sizes.subtotal} settle={settle} />
            ) : (
              <SeriesStrip sizes={sizes} picked={picked} settle={settle} />
            )}
            {focused && <FlashSpot height={stripHeight} />}
          </View>
          {full ? <FullRow keys={keys} /> : <ModeTabs settle={settle} />}
          <View className="flex-row items-center gap-1 py-0.5 pl-1">
            <View className="h-12 flex-1">
              <GroupLine
                hint={hints[mode]}
                directs={hasKeys}
                note={note}
                picked={picked}
                entry={entry}
              />
              <KeypadPrompt covering decimal={decimal} keys={keys} />
            </View>
            <UndoButton keys={keys} crossing={crossing} undoAcross={undoAcross} />
          </View>
          <View className="z-20 flex-1">
            {mode === "keypad" ? (
              keypad
            ) : (
              <ModePane
                mode={mode}
                entry={entry}
                picked={picked}
                refused={refused}
                keys={keys}
                keypad={keypad}
              />
            )}
          </View>
        </Animated.View>
        <UnloggedQuestion keys={keys} />
        <LeftOpenQuestion onAsk={clear} />
      </Backdrop>
    );
  },
);
