import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';

import { EmptyState } from '@/lib/components/EmptyState';
import { ScrollScreen } from '@/lib/components/ScrollScreen';
import { StackHeader } from '@/lib/components/StackHeader';

export function NotFoundScreen() {
  const { t } = useLingui();
  return (
    <ScrollScreen header={<StackHeader />}>
      <EmptyState
        illustration="search"
        title={t`No encontramos esta página`}
        message={t`Puede que el enlace esté incompleto o que ya no exista.`}
        action={{ label: t`Ir al inicio`, variant: 'filled', onPress: () => router.dismissTo('/') }}
      />
    </ScrollScreen>
  );
}
