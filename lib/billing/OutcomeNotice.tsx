import { useLingui } from '@lingui/react/macro';

import { Notice } from '@/lib/components/Notice';

import type { BillingOutcome } from './purchase-flow';

/** Explains how a purchase or a restore ended. A cancellation is silent. */
export function OutcomeNotice({ outcome }: { outcome: BillingOutcome | undefined }) {
  const { t } = useLingui();

  switch (outcome?.status) {
    case 'failed':
      return <Notice tone="error" message={outcome.reason} />;
    case 'pending':
      return (
        <Notice
          icon="clock"
          title={t`Compra pendiente.`}
          message={t`Premium se activará cuando la tienda confirme el pago.`}
        />
      );
    case 'unverified':
      return (
        <Notice
          tone="warning"
          title={t`Falta confirmar tu compra.`}
          message={t`Lo intentaremos de nuevo cada vez que abras la app, sin otro cobro.`}
        />
      );
    case 'nothingToRestore':
      return <Notice message={t`Tu cuenta de la tienda no tiene ninguna suscripción activa.`} />;
    case 'restored':
      return <Notice tone="success" message={t`Restauramos tu suscripción.`} />;
    default:
      return null;
  }
}
