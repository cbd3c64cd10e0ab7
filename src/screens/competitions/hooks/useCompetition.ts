import type { Remote } from "../../../types/remote";
import type {
  CompetitionEntry,
  CompetitionWithClashes,
  EntryOrder,
} from "../../../validation/contract/competitions";
import { useRemote, useRemoteList } from "../../../hooks/useRemote";

const LIVE = { refreshEveryMs: 5000 };

export const useCompetition = (id: string): Remote<CompetitionWithClashes> =>
  useRemote(["competition", id], (api) => api.getCompetition({ params: { id } }), LIVE);

export const useEntries = (id: string, order: EntryOrder): Remote<CompetitionEntry[]> =>
  useRemoteList(
    ["entries", id, order],
    (api, offset) => api.listEntries({ params: { id }, query: { order, offset } }),
    LIVE,
  );
