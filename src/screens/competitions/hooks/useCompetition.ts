import type { AmendableRemote } from "../../../types/remote";
import type {
  CompetitionEntry,
  CompetitionWithClashes,
  EntryOrder,
} from "../../../validation/contract/competitions";
import { useRemote, useRemoteList } from "../../../hooks/useRemote";

export const useCompetition = (id: string): AmendableRemote<CompetitionWithClashes> =>
  useRemote(["competition", id], (api) => api.getCompetition({ params: { id } }));

export const useEntries = (id: string, order: EntryOrder): AmendableRemote<CompetitionEntry[]> =>
  useRemoteList(["entries", id, order], (api, offset) =>
    api.listEntries({ params: { id }, query: { order, offset } }),
  );
