import { t } from '@lingui/core/macro';

import type { Store } from '@/lib/services/billing/billing-service';

import type { Entitlement } from './entitlement';

interface StoreDetails {
  name: string;
  subscriptionsUrl: string;
}

export const STORES: Record<Store, StoreDetails> = {
  app_store: {
    name: 'App Store',
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
  },
  play_store: {
    name: 'Google Play',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

/** The store where the account's subscription is managed, which may not be this phone's. */
export function findSubscriptionStore({
  renewingStore,
  source,
}: Entitlement): StoreDetails | undefined {
  const storesBySource: Record<string, StoreDetails | undefined> = STORES;
  return storesBySource[renewingStore ?? source ?? ''];
}

export function getPlanName({ plan, source }: Entitlement): string {
  if (plan === 'yearly') return t`Premium anual`;
  if (plan === 'monthly') return t`Premium mensual`;
  return source === 'complimentary' ? t`Premium de cortesía` : t`Premium`;
}

/** What happens at expiresAt, worded to precede the date. */
export function getExpiryLabel({ renewingStore, source }: Entitlement): string {
  return renewingStore === source ? t`Se renueva el` : t`Vence el`;
}
