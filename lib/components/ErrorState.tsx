import { useLingui } from '@lingui/react/macro';

import { getErrorMessage } from '@/lib/api/api-error';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry: () => void;
}

export function ErrorState({ error, title, onRetry }: ErrorStateProps) {
  const { t } = useLingui();
  return (
    <EmptyState
      illustration="error"
      title={title ?? t`No pudimos cargar el contenido`}
      message={getErrorMessage(error)}
      action={{ label: t`Reintentar`, onPress: onRetry }}
    />
  );
}
