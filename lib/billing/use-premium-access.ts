import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { hasPremiumAccess } from './entitlement';
import { useEntitlementQuery } from './entitlement-query';

// setTimeout fires at once for a delay above 2^31 ms (25 days), so long waits go in steps.
const MAX_TIMER_DELAY_MS = 60 * 60 * 1000;

/** True while the cached entitlement's expiresAt is in the future. Needs no connection. */
export function usePremiumAccess(): boolean {
  const { data: entitlement } = useEntitlementQuery();
  const expiresAt = entitlement?.expiresAt;
  const subscribe = useCallback(
    (onChange: () => void) => (expiresAt ? subscribeToDeadline(expiresAt, onChange) : () => {}),
    [expiresAt],
  );
  return useSyncExternalStore(subscribe, () => hasPremiumAccess(entitlement, Date.now()));
}

function subscribeToDeadline(deadline: string, onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function checkDeadline() {
    clearTimeout(timer);
    const remainingMs = Date.parse(deadline) - Date.now();
    if (remainingMs > 0) {
      timer = setTimeout(checkDeadline, Math.min(remainingMs, MAX_TIMER_DELAY_MS));
    }
    onChange();
  }

  checkDeadline();
  // Timers do not run while the app is in the background.
  const subscription = AppState.addEventListener('change', checkDeadline);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
