import { type ReactElement, useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { BETWEEN_SHOTS_MS, Button, ShotGroup } from "../../../../components";
import { usePreferences } from "../../../../hooks";
import { useFormat } from "../../../../i18n/format";
import { clockOf } from "../../../../rules/shots/group";
import { nudged, spanOf } from "../../../../rules/shots/plot";
import type { Position } from "../../../../validation/records/session";
import type { PaneProps } from "../pane";
import { DialSheet } from "./DialSheet";
import { GroupFacts } from "./GroupFacts";
import { Loupe, type LoupeHandle } from "./Loupe";
import { useAiming } from "./useAiming";
import { ViewButtons } from "./ViewButtons";

/** A row or column of buttons, with its gap. */
const BUTTONS = 54;

export const PlotPane = ({ session, list, entry }: PaneProps): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const [{ plotView, leftThumb }] = usePreferences();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [dialling, setDialling] = useState(false);
  const loupe = useRef<LoupeHandle>(null);
  const { discipline, decimal } = session;
  const shots = session[list];
  const last = shots.at(-1);

  // The view buttons go wherever they leave the larger face.
  const tall = room.height > room.width;
  const size = Math.floor(
    Math.min(room.width - (tall ? 0 : BUTTONS), room.height - (tall ? BUTTONS : 0)),
  );
  const face = { discipline, size, span: spanOf(discipline, plotView) };
  const plot = useCallback(
    (position: Position) => void entry.add([{ source: "plot", position }]),
    [entry],
  );
  const miss = useCallback(() => entry.add([{ source: "plot", tenths: 0 }]), [entry]);
  const aiming = useAiming(face, loupe, plot);

  const nudgedLast = (by: 1 | -1): Position | undefined =>
    last?.position ? nudged(session, last.position, by) : undefined;
  const move = (by: 1 | -1): void => {
    const position = nudgedLast(by);
    if (!position) return;
    entry.change({
      list,
      index: shots.length - 1,
      remove: 1,
      insert: [{ source: "plot", position }],
    });
  };
  const nudge = (by: 1 | -1, caption: string, label: string): ReactElement => (
    <Button
      label={label}
      caption={caption}
      size="key"
      disabled={!nudgedLast(by)}
      onPress={() => move(by)}
      className="w-14"
    />
  );
  const summary = last?.position
    ? t("plot.faceWithLast", {
        score: format.score(last.tenths, decimal),
        clock: clockOf(last.position),
      })
    : t("plot.face");

  return (
    <View className="flex-1">
      <View
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
        className={`flex-1 items-center gap-1.5 overflow-hidden ${tall ? "justify-evenly" : `justify-between ${leftThumb ? "flex-row-reverse" : "flex-row"}`}`}
      >
        <ViewButtons inRow={tall} onDial={setDialling} />
        {size > 0 && (
          <GestureDetector gesture={aiming}>
            <View collapsable={false} testID="face">
              <ShotGroup {...face} shots={shots} marked={shots.slice(-1)} summary={summary} />
            </View>
          </GestureDetector>
        )}
      </View>
      <GroupFacts shots={shots} />
      <View className={`gap-1.5 ${leftThumb ? "flex-row-reverse" : "flex-row"}`}>
        <Button label={t("entry.undo")} onPress={entry.undo} className="flex-1" />
        <Button
          label={t("plot.miss")}
          restMs={BETWEEN_SHOTS_MS}
          onPress={miss}
          className="flex-1"
        />
        {nudge(-1, "-", t("plot.lower"))}
        {nudge(1, "+", t("plot.higher"))}
      </View>
      <Loupe ref={loupe} discipline={discipline} decimal={decimal} />
      {dialling && (
        <DialSheet discipline={discipline} onPlot={plot} onClose={() => setDialling(false)} />
      )}
    </View>
  );
};
