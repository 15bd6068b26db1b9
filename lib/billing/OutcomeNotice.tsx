import { useLingui } from '@lingui/react/macro';

import { useIosAnnouncement } from '@/lib/components/live-region';
import { Notice } from '@/lib/components/Notice';
import { useOpenExternalUrl } from '@/lib/components/use-open-external-url';
import type { Store } from '@/lib/services/billing/billing-service';

import { STORES } from './entitlement-labels';
import type { BillingOutcome } from './purchase-flow';

/** Explains how a purchase or a restore ended. A cancellation is silent. */
export function OutcomeNotice({ outcome }: { outcome: BillingOutcome | undefined }) {
  const { t } = useLingui();
  const pendingMessage = t`Premium se activará cuando la tienda confirme el pago.`;
  const nothingToRestoreMessage = t`Tu cuenta de la tienda no tiene ninguna suscripción activa.`;
  // Notice announces every tone but the informational one, which these two outcomes have.
  useIosAnnouncement(outcome?.status === 'pending' ? pendingMessage : undefined);
  useIosAnnouncement(outcome?.status === 'nothingToRestore' ? nothingToRestoreMessage : undefined);

  switch (outcome?.status) {
    case 'failed':
      return <Notice tone="error" message={outcome.reason} />;
    case 'pending':
      return <Notice icon="clock" title={t`Compra pendiente.`} message={pendingMessage} />;
    case 'unverified':
      return (
        <Notice
          tone="warning"
          title={t`Falta confirmar tu compra.`}
          message={t`Lo intentaremos de nuevo cada vez que abras la app, sin otro cobro.`}
        />
      );
    case 'suspended':
      return <SuspensionNotice store={outcome.store} />;
    case 'nothingToRestore':
      return <Notice message={nothingToRestoreMessage} />;
    case 'restored':
      return <Notice tone="success" message={t`Restauramos tu suscripción.`} />;
    default:
      return null;
  }
}

function SuspensionNotice({ store }: { store: Store }) {
  const { t } = useLingui();
  const openExternalUrl = useOpenExternalUrl();
  const { name: storeName, subscriptionsUrl } = STORES[store];
  return (
    <Notice
      tone="warning"
      title={t`Tu suscripción está en pausa o sin pagar.`}
      message={t`Reactívala, o cancélala para elegir otro plan.`}
      action={{
        label: t`Abrir ${storeName}`,
        onPress: () => void openExternalUrl(subscriptionsUrl),
      }}
    />
  );
}
