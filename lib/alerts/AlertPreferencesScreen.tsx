import { useLingui } from '@lingui/react/macro';

import { useRequireAccount } from '@/lib/account/use-require-account';
import { useSession } from '@/lib/account/use-session';
import { EmptyState } from '@/lib/components/EmptyState';
import { OfflineBanner } from '@/lib/components/OfflineBanner';
import { QueryState } from '@/lib/components/QueryState';
import { ScrollScreen } from '@/lib/components/ScrollScreen';
import { StackHeader } from '@/lib/components/StackHeader';

import { useAlertPreferencesQuery } from './alert-preference-queries';
import { AlertPreferencesForm } from './AlertPreferencesForm';
import { AlertPreferencesSkeleton } from './AlertPreferencesSkeleton';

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
        <QueryState query={query} skeleton={<AlertPreferencesSkeleton />}>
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
