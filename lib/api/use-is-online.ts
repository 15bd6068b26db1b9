import { useSyncExternalStore } from 'react';

import { useDataLayer } from './DataProvider';

/** False when the phone has no network, and when the server does not answer. */
export function useIsOnline(): boolean {
  const { connectivity } = useDataLayer();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
