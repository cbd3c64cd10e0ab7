import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import type { Collection, LiveRow, Row } from "../services/store/collection";
import type { StoredSession } from "../services/store/sessionPacking";
import type { SyncState } from "../services/sync/sync";
import { sum } from "../utils/numbers";
import { useAccountState, useWorkspace } from "./useServices";

type SyncStatus = SyncState & {
  /** The state of things in a word or two. */
  summary: string;
  /** Sessions, and then other records, whose latest change the server does not have. */
  sessions: number;
  others: number;
  /** How many of them the server has refused. */
  refused: number;
  /** Whether it has refused any because the account is full. */
  full: boolean;
};

const useCount = <T, S>(collection: Collection<T, S>, counts: (row: Row<S>) => boolean): number =>
  useSyncExternalStore(collection.subscribe, () => collection.unsynced().filter(counts).length);

const useUnsynced = <T, S>(
  collection: Collection<T, S>,
): Record<"all" | "refused" | "overQuota", number> => ({
  all: useCount(collection, () => true),
  refused: useCount(collection, (row) => row.mark === "parked" && !row.rival),
  overQuota: useCount(collection, (row) => row.refusal === "accountFull"),
});

/** A session that was changed on two phones in ways that do not fit together. */
export const useUndecidedSession = (): LiveRow<StoredSession> | undefined => {
  const { sessions } = useWorkspace();
  return useSyncExternalStore(sessions.subscribe, () => sessions.list().find((row) => row.rival));
};

export const useSyncStatus = (): SyncStatus => {
  const { t } = useTranslation();
  const { sync, sessions: stored, goals, badges, reminders } = useWorkspace();
  const { expired } = useAccountState();
  const state = useSyncExternalStore(sync.subscribe, sync.state);
  const undecided = useUndecidedSession();
  const counts = [
    useUnsynced(stored),
    useUnsynced(goals),
    useUnsynced(badges),
    useUnsynced(reminders),
  ] as const;
  const [{ all: sessions }] = counts;
  const total = sum(counts.map(({ all }) => all));

  const summarise = (): string => {
    if (expired) return t("signIn.again");
    if (state.running) return t("sync.running");
    if (undecided) return t("sync.choose");
    if (total > 0) return t("sync.waiting", { count: total });
    return t(state.error || state.syncedAt === null ? "sync.behind" : "sync.upToDate");
  };
  return {
    ...state,
    summary: summarise(),
    sessions,
    others: total - sessions,
    refused: sum(counts.map(({ refused }) => refused)),
    full: counts.some(({ overQuota }) => overQuota > 0),
  };
};
