import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSessionStore } from '@/lib/account/SessionProvider';
import { useApi } from '@/lib/api/DataProvider';
import { useServices } from '@/lib/services/ServicesProvider';

import { ENTITLEMENT_QUERY_KEY } from './entitlement-query';
import { PurchaseFlow } from './purchase-flow';

export function usePurchaseFlow(): PurchaseFlow {
  const api = useApi();
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const sessionStore = useSessionStore();

  return useMemo(
    () =>
      new PurchaseFlow({
        api,
        billing,
        async saveEntitlement(entitlement) {
          // A reply that arrives after a sign-out must not reach the next account's cache.
          if (entitlement.userId !== sessionStore.getUser()?.id) return;
          await queryClient.cancelQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
          queryClient.setQueryData(ENTITLEMENT_QUERY_KEY, entitlement);
        },
      }),
    [api, billing, queryClient, sessionStore],
  );
}
