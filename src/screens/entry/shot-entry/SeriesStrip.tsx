import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Button, TapArea } from "../../../components";
import { useLogged } from "../hooks/useLogged";
import { useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { SERIES_LENGTH, seriesOf, totalOf } from "../../../rules/shots/scoring";
import type { Shot } from "../../../validation/records/session";
import type { PaneProps } from "./pane";

type Props = Omit<PaneProps, "entry">;

type CellsProps = { values: string[]; count: number; current: number; size: "small" | "body" };

const Cells = ({ values, count, current, size }: CellsProps): ReactElement[] =>
  Array.from({ length: count }, (_, index) => (
    <AppText
      key={index}
      size={size}
      tone={index === current ? "inverse" : index < values.length ? "normal" : "muted"}
      maxFontSizeMultiplier={1}
      className={`flex-1 text-center tracking-[-0.6px] ${index === current ? "bg-phosphor" : ""}`}
    >
      {values[index] ?? "-"}
    </AppText>
  ));

const Strip = ({ session, list }: Props): ReactElement => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const { logbook } = useWorkspace();
  const unwrap = useLogged();
  const { decimal, shots, sighters, plannedShots } = session;
  const scoresOf = (some: Shot[] = []): string[] =>
    some.map((shot) => (decimal ? format.score(shot.tenths, true) : format.shot(shot, false)));
  const shotCells = (scores: string[]): ReactElement => (
    <Cells
      values={scores}
      count={SERIES_LENGTH}
      current={scores.length - 1}
      size={decimal ? "small" : "body"}
    />
  );

  if (shots.length === 0) {
    const sighting = list === "sighters";
    return (
      <View className="h-[76px] gap-1">
        <View className="h-6 flex-row items-center">
          {sighting && shotCells(scoresOf(sighters.slice(-SERIES_LENGTH)))}
        </View>
        <Button
          label={t("entry.sighters")}
          caption={t(sighting ? "entry.endSighters" : "entry.beginSighters")}
          on={sighting}
          onPress={() => unwrap(logbook.setStage(sighting ? "shooting" : "sighting"))}
        />
      </View>
    );
  }

  const series = seriesOf(shots);
  const subtotals = series.map((some) => format.score(totalOf(some), decimal));
  const scores = scoresOf(series.at(-1));
  return (
    <View className="h-[76px] gap-1">
      <View
        accessible
        role="group"
        testID="subtotals"
        aria-label={t("entry.subtotals", { scores: subtotals.join("; ") })}
        className="h-6 flex-row items-center"
      >
        <Cells
          values={subtotals}
          count={Math.ceil(plannedShots / SERIES_LENGTH)}
          current={subtotals.length - 1}
          size="body"
        />
      </View>
      <TapArea
        role="button"
        aria-label={t("entry.correctSeries", { scores: scores.join("; ") })}
        onPress={() => navigate("Corrections", { sessionId: session.id })}
        className="-mx-2 h-12 flex-row items-center border-y-2 border-faint active:bg-faint"
      >
        {shotCells(scores)}
      </TapArea>
    </View>
  );
};

/** Series subtotals and this series' shots; before the first counted shot, the sighters. */
export const SeriesStrip = memo(Strip);
