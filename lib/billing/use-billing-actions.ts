import { useLingui } from '@lingui/react/macro';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useRequireAccount } from '@/lib/account/use-require-account';
import { getErrorMessage } from '@/lib/api/api-error';
import type { PlanId } from '@/lib/services/billing/billing-service';

import type { BillingOutcome } from './purchase-flow';
import { usePurchaseFlow } from './use-purchase-flow';

type BillingAction = { type: 'purchase'; planId: PlanId } | { type: 'restore' };

const MUTATION_KEY = ['billing'];

/** Purchase and restore for a screen. A guest signs in first, and the action then continues. */
export function useBillingActions() {
  const { t } = useLingui();
  const queryClient = useQueryClient();
  const requireAccount = useRequireAccount();
  const purchaseFlow = usePurchaseFlow();

  const mutation = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (action: BillingAction) =>
      action.type === 'purchase'
        ? purchaseFlow.purchasePlan(action.planId)
        : purchaseFlow.restorePurchases(),
  });

  function runAction(action: BillingAction, signInReason: string): void {
    requireAccount(() => {
      // A second tap can arrive before the button has rendered as busy.
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) mutation.mutate(action);
    }, signInReason);
  }

  const outcome: BillingOutcome | undefined = mutation.isError
    ? { status: 'failed', reason: getErrorMessage(mutation.error) }
    : mutation.data;

  return {
    outcome,
    runningAction: mutation.isPending ? mutation.variables.type : null,
    purchasePlan: (planId: PlanId) =>
      runAction({ type: 'purchase', planId }, t`Tu suscripción queda guardada en tu cuenta.`),
    restorePurchases: () =>
      runAction({ type: 'restore' }, t`Inicia sesión para restaurar tu suscripción.`),
  };
}
