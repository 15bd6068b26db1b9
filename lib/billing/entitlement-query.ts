import { queryOptions, useQuery } from '@tanstack/react-query';

import { useSession } from '@/lib/account/use-session';
import type { ApiClient } from '@/lib/api/api-client';
import { useApi } from '@/lib/api/DataProvider';

export const ENTITLEMENT_QUERY_KEY = ['account', 'entitlement'] as const;

export function getEntitlementQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: ENTITLEMENT_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/me/entitlement', { signal }),
    // The reader may be returning from the store, where a subscription can be resumed.
    refetchOnWindowFocus: 'always',
  });
}

/** Disabled for a guest. `isLoading` tells an unknown entitlement from a free one. */
export function useEntitlementQuery() {
  const { isSignedIn } = useSession();
  return useQuery({ ...getEntitlementQueryOptions(useApi()), enabled: isSignedIn });
}
