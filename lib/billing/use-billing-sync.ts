import { hashKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { useSession } from '@/lib/account/use-session';
import { isPrivateQuery } from '@/lib/api/query-client';
import { useIsOnline } from '@/lib/api/use-is-online';
import { useServices } from '@/lib/services/ServicesProvider';

import { ENTITLEMENT_QUERY_KEY, useEntitlementQuery } from './entitlement-query';
import { logStoreError } from './purchase-flow';
import { usePremiumAccess } from './use-premium-access';
import { usePurchaseFlow } from './use-purchase-flow';

/** Keeps the store, the server and the cached queries in agreement. Mounted once. */
export function useBillingSync(): void {
  useUnfinishedPurchaseSync();
  useLapsedSubscriptionRecovery();
  useRefetchOnAccessChange();
}

/** Runs at launch, sign-in, reconnection, return to the foreground and each store update. */
function useUnfinishedPurchaseSync(): void {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const purchaseFlow = usePurchaseFlow();
  const userId = useSession().user?.id;
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!userId || !isOnline) return;
    const submitPurchases = () =>
      void purchaseFlow.submitUnfinishedPurchases().catch(logStoreError);

    submitPurchases();
    const unsubscribeFromStore = billing.onPurchaseUpdate(() => {
      submitPurchases();
      // A purchase that the server has already acknowledged is no longer listed as unfinished.
      void queryClient.invalidateQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
    });
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') submitPurchases();
    });
    return () => {
      unsubscribeFromStore();
      subscription.remove();
    };
  }, [billing, purchaseFlow, queryClient, userId, isOnline]);
}

/** When the cached entitlement expires, asks the server and then the store for a renewal. */
function useLapsedSubscriptionRecovery(): void {
  const purchaseFlow = usePurchaseFlow();
  const expiresAt = useEntitlementQuery().data?.expiresAt;
  const isPremium = usePremiumAccess();
  const isOnline = useIsOnline();
  const hasLapsed = Boolean(expiresAt) && !isPremium;

  useEffect(() => {
    if (hasLapsed && isOnline) void purchaseFlow.recoverLapsedSubscription().catch(logStoreError);
  }, [purchaseFlow, hasLapsed, isOnline]);
}

/** Article bodies, the question limit and the hub all depend on the entitlement. */
function useRefetchOnAccessChange(): void {
  const queryClient = useQueryClient();
  const isPremium = usePremiumAccess();
  const previousIsPremium = useRef(isPremium);

  useEffect(() => {
    if (previousIsPremium.current === isPremium) return;
    previousIsPremium.current = isPremium;
    void queryClient.invalidateQueries({
      predicate: (query) =>
        isPrivateQuery(query) && query.queryHash !== hashKey(ENTITLEMENT_QUERY_KEY),
    });
  }, [queryClient, isPremium]);
}
