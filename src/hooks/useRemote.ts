import { useIsFocused } from "@react-navigation/native";
import { type QueryKey, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { Api } from "../services/api/api";
import type { Remote } from "../types/remote";
import type { Page } from "../validation/contract/wire";
import { useWorkspace } from "./useServices";
import { wordError } from "./wordError";

type Options = { refreshEveryMs?: number };

/** Server data, fetched whenever its screen comes into view and after every action. */
export const useRemote = <T>(
  key: QueryKey,
  fetch: (api: Api) => Promise<T>,
  { refreshEveryMs }: Options = {},
): Remote<T> => {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const { data, error, refetch } = useQuery({
    queryKey: key,
    queryFn: () => fetch(api),
    enabled: useIsFocused(),
    refetchInterval: refreshEveryMs,
  });
  return { data, error: error ? wordError(t, error) : undefined, retry: () => void refetch() };
};

/** The same for a paged list. */
export const useRemoteList = <T>(
  key: QueryKey,
  fetch: (api: Api, offset: number) => Promise<Page<T>>,
  { refreshEveryMs }: Options = {},
): Remote<T[]> => {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => fetch(api, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.next,
    enabled: useIsFocused(),
    refetchInterval: refreshEveryMs,
  });
  return {
    data: data?.pages.flatMap((page) => page.items),
    error: error ? wordError(t, error) : undefined,
    retry: () => void refetch(),
    more: hasNextPage ? () => void fetchNextPage() : undefined,
  };
};
