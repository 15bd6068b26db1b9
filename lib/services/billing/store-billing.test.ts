import { readFileSync } from 'node:fs';

import type { NativePurchase, StoreBillingModule } from '@/modules/store-billing';

import { createStoreBilling } from './store-billing';
import { PlayResponseCode } from './store-failures';

const ACCOUNT_ID = '0b9f6c1e-6d0e-4c57-9d53-0a4f5d2c7e11';
const NATIVE_PURCHASE: NativePurchase = {
  id: 'purchase-1',
  productId: 'garita.premium.yearly',
  receipt: 'receipt-1',
  isPending: false,
  isSuspended: false,
};
const SUSPENDED_PURCHASE = { ...NATIVE_PURCHASE, isSuspended: true };
const EXPECTED_PURCHASE = { id: 'purchase-1', store: 'play_store', receipt: 'receipt-1' };

function createBilling(overrides: Partial<StoreBillingModule>) {
  return createStoreBilling({
    store: 'play_store',
    getProducts: async () => [],
    purchaseProduct: async () => ({ status: 'purchased', purchase: NATIVE_PURCHASE }),
    syncPurchases: async () => ({ status: 'synced' }),
    getCurrentPurchases: async () => [],
    getUnfinishedPurchases: async () => [],
    finishPurchase: async () => {},
    addListener: () => ({ remove: () => {} }),
    ...overrides,
  });
}

describe('getPlans', () => {
  it("returns the store's prices, yearly first", async () => {
    const billing = createBilling({
      getProducts: async () => [
        { id: 'garita.premium.monthly', displayPrice: 'MX$349.00', price: 349 },
        { id: 'garita.premium.yearly', displayPrice: 'MX$2,799.00', price: 2799 },
      ],
    });

    expect(await billing.getPlans()).toEqual([
      { id: 'yearly', displayPrice: 'MX$2,799.00', price: 2799 },
      { id: 'monthly', displayPrice: 'MX$349.00', price: 349 },
    ]);
  });

  it('returns no plans without the native module', async () => {
    const billing = createStoreBilling(null);

    expect(billing.store).toBeNull();
    expect(await billing.getPlans()).toEqual([]);
  });
});

describe('purchase', () => {
  it('passes the product ID and the account ID to the store', async () => {
    const purchaseProduct = jest.fn().mockResolvedValue({ status: 'cancelled' });

    await createBilling({ purchaseProduct }).purchase('monthly', ACCOUNT_ID);

    expect(purchaseProduct).toHaveBeenCalledWith('garita.premium.monthly', ACCOUNT_ID);
  });

  it.each(['monthly', 'yearly'] as const)(
    'buys the product that the server maps to the %s plan',
    async (planId) => {
      const serverProducts = readFileSync('server/src/garita/billing/products.py', 'utf8');
      const purchaseProduct = jest.fn().mockResolvedValue({ status: 'cancelled' });

      await createBilling({ purchaseProduct }).purchase(planId, ACCOUNT_ID);

      const [productId] = purchaseProduct.mock.lastCall;
      expect(serverProducts).toContain(`"${productId}": Plan.${planId.toUpperCase()}`);
    },
  );

  it('sells no other plan while a subscription is on hold or paused', async () => {
    const purchaseProduct = jest.fn();
    const billing = createBilling({
      purchaseProduct,
      getCurrentPurchases: async () => [SUSPENDED_PURCHASE],
    });

    const result = await billing.purchase('monthly', ACCOUNT_ID);

    expect(result).toEqual({ status: 'suspended', store: 'play_store' });
    expect(purchaseProduct).not.toHaveBeenCalled();
  });

  it('returns the receipt without finishing the purchase', async () => {
    const finishPurchase = jest.fn();

    const result = await createBilling({ finishPurchase }).purchase('yearly', ACCOUNT_ID);

    expect(result).toEqual({ status: 'purchased', purchase: EXPECTED_PURCHASE });
    expect(finishPurchase).not.toHaveBeenCalled();
  });

  it.each([
    ['StoreKit', { status: 'pending' }],
    ['Play', { status: 'purchased', purchase: { ...NATIVE_PURCHASE, isPending: true } }],
  ])('reports a pending purchase from %s', async (_name, nativeResult) => {
    const billing = createBilling({ purchaseProduct: jest.fn().mockResolvedValue(nativeResult) });

    expect(await billing.purchase('yearly', ACCOUNT_ID)).toEqual({ status: 'pending' });
  });

  it.each([
    ['StoreKit', { status: 'cancelled' }],
    ['Play', { status: 'failed', responseCode: PlayResponseCode.USER_CANCELED }],
  ])('reports a cancellation from %s', async (_name, nativeResult) => {
    const billing = createBilling({ purchaseProduct: jest.fn().mockResolvedValue(nativeResult) });

    expect(await billing.purchase('yearly', ACCOUNT_ID)).toEqual({ status: 'cancelled' });
  });

  it.each([
    [{ message: 'No se permiten compras.' }, 'No se permiten compras.'],
    [
      { responseCode: PlayResponseCode.ITEM_ALREADY_OWNED },
      'Ya tienes este plan en Google Play. Toca Restaurar.',
    ],
    [{ responseCode: 99 }, 'La tienda no pudo completar la operación. Intenta de nuevo.'],
  ])('gives a reason for the failure %j', async (failure, expectedReason) => {
    const billing = createBilling({
      purchaseProduct: async () => ({ status: 'failed', ...failure }),
    });

    expect(await billing.purchase('yearly', ACCOUNT_ID)).toEqual({
      status: 'failed',
      reason: expectedReason,
    });
  });
});

describe('restore', () => {
  it('returns the current purchases', async () => {
    const billing = createBilling({ getCurrentPurchases: async () => [NATIVE_PURCHASE] });

    expect(await billing.restore()).toEqual({ status: 'restored', purchases: [EXPECTED_PURCHASE] });
  });

  it('reports a subscription that is on hold or paused', async () => {
    const billing = createBilling({ getCurrentPurchases: async () => [SUSPENDED_PURCHASE] });

    expect(await billing.restore()).toEqual({ status: 'suspended', store: 'play_store' });
  });

  it('returns an active purchase beside a suspended one', async () => {
    const billing = createBilling({
      getCurrentPurchases: async () => [SUSPENDED_PURCHASE, NATIVE_PURCHASE],
    });

    expect(await billing.restore()).toEqual({ status: 'restored', purchases: [EXPECTED_PURCHASE] });
  });

  it("reports a cancellation of the store's sign-in prompt", async () => {
    const billing = createBilling({ syncPurchases: async () => ({ status: 'cancelled' }) });

    expect(await billing.restore()).toEqual({ status: 'cancelled' });
  });
});

describe('getEntitlement', () => {
  it('returns the current purchase without a sync prompt', async () => {
    const syncPurchases = jest.fn();
    const billing = createBilling({
      syncPurchases,
      getCurrentPurchases: async () => [NATIVE_PURCHASE],
    });

    expect(await billing.getEntitlement()).toEqual(EXPECTED_PURCHASE);
    expect(syncPurchases).not.toHaveBeenCalled();
  });
});

describe('getUnfinishedPurchases', () => {
  it.each([
    ['a pending purchase', { isPending: true }],
    ['an unknown product', { productId: 'garita.other' }],
  ])('excludes %s', async (_name, overrides) => {
    const billing = createBilling({
      getUnfinishedPurchases: async () => [NATIVE_PURCHASE, { ...NATIVE_PURCHASE, ...overrides }],
    });

    expect(await billing.getUnfinishedPurchases()).toEqual([EXPECTED_PURCHASE]);
  });
});
