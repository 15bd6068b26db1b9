import { type AxiosInstance, create as createAxios } from 'axios';
import { addMonths } from 'date-fns/addMonths';
import { randomUUID } from 'expo-crypto';

import type {
  BillingPlan,
  BillingService,
  PlanId,
  PurchaseResult,
  RestoreResult,
  StorePurchase,
} from '@/lib/services/billing/billing-service';

export type FakeOutcome = 'succeed' | 'cancel' | 'fail' | 'defer' | 'suspend';

/** The server's FakeReceiptVerifier reads `receipt`. */
interface FakeSubscription {
  receipt: {
    subscriptionId: string;
    plan: PlanId;
    accountId: string;
    startedAt: string;
    expiresAt: string;
  };
  status: 'pending' | 'unfinished' | 'finished';
}

const PLANS: BillingPlan[] = [
  { id: 'yearly', displayPrice: '$159.99', price: 159.99 },
  { id: 'monthly', displayPrice: '$19.99', price: 19.99 },
];
const MONTH_COUNTS: Record<PlanId, number> = { monthly: 1, yearly: 12 };
const STORE_ACCOUNT_PATH = '/dev/store-account';

/** A store with one account, which the dev server keeps so that it outlives a reinstall. */
export class FakeBilling implements BillingService {
  readonly store = 'app_store';

  private outcome: FakeOutcome = 'succeed';
  private readonly client: AxiosInstance;
  private readonly updateHandlers = new Set<() => void>();

  constructor(apiUrl: string) {
    this.client = createAxios({ baseURL: apiUrl });
  }

  async getPlans(): Promise<BillingPlan[]> {
    return PLANS;
  }

  async purchase(planId: PlanId, accountId: string): Promise<PurchaseResult> {
    if (this.outcome === 'cancel') return { status: 'cancelled' };
    if (this.outcome === 'suspend') return { status: 'suspended', store: 'play_store' };
    if (this.outcome === 'fail') {
      return { status: 'failed', reason: 'Tu banco rechazó el pago. Revisa tu forma de pago.' };
    }

    const now = new Date();
    const subscription: FakeSubscription = {
      receipt: {
        subscriptionId: randomUUID(),
        plan: planId,
        accountId,
        startedAt: now.toISOString(),
        expiresAt: addMonths(now, MONTH_COUNTS[planId]).toISOString(),
      },
      status: this.outcome === 'defer' ? 'pending' : 'unfinished',
    };
    await this.saveSubscriptions([subscription, ...(await this.loadSubscriptions())]);
    return subscription.status === 'pending'
      ? { status: 'pending' }
      : { status: 'purchased', purchase: this.convertSubscription(subscription) };
  }

  async restore(): Promise<RestoreResult> {
    const purchases = await this.listPurchases(({ status }) => status !== 'pending');
    return { status: 'restored', purchases };
  }

  async getEntitlement(): Promise<StorePurchase | null> {
    const [purchase] = await this.listPurchases(
      ({ status, receipt }) => status !== 'pending' && Date.parse(receipt.expiresAt) > Date.now(),
    );
    return purchase ?? null;
  }

  getUnfinishedPurchases(): Promise<StorePurchase[]> {
    return this.listPurchases(({ status }) => status === 'unfinished');
  }

  finishPurchase({ id }: StorePurchase): Promise<void> {
    return this.updateSubscriptions((subscription) =>
      subscription.receipt.subscriptionId === id
        ? { ...subscription, status: 'finished' }
        : subscription,
    );
  }

  onPurchaseUpdate(handler: () => void): () => void {
    this.updateHandlers.add(handler);
    return () => this.updateHandlers.delete(handler);
  }

  getOutcome(): FakeOutcome {
    return this.outcome;
  }

  /** Chooses how the following purchases end. */
  setOutcome(outcome: FakeOutcome): void {
    this.outcome = outcome;
  }

  async approvePendingPurchases(): Promise<void> {
    await this.updateSubscriptions((subscription) =>
      subscription.status === 'pending' ? { ...subscription, status: 'unfinished' } : subscription,
    );
    this.updateHandlers.forEach((handler) => handler());
  }

  /** Reports the expiry as an unfinished purchase, because this store sends no notifications. */
  async expireSubscriptions(): Promise<void> {
    const expiresAt = new Date(Date.now() - 1000).toISOString();
    await this.updateSubscriptions(({ receipt }) => ({
      receipt: { ...receipt, expiresAt },
      status: 'unfinished',
    }));
    this.updateHandlers.forEach((handler) => handler());
  }

  clearStoreAccount(): Promise<void> {
    return this.saveSubscriptions([]);
  }

  private async listPurchases(
    predicate: (subscription: FakeSubscription) => boolean,
  ): Promise<StorePurchase[]> {
    const subscriptions = await this.loadSubscriptions();
    return subscriptions.filter(predicate).map((item) => this.convertSubscription(item));
  }

  private convertSubscription({ receipt }: FakeSubscription): StorePurchase {
    return { id: receipt.subscriptionId, store: this.store, receipt: JSON.stringify(receipt) };
  }

  private async updateSubscriptions(
    update: (subscription: FakeSubscription) => FakeSubscription,
  ): Promise<void> {
    await this.saveSubscriptions((await this.loadSubscriptions()).map(update));
  }

  private async loadSubscriptions(): Promise<FakeSubscription[]> {
    return (await this.client.get<FakeSubscription[]>(STORE_ACCOUNT_PATH)).data;
  }

  private async saveSubscriptions(subscriptions: FakeSubscription[]): Promise<void> {
    await this.client.put(STORE_ACCOUNT_PATH, subscriptions);
  }
}
