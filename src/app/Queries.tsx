import { QueryCache, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { ApiError } from "../services/api/failure";
import { onChanceToConnect } from "../services/device/onChanceToConnect";

// A call fails at once with its reason, and is not held back until there is a connection.
const AT_ONCE = { networkMode: "always", retry: false, gcTime: Infinity } as const;

const deniesAccess = (error: Error): boolean =>
  error instanceof ApiError &&
  error.failure.kind === "refused" &&
  [403, 404].includes(error.failure.status);

const createClient = (): QueryClient => {
  const queryCache = new QueryCache({
    // Whoever is refused one record may have lost others too, so the screens behind forget theirs.
    onError: (error, refused) => {
      if (!deniesAccess(error)) return;
      for (const query of queryCache.findAll({ type: "inactive" })) query.reset();
      refused.setState({ data: undefined });
    },
  });
  const queries = { ...AT_ONCE, refetchOnWindowFocus: false };
  return new QueryClient({ queryCache, defaultOptions: { queries, mutations: AT_ONCE } });
};

type Props = { children: ReactNode };

/** The cache of server data. What is on screen is fetched again on a return to the app or a network. */
export const Queries = ({ children }: Props): ReactElement => {
  const [client] = useState(createClient);
  useEffect(() => onChanceToConnect(() => void client.invalidateQueries()), [client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
};
