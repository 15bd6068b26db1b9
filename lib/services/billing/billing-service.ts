import type { components } from '@/lib/api/schema';

export type Store = components['schemas']['Store'];
export type PlanId = components['schemas']['Plan'];

export interface BillingPlan {
  id: PlanId;
  /** Price of one period, formatted by the store in the buyer's currency. */
  displayPrice: string;
  price: number;
}

/** A paid purchase. It grants nothing until the server has verified `receipt`. */
export interface StorePurchase {
  id: string;
  store: Store;
  receipt: string;
}

export type Interruption =
  | { status: 'cancelled' }
  /** `reason` is the store's explanation, as text for the user. */
  | { status: 'failed'; reason: string }
  /** The store account has a subscription on hold or paused, which only `store` can resume. */
  | { status: 'suspended'; store: Store };

export type PurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'pending' } | Interruption;

export type RestoreResult = { status: 'restored'; purchases: StorePurchase[] } | Interruption;

/** The store's own billing. Only the server turns a purchase into an entitlement. */
export interface BillingService {
  /** Null when this build cannot make purchases. */
  readonly store: Store | null;
  getPlans(): Promise<BillingPlan[]>;
  /** The store records `accountId` in the purchase, which binds it to that account. */
  purchase(planId: PlanId, accountId: string): Promise<PurchaseResult>;
  /** Lists the store account's subscriptions. May prompt, so call it only on the user's request. */
  restore(): Promise<RestoreResult>;
  /** Returns the store account's current subscription, without prompting. */
  getEntitlement(): Promise<StorePurchase | null>;
  /** Lists the paid purchases for which `finishPurchase` has not been called. */
  getUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** Call only after the server has accepted the receipt. Idempotent. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Reports changes outside `purchase`, such as a renewal. Returns the unsubscribe function. */
  onPurchaseUpdate(handler: () => void): () => void;
}
