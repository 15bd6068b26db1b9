import type { BillingService, StorePurchase } from '@/lib/services/billing/billing-service';
import { FakeServer } from '@/lib/testing/fake-server';
import { buildUser } from '@/lib/testing/session';

import type { Entitlement } from '../entitlement';

export const PURCHASE: StorePurchase = { id: 'purchase-1', store: 'app_store', receipt: 'receipt' };

export function buildFreeEntitlement(): Entitlement {
  return {
    userId: buildUser().id,
    tier: 'free',
    plan: null,
    expiresAt: null,
    source: null,
    renewingStore: null,
  };
}

export function buildPremiumEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    userId: buildUser().id,
    tier: 'premium',
    plan: 'yearly',
    expiresAt: '2099-03-15T16:00:00Z',
    source: 'app_store',
    renewingStore: 'app_store',
    ...overrides,
  };
}

export function buildExpiredEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return buildPremiumEntitlement({
    tier: 'free',
    expiresAt: '2020-03-15T16:00:00Z',
    renewingStore: null,
    ...overrides,
  });
}

/** A store that sells both plans and holds no purchase. */
export function createBillingMock(): jest.Mocked<BillingService> {
  return {
    store: 'app_store',
    getPlans: jest.fn().mockResolvedValue([
      { id: 'yearly', displayPrice: '$159.99', price: 159.99 },
      { id: 'monthly', displayPrice: '$19.99', price: 19.99 },
    ]),
    purchase: jest.fn().mockResolvedValue({ status: 'purchased', purchase: PURCHASE }),
    restore: jest.fn().mockResolvedValue({ status: 'restored', purchases: [] }),
    getEntitlement: jest.fn().mockResolvedValue(null),
    getUnfinishedPurchases: jest.fn().mockResolvedValue([]),
    finishPurchase: jest.fn().mockResolvedValue(undefined),
    onPurchaseUpdate: jest.fn().mockReturnValue(() => {}),
  };
}

/** A server that answers initialEntitlement until it receives a receipt, which it accepts. */
export function createBillingServer(initialEntitlement = buildFreeEntitlement()): FakeServer {
  let entitlement = initialEntitlement;
  return new FakeServer()
    .on('get', '/billing/stores', () => ({ items: ['app_store' as const] }))
    .on('get', '/me/entitlement', () => entitlement)
    .on('post', '/billing/receipts', () => {
      entitlement = buildPremiumEntitlement();
      return { entitlement, isActive: true };
    });
}
