import { QueryClient, type QueryKey } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    /** `offline` keeps a query's answer on the phone: see `offlineCache`. */
    queryMeta: { offline?: boolean };
  }
}

/**
 * Holds all server data. A key starts with the id of the band or venue that the data belongs to, or with
 * "account", so that losing a membership can drop exactly its data.
 */
export const queryClient = new QueryClient({
  defaultOptions: {
    // Calls go out whatever the phone believes about its network, and fail in words instead of waiting unseen.
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: 10_000 },
    mutations: { networkMode: 'always' },
  },
});

export const ACCOUNT = 'account';

/** Marks everything under these keys as out of date, and reloads what is on screen. */
export async function refresh(...keys: QueryKey[]): Promise<void> {
  await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

export const reloadStale = () =>
  queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
