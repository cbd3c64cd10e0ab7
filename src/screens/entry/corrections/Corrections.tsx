import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { AddButton, AppText, EmptyLine, Fact, Screen } from "../../../components";
import { useRecord, useRunningSession, useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { SERIES_LENGTH, seriesOf, summaryOf, totalOf } from "../../../rules/shots/scoring";
import type { ScreenProps } from "../../../types/routes";
import { ShotEditor } from "./ShotEditor";
import { ShotGrid } from "./ShotGrid";

/** Stands for a shot after the last; real ids are never negative. */
const NEW_SHOT = -1;

export const Corrections = ({ route }: ScreenProps<"Corrections">): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { sessionId } = route.params;
  const running = useRunningSession()?.session;
  const finished = useRecord(useWorkspace().sessions, sessionId);
  const [selectedId, select] = useState<number>();
  const session = running?.id === sessionId ? running : finished;
  if (!session) {
    return (
      <Screen title={t("corrections.title")}>
        <EmptyLine message={t("refusals.notFound")} />
      </Screen>
    );
  }

  const { shots, sighters, decimal } = session;
  const list = sighters.some(({ id }) => id === selectedId) ? "sighters" : "shots";
  const index =
    selectedId === NEW_SHOT ? shots.length : session[list].findIndex(({ id }) => id === selectedId);
  const grid = { decimal, selectedId, onSelect: select };
  const series = seriesOf(shots).map((some, place) => (
    <ShotGrid
      key={place}
      {...grid}
      list="shots"
      shots={some}
      offset={place * SERIES_LENGTH}
      title={t("corrections.series", {
        number: place + 1,
        total: format.score(totalOf(some), decimal),
      })}
    />
  ));
  const roomForMore = index < 0 && shots.length < session.plannedShots;

  return (
    <Screen
      fixed
      title={t("corrections.title")}
      foot={
        roomForMore && <AddButton label={t("corrections.add")} onPress={() => select(NEW_SHOT)} />
      }
    >
      <ScrollView className="flex-1">
        <View className="gap-2 pb-4">
          <Fact label={t("entry.total")} value={format.result(summaryOf(session))} />
          <AppText tone="muted">{t("corrections.howTo")}</AppText>
          {/* At the line, the shot to correct is nearly always in the latest series. */}
          {session === running ? series.reverse() : series}
          {sighters.length > 0 && (
            <ShotGrid
              {...grid}
              list="sighters"
              shots={sighters}
              offset={0}
              title={t("entry.sighters")}
            />
          )}
        </View>
      </ScrollView>
      {index >= 0 && (
        <ShotEditor
          key={selectedId}
          session={session}
          list={list}
          index={index}
          onDone={() => select(undefined)}
        />
      )}
    </Screen>
  );
};
