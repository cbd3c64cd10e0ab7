import type { Remote } from "../types/remote";
import type { Competition, Entry, EntryOrder } from "../validation/contract/competitions";
import { useRemote, useRemoteList } from "./useRemote";

const LIVE = { refreshEveryMs: 5000 };

export const useCompetition = (id: string): Remote<Competition> =>
  useRemote(["competition", id], (api) => api.getCompetition({ params: { id } }), LIVE);

export const useEntries = (id: string, order: EntryOrder): Remote<Entry[]> =>
  useRemoteList(
    ["entries", id, order],
    (api, offset) => api.listEntries({ params: { id }, query: { order, offset } }),
    LIVE,
  );
