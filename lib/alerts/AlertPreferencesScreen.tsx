import { useLingui } from '@lingui/react/macro';

import { useRequireAccount } from '@/lib/account/use-require-account';
import { useSession } from '@/lib/account/use-session';
import { EmptyState } from '@/lib/components/EmptyState';
import { OfflineBanner } from '@/lib/components/OfflineBanner';
import { QueryState } from '@/lib/components/QueryState';
import { ScrollScreen } from '@/lib/components/ScrollScreen';
import { Skeleton, SkeletonGroup } from '@/lib/components/Skeleton';
import { StackHeader } from '@/lib/components/StackHeader';
import { radii } from '@/lib/theme/tokens';

import { useAlertPreferencesQuery } from './alert-preference-queries';
import { AlertPreferencesForm } from './AlertPreferencesForm';

export function AlertPreferencesScreen() {
  const { t } = useLingui();
  const { isSignedIn } = useSession();
  const requireAccount = useRequireAccount();
  const query = useAlertPreferencesQuery();

  const header = (
    <>
      <StackHeader title={t`Alertas`} />
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
    </>
  );

  return (
    <ScrollScreen header={header}>
      {isSignedIn ? (
        <QueryState query={query} skeleton={<PreferencesSkeleton />}>
          {(preferences) => <AlertPreferencesForm savedPreferences={preferences} />}
        </QueryState>
      ) : (
        <EmptyState
          illustration="bell"
          title={t`El dato, en cuanto sale`}
          message={t`Inicia sesión para recibir la inflación, el empleo y las decisiones de la Fed en tu teléfono.`}
          action={{ label: t`Iniciar sesión`, variant: 'filled', onPress: () => requireAccount() }}
        />
      )}
    </ScrollScreen>
  );
}

function PreferencesSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton />
      <Skeleton width="60%" />
      <Skeleton width="30%" height={12} />
      <Skeleton height={440} radius={radii.card} />
      <Skeleton width="40%" height={12} />
      <Skeleton height={190} radius={radii.card} />
    </SkeletonGroup>
  );
}
