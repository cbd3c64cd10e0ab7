import { useIsFocused } from "@react-navigation/native";
import { useMemo, useSyncExternalStore } from "react";
import type { Collection } from "../services/store/collection";
import { sessionPacking, type StoredSession } from "../services/store/sessionPacking";
import type { Preferences } from "../validation/records/preferences";
import type { RunningSession } from "../validation/records/runningSession";
import type { Session } from "../validation/records/session";
import { useLocalChange } from "./useLocalChange";
import { useWorkspace } from "./useServices";

export const useRecord = <T, S>(collection: Collection<T, S>, id: string): T | undefined =>
  useSyncExternalStore(collection.subscribe, () => collection.get(id));

export const useRecords = <T, S>(collection: Collection<T, S>): readonly T[] =>
  useSyncExternalStore(collection.subscribe, collection.all);

export const unheard = (): (() => void) => () => {};

/** A screen that is out of view passes `live` as false, so that a shot does not redraw it. */
export const useRunningSession = (live = true): RunningSession | undefined => {
  const { logbook } = useWorkspace();
  return useSyncExternalStore(live ? logbook.subscribe : unheard, logbook.running);
};

/** A finished session that is running again. It shows in place of its finished copy. */
export const useContinuedSession = (): Session | undefined => {
  const running = useRunningSession(useIsFocused());
  return running?.reopened && running.session.shots.length > 0 ? running.session : undefined;
};

/** The finished sessions and a continued one, newest first, with their shots still packed. */
export const useSessionSummaries = (): StoredSession[] => {
  const { sessions } = useWorkspace();
  const rows = useSyncExternalStore(sessions.subscribe, sessions.list);
  const continued = useContinuedSession();
  return useMemo(
    () =>
      rows
        .map(({ id, data }) => (id === continued?.id ? sessionPacking.pack(continued) : data))
        .sort((a, b) => b.startedAt - a.startedAt),
    [continued, rows],
  );
};

/** The newest finished session that `fits`. Out of view, Finish does not wait for it to be found. */
export const useLatestSession = (
  live: boolean,
  fits?: (session: StoredSession) => boolean,
): StoredSession | undefined => {
  const { sessions } = useWorkspace();
  const rows = useSyncExternalStore(live ? sessions.subscribe : unheard, sessions.list);
  return useMemo(
    () =>
      rows.reduce<StoredSession | undefined>(
        (latest, { data }) =>
          (latest && latest.startedAt >= data.startedAt) || fits?.(data) === false ? latest : data,
        undefined,
      ),
    [fits, rows],
  );
};

export const usePreferences = (): [Preferences, (changes: Partial<Preferences>) => void] => {
  const { preferences } = useWorkspace();
  const change = useLocalChange();
  return [
    useSyncExternalStore(preferences.subscribe, preferences.get),
    (changes) => void change(() => preferences.update(changes)),
  ];
};
