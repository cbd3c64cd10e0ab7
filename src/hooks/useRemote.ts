import { useIsFocused } from "@react-navigation/native";
import { type QueryKey, useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import type { Api } from "../services/api/api";
import type { Remote } from "../types/remote";
import type { Page } from "../validation/contract/wire";
import { useReconnection } from "./useReconnection";
import { useProfile, useWorkspace } from "./useServices";
import { wordError } from "./wordError";

type Options = { refreshEveryMs?: number };

type Fetching = { queryKey: QueryKey; enabled: boolean; refetchInterval: number | undefined };

/** What was fetched in one club or role is never shown in another. */
const useFetching = (key: QueryKey, { refreshEveryMs }: Options): Fetching => {
  const { clubId, role } = useProfile();
  return {
    queryKey: [clubId, role, ...key],
    enabled: useIsFocused(),
    refetchInterval: refreshEveryMs,
  };
};

/** A screen shows one notice for all its failed calls, so Retry repeats them all. */
const useFailure = (failure: Error | null): Omit<Remote<never>, "data"> => {
  const { t } = useTranslation();
  const client = useQueryClient();
  const retry = useCallback(() => void client.invalidateQueries(), [client]);
  useReconnection(failure, retry);
  return { error: failure ? wordError(t, failure) : undefined, retry };
};

/** Server data, fetched whenever its screen comes into view and after every action. */
export const useRemote = <T>(
  key: QueryKey,
  fetch: (api: Api) => Promise<T>,
  options: Options = {},
): Remote<T> => {
  const { api } = useWorkspace();
  const { data, error } = useQuery({ ...useFetching(key, options), queryFn: () => fetch(api) });
  return { data, ...useFailure(error) };
};

/** The same for a paged list. */
export const useRemoteList = <T>(
  key: QueryKey,
  fetch: (api: Api, offset: number) => Promise<Page<T>>,
  options: Options = {},
): Remote<T[]> => {
  const { api } = useWorkspace();
  const { data, error, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...useFetching(key, options),
    queryFn: ({ pageParam }) => fetch(api, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.next,
  });
  return {
    data: data?.pages.flatMap((page) => page.items),
    ...useFailure(error),
    more: hasNextPage ? () => void fetchNextPage() : undefined,
  };
};
