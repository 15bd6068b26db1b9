import { t } from '@lingui/core/macro';

import type { ApiClient } from '@/lib/api/api-client';
import { ApiError, getErrorMessage, hasErrorCode } from '@/lib/api/api-error';
import type {
  BillingService,
  Interruption,
  PlanId,
  StorePurchase,
} from '@/lib/services/billing/billing-service';

import { type Entitlement, hasPremiumAccess } from './entitlement';

export type BillingOutcome =
  | Interruption
  | { status: 'purchased' | 'restored' | 'alreadyMember' | 'nothingToRestore' }
  /** The store has not collected the payment yet. */
  | { status: 'pending' }
  /** The store has collected the payment, and the server has not verified the receipt yet. */
  | { status: 'unverified' };

type Submission =
  { status: 'granted' | 'expired' } | { status: 'rejected' | 'retryable'; error: unknown };

interface PurchaseFlowDependencies {
  api: ApiClient;
  billing: BillingService;
  /** Receives each entitlement that the server returns. */
  saveEntitlement: (entitlement: Entitlement) => Promise<void>;
}

/** Carries purchases from the store to the server, for the signed-in account. */
export class PurchaseFlow {
  constructor(private readonly dependencies: PurchaseFlowDependencies) {}

  async purchasePlan(planId: PlanId): Promise<BillingOutcome> {
    const { billing } = this.dependencies;

    // Nobody pays twice: an earlier payment may be unverified, or the account already a member.
    const submissions = await this.submitPurchases(await billing.getUnfinishedPurchases());
    if (submissions.some(({ status }) => status === 'granted')) return { status: 'purchased' };
    if (submissions.some(({ status }) => status === 'retryable')) return { status: 'unverified' };
    // A late retry would open the payment sheet after the reader has left the Paywall.
    const entitlement = await this.fetchEntitlement({ retriesWhenBusy: false });
    if (hasPremiumAccess(entitlement, Date.now())) return { status: 'alreadyMember' };
    const renewal = await this.submitMissedRenewal(entitlement);
    if (renewal?.status === 'granted') return { status: 'restored' };
    if (renewal?.status === 'retryable') return { status: 'unverified' };

    const result = await billing.purchase(planId, entitlement.userId);
    if (result.status !== 'purchased') return result;
    return convertSubmission(await this.submitPurchase(result.purchase));
  }

  async restorePurchases(): Promise<BillingOutcome> {
    const result = await this.dependencies.billing.restore();
    if (result.status !== 'restored') return result;

    const submissions = await this.submitPurchases(result.purchases);
    if (submissions.some(({ status }) => status === 'granted')) return { status: 'restored' };
    const failure = submissions.find((submission) => 'error' in submission);
    if (failure) return { status: 'failed', reason: getErrorMessage(failure.error) };
    return { status: 'nothingToRestore' };
  }

  /** Sends the receipts that never reached the server. They stay unfinished on a failure. */
  async submitUnfinishedPurchases(): Promise<void> {
    await this.submitPurchases(await this.dependencies.billing.getUnfinishedPurchases());
  }

  async recoverLapsedSubscription(): Promise<void> {
    const entitlement = await this.fetchEntitlement({ retriesWhenBusy: true });
    if (!hasPremiumAccess(entitlement, Date.now())) await this.submitMissedRenewal(entitlement);
  }

  /** Covers a renewal or a resumption whose store notification the server missed. */
  private async submitMissedRenewal(lapsedEntitlement: Entitlement): Promise<Submission | null> {
    const { billing } = this.dependencies;
    if (lapsedEntitlement.source !== billing.store) return null;

    const purchase = await billing.getEntitlement();
    return purchase && this.submitPurchase(purchase);
  }

  private async fetchEntitlement(options: { retriesWhenBusy: boolean }): Promise<Entitlement> {
    const entitlement = await this.dependencies.api.get('/me/entitlement', options);
    await this.dependencies.saveEntitlement(entitlement);
    return entitlement;
  }

  private async submitPurchases(purchases: StorePurchase[]): Promise<Submission[]> {
    const submissions: Submission[] = [];
    // In sequence, so that the last entitlement saved is the latest.
    for (const purchase of purchases) submissions.push(await this.submitPurchase(purchase));
    return submissions;
  }

  private async submitPurchase(purchase: StorePurchase): Promise<Submission> {
    const { api, billing, saveEntitlement } = this.dependencies;
    try {
      const { entitlement, isActive } = await api.post('/billing/receipts', {
        body: { store: purchase.store, receipt: purchase.receipt },
      });
      await saveEntitlement(entitlement);
      // A purchase that fails to finish is still granted, and the next sync finishes it.
      await billing.finishPurchase(purchase).catch(logStoreError);
      return { status: isActive ? 'granted' : 'expired' };
    } catch (error) {
      return { status: isRejection(error) ? 'rejected' : 'retryable', error };
    }
  }
}

export function logStoreError(error: unknown): void {
  console.warn('A request to the store failed', error);
}

/** True when the server has judged the receipt, as opposed to being unable to. */
function isRejection(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 409 || error.status === 422);
}

function convertSubmission(submission: Submission): BillingOutcome {
  switch (submission.status) {
    case 'granted':
      return { status: 'purchased' };
    case 'expired':
      return {
        status: 'failed',
        reason: t`La tienda devolvió una compra vencida. Intenta de nuevo.`,
      };
    case 'retryable':
      return { status: 'unverified' };
    case 'rejected':
      return hasErrorCode(submission.error, 'purchase_pending')
        ? { status: 'pending' }
        : { status: 'failed', reason: getErrorMessage(submission.error) };
  }
}
