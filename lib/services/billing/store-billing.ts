import {
  loadStoreBillingModule,
  type NativePurchase,
  type StoreBillingModule,
} from '@/modules/store-billing';

import type {
  BillingPlan,
  BillingService,
  PlanId,
  PurchaseResult,
  RestoreResult,
  Store,
  StorePurchase,
} from './billing-service';
import { convertFailure } from './store-failures';

/** Must match the products in both stores and `PLANS_BY_PRODUCT_ID` on the server. */
const PRODUCT_IDS: Record<PlanId, string> = {
  yearly: 'garita.premium.yearly',
  monthly: 'garita.premium.monthly',
};
const PLAN_IDS = Object.keys(PRODUCT_IDS) as PlanId[];

class StoreBilling implements BillingService {
  readonly store: Store;

  constructor(private readonly nativeModule: StoreBillingModule) {
    this.store = nativeModule.store;
  }

  async getPlans(): Promise<BillingPlan[]> {
    const products = await this.nativeModule.getProducts(Object.values(PRODUCT_IDS));
    return PLAN_IDS.flatMap((id) =>
      products
        .filter((product) => product.id === PRODUCT_IDS[id])
        .map(({ displayPrice, price }) => ({ id, displayPrice, price })),
    );
  }

  async purchase(planId: PlanId, accountId: string): Promise<PurchaseResult> {
    // Play sells the plans independently, and would bill both once the suspended one resumes.
    if (await this.hasSuspendedPurchase()) return { status: 'suspended', store: this.store };

    const result = await this.nativeModule.purchaseProduct(PRODUCT_IDS[planId], accountId);
    switch (result.status) {
      case 'purchased':
        return result.purchase.isPending
          ? { status: 'pending' }
          : { status: 'purchased', purchase: this.convertPurchase(result.purchase) };
      case 'failed':
        return convertFailure(result);
      default:
        return result;
    }
  }

  async restore(): Promise<RestoreResult> {
    const result = await this.nativeModule.syncPurchases();
    switch (result.status) {
      case 'synced':
        return this.listRestorablePurchases();
      case 'failed':
        return convertFailure(result);
      default:
        return result;
    }
  }

  async getEntitlement(): Promise<StorePurchase | null> {
    const [purchase] = await this.getCurrentPurchases();
    return purchase ?? null;
  }

  async getUnfinishedPurchases(): Promise<StorePurchase[]> {
    return this.selectPaidPurchases(await this.nativeModule.getUnfinishedPurchases());
  }

  finishPurchase(purchase: StorePurchase): Promise<void> {
    return this.nativeModule.finishPurchase(purchase.id);
  }

  onPurchaseUpdate(handler: () => void): () => void {
    const subscription = this.nativeModule.addListener('onPurchaseUpdate', handler);
    return () => subscription.remove();
  }

  private async listRestorablePurchases(): Promise<RestoreResult> {
    const purchases = await this.getCurrentPurchases();
    return purchases.length === 0 && (await this.hasSuspendedPurchase())
      ? { status: 'suspended', store: this.store }
      : { status: 'restored', purchases };
  }

  private async hasSuspendedPurchase(): Promise<boolean> {
    const purchases = await this.nativeModule.getCurrentPurchases();
    return purchases.some(({ isSuspended }) => isSuspended);
  }

  private async getCurrentPurchases(): Promise<StorePurchase[]> {
    return this.selectPaidPurchases(await this.nativeModule.getCurrentPurchases());
  }

  private selectPaidPurchases(purchases: NativePurchase[]): StorePurchase[] {
    return purchases
      .filter(({ isPending, isSuspended }) => !isPending && !isSuspended)
      .filter(({ productId }) => Object.values(PRODUCT_IDS).includes(productId))
      .map((purchase) => this.convertPurchase(purchase));
  }

  private convertPurchase({ id, receipt }: NativePurchase): StorePurchase {
    return { id, receipt, store: this.store };
  }
}

const UNAVAILABLE_BILLING: BillingService = {
  store: null,
  getPlans: async () => [],
  purchase: async () => convertFailure({ status: 'failed' }),
  restore: async () => ({ status: 'restored', purchases: [] }),
  getEntitlement: async () => null,
  getUnfinishedPurchases: async () => [],
  finishPurchase: async () => {},
  onPurchaseUpdate: () => () => {},
};

export function createStoreBilling(nativeModule = loadStoreBillingModule()): BillingService {
  return nativeModule ? new StoreBilling(nativeModule) : UNAVAILABLE_BILLING;
}
