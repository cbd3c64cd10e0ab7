import { useIsFocused } from "@react-navigation/native";
import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import type { Api } from "../services/api/api";
import { deniesAccess, isOffline } from "../services/api/failure";
import type { AmendableRemote, Remote } from "../types/remote";
import { type Listed, listKey } from "../utils/listKey";
import type { Page } from "../validation/contract/wire";
import { useReconnection } from "./useReconnection";
import { useProfile, useWorkspace } from "./useServices";
import { wordError } from "./wordError";

type Fetching = {
  queryKey: QueryKey;
  enabled: boolean;
  retry(failures: number, failure: Error): boolean;
  retryDelay: number;
};

const useFetching = (key: QueryKey): Fetching => {
  const { clubId, role } = useProfile();
  const client = useQueryClient();
  // What was fetched in one club or role is never shown in another.
  const queryKey = [clubId, role, ...key];
  return {
    queryKey,
    enabled: useIsFocused(),
    // A weak signal drops single calls, and a refresh that reported each would blink its notice.
    retry: (failures, failure) =>
      failures < 2 && isOffline(failure) && client.getQueryState(queryKey)?.status === "success",
    retryDelay: 500,
  };
};

/** A screen shows one notice for all its failed calls, so Retry repeats them all. */
const useFailure = (failure: Error | null): Omit<Remote<never>, "data"> => {
  const { t } = useTranslation();
  const client = useQueryClient();
  const retry = useCallback(() => void client.invalidateQueries(), [client]);
  useReconnection(failure, retry);
  return {
    error: failure ? wordError(t, failure) : undefined,
    denied: deniesAccess(failure),
    retry,
  };
};

/** Server data, kept fresh while its screen is in view and fetched again after every action. */
export const useRemote = <T>(
  key: QueryKey,
  fetch: (api: Api) => Promise<T>,
): AmendableRemote<T> => {
  const { api } = useWorkspace();
  const client = useQueryClient();
  const fetching = useFetching(key);
  const { data, error } = useQuery({ ...fetching, queryFn: () => fetch(api) });
  return {
    data,
    ...useFailure(error),
    amend: (change) => client.setQueryData<T>(fetching.queryKey, (held) => held && change(held)),
  };
};

/** The same for a paged list, which is amended a page at a time. */
export const useRemoteList = <T extends Listed>(
  key: QueryKey,
  fetch: (api: Api, offset: number) => Promise<Page<T>>,
): AmendableRemote<T[]> => {
  const { api } = useWorkspace();
  const client = useQueryClient();
  const fetching = useFetching(key);
  const { data, error, hasNextPage, fetchNextPage, isFetchingNextPage } = useInfiniteQuery({
    ...fetching,
    queryFn: ({ pageParam }) => fetch(api, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.next,
  });
  const items = data?.pages.flatMap((page) => page.items);
  return {
    // An item that is added between two pages' calls pushes another onto both.
    data: items && [...new Map(items.map((item) => [listKey(item), item])).values()],
    ...useFailure(error),
    more: hasNextPage ? () => void fetchNextPage() : undefined,
    loadingMore: isFetchingNextPage,
    amend: (change) =>
      client.setQueryData<InfiniteData<Page<T>>>(
        fetching.queryKey,
        (held) =>
          held && {
            ...held,
            pages: held.pages.map((page) => ({ ...page, items: change(page.items) })),
          },
      ),
  };
};
