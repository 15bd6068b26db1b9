import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { useRequireAccount } from '@/lib/account/use-require-account';
import { useSession } from '@/lib/account/use-session';
import { Button } from '@/lib/components/Button';
import { CardsSkeleton } from '@/lib/components/CardsSkeleton';
import { EmptyState } from '@/lib/components/EmptyState';
import { OfflineBanner } from '@/lib/components/OfflineBanner';
import { QueryState } from '@/lib/components/QueryState';
import { ScrollScreen } from '@/lib/components/ScrollScreen';
import { StackHeader } from '@/lib/components/StackHeader';

import { useEntitlementQuery } from './entitlement-query';
import { usePremiumAccess } from './use-premium-access';

/** Renders the screen in children for a member, and a locked screen named title for anyone else. */
export function MembersOnly({ title, children }: PropsWithChildren<{ title: string }>) {
  return usePremiumAccess() ? children : <LockedScreen title={title} />;
}

function LockedScreen({ title }: { title: string }) {
  const { t } = useLingui();
  const { isSignedIn } = useSession();
  const requireAccount = useRequireAccount();
  const query = useEntitlementQuery();

  const renderLock = (hasExpired: boolean) => (
    <EmptyState
      illustration="lock"
      title={hasExpired ? t`Tu Premium terminó` : t`Solo para miembros Premium`}
      message={
        hasExpired
          ? t`Tu progreso sigue guardado. Renueva para continuar donde lo dejaste.`
          : t`Incluye el curso de forex, la mentoría semanal, la comunidad y el soporte de la redacción.`
      }
      action={{ label: t`Ver planes`, variant: 'filled', onPress: () => router.push('/paywall') }}
    />
  );
  const header = (
    <>
      <StackHeader title={title} />
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
    </>
  );
  if (!isSignedIn) {
    const signInButton = (
      <Button variant="text" label={t`Ya soy miembro`} onPress={() => requireAccount()} />
    );
    return (
      <ScrollScreen header={header} footer={signInButton}>
        {renderLock(false)}
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen header={header}>
      <QueryState query={query} skeleton={<CardsSkeleton heights={[190, 70]} />}>
        {({ expiresAt }) => renderLock(Boolean(expiresAt))}
      </QueryState>
    </ScrollScreen>
  );
}
