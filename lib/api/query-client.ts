import { type Query, QueryClient } from '@tanstack/react-query';

/**
 * The first element of every query key.
 * - public: the same for every reader; persisted.
 * - account: depends on who is signed in, if anyone; persisted; cleared when that changes.
 * - memory: never persisted; cleared like account.
 */
export const QUERY_SCOPES = ['public', 'account', 'memory'] as const;

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [(typeof QUERY_SCOPES)[number], ...unknown[]];
  }
}

const DEFAULT_STALE_TIME_MS = 60_000;

export function isPersistedQuery({ queryKey: [scope] }: Pick<Query, 'queryKey'>): boolean {
  return scope === 'public' || scope === 'account';
}

export function isPrivateQuery({ queryKey: [scope] }: Pick<Query, 'queryKey'>): boolean {
  return scope !== 'public';
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Offline, a request fails instead of pausing, so no screen waits forever. Recovery is the
      // refetch on reconnect.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: DEFAULT_STALE_TIME_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  // A persisted query leaves memory when QueryPersister evicts it.
  queryClient.setQueryDefaults(['public'], { gcTime: Infinity });
  queryClient.setQueryDefaults(['account'], { gcTime: Infinity });
  return queryClient;
}

/** Drops the data of every query that is not public, and cancels their requests. */
export function clearPrivateQueries(queryClient: QueryClient): void {
  const queryCache = queryClient.getQueryCache();
  for (const query of queryCache.findAll({ predicate: isPrivateQuery })) {
    // Removing a query does not notify the components that show it; resetting does.
    if (query.getObserversCount() > 0) query.reset();
    else queryCache.remove(query);
  }
}
