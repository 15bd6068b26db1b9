import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useIsOnline } from '@/lib/api/use-is-online';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton: ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  /** Replaces the general text shown when the device is offline and nothing is cached. */
  offline?: { title: string; message: string };
  children: (data: Data) => ReactNode;
}

/** Chooses between content, empty, offline, error and loading. Cached data always wins. */
export function QueryState<Data>({
  query,
  skeleton,
  isEmpty,
  empty,
  offline,
  children,
}: QueryStateProps<Data>) {
  const { t } = useLingui();
  const isOnline = useIsOnline();

  if (query.data !== undefined) {
    return isEmpty?.(query.data) ? empty : children(query.data);
  }
  if (!isOnline) {
    return (
      <EmptyState
        illustration="offline"
        title={offline?.title ?? t`Nada guardado todavía`}
        message={offline?.message ?? t`Este contenido se carga cuando vuelva la conexión.`}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}
