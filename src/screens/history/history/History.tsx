import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { AddButton, AppText, Button, EmptyLine, Loaded, Notice, Screen } from "../../../components";
import {
  useHistoryReach,
  useRunningSession,
  useSessionSummaries,
  useSolo,
  useSyncOnFocus,
  useWholeHistory,
  useWorkspace,
} from "../../../hooks";
import { FREE_HISTORY_DAYS } from "../../../rules/club/paidAccess";
import { type HistoryFilter, narrowHistory } from "../../../rules/read/history";
import { FilterSheet } from "./FilterSheet";
import { HistoryCard } from "./HistoryCard";

const EVERYTHING: HistoryFilter = { discipline: null, type: null };

const nameOf = (t: TFunction, { discipline, type }: HistoryFilter): string => {
  if (discipline) return t(type ? `sessionName.${discipline}.${type}` : `discipline.${discipline}`);
  return t(type ? `sessionType.${type}` : "common.all");
};

/** Apart from the list, so that a shot in the running session does not redraw the cards. */
const StartButton = (): ReactElement => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return useRunningSession() ? (
    <Button label={t("log.continue")} onPress={() => navigate("ShotEntry")} className="flex-1" />
  ) : (
    <AddButton label={t("setup.title")} onPress={() => navigate("SessionSetup")} />
  );
};

const OlderSessions = ({ count }: { count: number }): ReactElement => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <View className="gap-2">
      <AppText className="text-center">
        {t("history.older", { count, days: FREE_HISTORY_DAYS })}
      </AppText>
      <Button label={t("settings.subscription")} onPress={() => navigate("Subscription")} />
    </View>
  );
};

export const History = (): ReactElement => {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const solo = useSolo();
  const sessions = useSessionSummaries();
  const history = useWholeHistory();
  const { isOpen, judged } = useHistoryReach();
  const [filter, setFilter] = useState(EVERYTHING);
  const [filtering, setFiltering] = useState(false);
  useSyncOnFocus();

  const { shown, older } = useMemo(
    () => narrowHistory(sessions, filter, isOpen),
    [sessions, filter, isOpen],
  );
  const unreadable = workspace.sessions.unreadableIds().length;
  const none = sessions.length === 0;

  const empty = none ? (
    history.data && <EmptyLine message={t("common.noSessions")} />
  ) : older > 0 ? (
    <EmptyLine message={t("history.noneRecent", { days: FREE_HISTORY_DAYS })} />
  ) : (
    <View>
      <EmptyLine message={t("history.noMatch")} />
      <Button label={t("history.showAll")} onPress={() => setFilter(EVERYTHING)} />
    </View>
  );
  const foot = none ? (
    <StartButton />
  ) : (
    <Button
      label={t("history.filterBy", { filter: nameOf(t, filter) })}
      onPress={() => setFiltering(true)}
      className="flex-1"
    />
  );

  return (
    <Screen fixed title={t("tabs.History.name")} foot={foot}>
      <Loaded remote={history}>{() => null}</Loaded>
      <FlatList
        // A new filter starts at the newest session again.
        key={`${filter.discipline} ${filter.type}`}
        data={shown}
        keyExtractor={(session) => session.id}
        renderItem={({ item }) => (
          <HistoryCard
            session={item}
            mark={solo ? undefined : workspace.sessions.row(item.id)?.mark}
            undecided={workspace.sessions.row(item.id)?.rival !== undefined}
            hasVerdict={judged.has(item.id)}
          />
        )}
        initialNumToRender={8}
        windowSize={7}
        contentContainerClassName="gap-4 py-2"
        ListHeaderComponent={
          unreadable > 0 ? (
            <Notice tone="caution" message={t("history.unreadable", { count: unreadable })} />
          ) : null
        }
        ListEmptyComponent={empty}
        ListFooterComponent={older > 0 ? <OlderSessions count={older} /> : null}
      />
      {filtering && (
        <FilterSheet filter={filter} onChange={setFilter} onClose={() => setFiltering(false)} />
      )}
    </Screen>
  );
};
