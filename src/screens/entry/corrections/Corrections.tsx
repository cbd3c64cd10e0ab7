import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { AddButton, AppText, clearFlash, Fact, Screen } from "../../../components";
import { useFormat } from "../../../i18n/format";
import { hasRoom } from "../../../rules/session/running";
import { SERIES_LENGTH, seriesOf, summaryOf, totalOf } from "../../../rules/shots/scoring";
import { placeOf, type ShotPlace } from "../../../rules/shots/shotChanges";
import type { ScreenProps } from "../../../types/routes";
import { useSession } from "../hooks/useSession";
import { NoSession } from "../session-menu/NoSession";
import { ShotEditor } from "./ShotEditor";
import { ShotGrid } from "./ShotGrid";
import { useChosenInView } from "./useChosenInView";

/** Stands for a shot after the last; real ids are never negative. */
const NEW_SHOT = -1;

export const Corrections = ({ route }: ScreenProps<"Corrections">): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { session, running } = useSession(route.params.sessionId);
  const [selectedId, setSelectedId] = useState<number>();
  const { scroller, content, chosen, onLayout } = useChosenInView(selectedId);
  if (!session) return <NoSession title={t("corrections.title")} />;

  const { shots, sighters, decimal } = session;
  const afterLast: ShotPlace = { list: "shots", index: shots.length };
  const place =
    selectedId === undefined
      ? undefined
      : selectedId === NEW_SHOT
        ? afterLast
        : placeOf(session, selectedId);
  const select = (id: number): void => {
    clearFlash();
    setSelectedId(id);
  };

  const grid = { decimal, selectedId, selectedRef: chosen, onSelect: select };
  const series = seriesOf(shots).map((some, number) => (
    <ShotGrid
      key={number}
      {...grid}
      list="shots"
      shots={some}
      offset={number * SERIES_LENGTH}
      title={t("corrections.series", {
        number: number + 1,
        total: format.score(totalOf(some), decimal),
      })}
    />
  ));
  const sighted = sighters.length > 0 && (
    <ShotGrid {...grid} list="sighters" shots={sighters} offset={0} title={t("entry.sighters")} />
  );
  // At the line, the shot to correct is nearly always among the latest.
  const sighting = running?.stage === "sighting";

  return (
    <Screen
      fixed
      title={t("corrections.title")}
      foot={
        !place &&
        hasRoom(session) && (
          <AddButton label={t("corrections.add")} onPress={() => select(NEW_SHOT)} />
        )
      }
    >
      <ScrollView ref={scroller} onLayout={onLayout} className="flex-1">
        <View ref={content} collapsable={false} className="gap-2 pb-4">
          <Fact label={t("entry.total")} value={format.result(summaryOf(session))} />
          <AppText tone="muted">{t("corrections.howTo")}</AppText>
          {sighting && sighted}
          {running ? series.reverse() : series}
          {!sighting && sighted}
        </View>
      </ScrollView>
      {place && (
        <ShotEditor
          key={selectedId}
          session={session}
          place={place}
          onDone={() => setSelectedId(undefined)}
        />
      )}
    </Screen>
  );
};
