import { useLingui } from '@lingui/react/macro';
import type { UseQueryResult } from '@tanstack/react-query';

import { useRequireAccount } from '@/lib/account/use-require-account';
import { useSession } from '@/lib/account/use-session';
import { useIsOnline } from '@/lib/api/use-is-online';
import { Notice } from '@/lib/components/Notice';
import { Skeleton, SkeletonGroup } from '@/lib/components/Skeleton';
import type { BillingPlan } from '@/lib/services/billing/billing-service';
import { radii } from '@/lib/theme/tokens';

import { PLAN_CARD_HEIGHT } from './PlanPicker';

/** Stands in for the plans while there are none to show, and says why. */
export function PlansPlaceholder({ query }: { query: UseQueryResult<BillingPlan[]> }) {
  const { t } = useLingui();
  const isOnline = useIsOnline();
  const { isSignedIn } = useSession();
  const requireAccount = useRequireAccount();

  if (query.data) {
    return (
      <Notice
        title={t`Las compras no están disponibles.`}
        message={t`Si ya eres Premium, inicia sesión con tu cuenta y tendrás acceso.`}
        action={
          isSignedIn ? undefined : { label: t`Iniciar sesión`, onPress: () => requireAccount() }
        }
      />
    );
  }
  if (!isOnline) {
    return <Notice icon="wifi-off" message={t`Conéctate para ver los planes y suscribirte.`} />;
  }
  if (query.isError) {
    return (
      <Notice
        tone="error"
        message={t`No pudimos obtener los precios de la tienda.`}
        action={{ label: t`Reintentar`, onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <SkeletonGroup>
      <Skeleton height={PLAN_CARD_HEIGHT} radius={radii.button} />
      <Skeleton height={PLAN_CARD_HEIGHT} radius={radii.button} />
    </SkeletonGroup>
  );
}
