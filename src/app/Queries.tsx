import {
  focusManager,
  MutationCache,
  QueryCache,
  QueryClient,
  QueryClientProvider,
} from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { useServices } from "../hooks";
import type { Account } from "../services/account/account";
import { deniesAccess, isRefusal } from "../services/api/failure";
import { onChanceToConnect } from "../services/device/onChanceToConnect";
import { inForeground, onAppState } from "../services/device/onForeground";
import { PAGE_SIZE } from "../validation/contract/wire";

// A call fails at once with its reason, and is not held back until there is a connection.
const AT_ONCE = { networkMode: "always", retry: false, gcTime: Infinity } as const;

const REFRESH_MS = 5000;

/** A refresh fetches every page again, so a long list waits its turn once for each. */
const pagesIn = (data: unknown): number =>
  (Array.isArray(data)
    ? Math.ceil(data.length / PAGE_SIZE)
    : (data as { pages?: unknown[] } | null | undefined)?.pages?.length) || 1;

const createClient = (account: Account): QueryClient => {
  // The app offers only what the user's role allows, so this refusal means that the role has changed.
  const checkRole = (error: Error): void => {
    if (isRefusal(error, "forbidden")) account.refreshProfile().catch(() => {});
  };
  const queryCache = new QueryCache({
    // Whoever is refused one record may have lost others too, so the screens behind forget theirs.
    onError: (error, refused) => {
      if (!deniesAccess(error)) return;
      for (const query of queryCache.findAll({ type: "inactive" })) query.reset();
      refused.setState({ data: undefined });
      checkRole(error);
    },
  });
  return new QueryClient({
    queryCache,
    mutationCache: new MutationCache({ onError: checkRole }),
    defaultOptions: {
      queries: {
        ...AT_ONCE,
        refetchOnWindowFocus: false,
        // A failed one waits for Retry or the connection, so that its notice does not flicker.
        refetchInterval: ({ state }) => !state.error && REFRESH_MS * pagesIn(state.data),
      },
      mutations: AT_ONCE,
    },
  });
};

type Props = { children: ReactNode };

/** The cache of server data. What is on screen is fetched again on a return to the app or a network. */
export const Queries = ({ children }: Props): ReactElement => {
  const { account } = useServices();
  const [client] = useState(() => createClient(account));
  useEffect(() => onChanceToConnect(() => void client.invalidateQueries()), [client]);
  // Refreshing rests in the background, which the library can tell by itself only in a browser.
  useEffect(() => onAppState(() => focusManager.setFocused(inForeground())), []);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
};
