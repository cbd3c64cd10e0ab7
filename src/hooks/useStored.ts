import { useMemo, useSyncExternalStore } from "react";
import type { Collection } from "../services/store/collection";
import type { StoredSession } from "../services/store/sessionPacking";
import type { Preferences } from "../validation/records/preferences";
import type { RunningSession } from "../validation/records/runningSession";
import { useLocalChange } from "./useLocalChange";
import { useWorkspace } from "./useServices";

export const useRecord = <T, S>(collection: Collection<T, S>, id: string): T | undefined =>
  useSyncExternalStore(collection.subscribe, () => collection.get(id));

export const useRecords = <T, S>(collection: Collection<T, S>): readonly T[] =>
  useSyncExternalStore(collection.subscribe, collection.all);

/** The finished sessions, newest first, with their shots still packed. */
export const useSessionSummaries = (): StoredSession[] => {
  const { sessions } = useWorkspace();
  const rows = useSyncExternalStore(sessions.subscribe, sessions.list);
  return useMemo(
    () => rows.map((row) => row.data).sort((a, b) => b.startedAt - a.startedAt),
    [rows],
  );
};

export const unheard = (): (() => void) => () => {};

/** A screen that is out of view passes `live` as false, so that a shot does not redraw it. */
export const useRunningSession = (live = true): RunningSession | undefined => {
  const { logbook } = useWorkspace();
  return useSyncExternalStore(live ? logbook.subscribe : unheard, logbook.running);
};

/** The newest finished session. Out of view, Finish does not wait for it to be found. */
export const useLatestSession = (live: boolean): StoredSession | undefined => {
  const { sessions } = useWorkspace();
  const rows = useSyncExternalStore(live ? sessions.subscribe : unheard, sessions.list);
  return useMemo(
    () =>
      rows.reduce<StoredSession | undefined>(
        (latest, { data }) => (latest && latest.startedAt >= data.startedAt ? latest : data),
        undefined,
      ),
    [rows],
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
