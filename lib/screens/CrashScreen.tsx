import { useLingui } from '@lingui/react/macro';
import type { ErrorBoundaryProps } from 'expo-router';

import { EmptyState } from '@/lib/components/EmptyState';
import { ScrollScreen } from '@/lib/components/ScrollScreen';

/** Shown in place of the app when a screen throws while rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useLingui();
  return (
    <ScrollScreen>
      <EmptyState
        illustration="error"
        title={t`Algo salió mal`}
        message={t`No pudimos mostrar esta pantalla. Tu cuenta y lo que guardaste siguen intactos.`}
        action={{ label: t`Reintentar`, variant: 'filled', onPress: () => void retry() }}
      />
    </ScrollScreen>
  );
}
