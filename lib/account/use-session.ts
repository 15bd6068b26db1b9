import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useSessionStore } from './SessionProvider';
import type { User } from './stored-user';

type SessionState = { isSignedIn: true; user: User } | { isSignedIn: false; user: null };

export function useSession(): SessionState {
  const store = useSessionStore();
  const user = useSyncExternalStore(store.subscribe, store.getUser);
  return user ? { isSignedIn: true, user } : { isSignedIn: false, user: null };
}

/**
 * Runs task when the reader signs out online, while the token is still valid. A failure does not
 * stop the sign-out. It does not run offline, after a 401 or when the account is deleted.
 */
export function useBeforeSignOut(task: () => Promise<unknown>): void {
  const store = useSessionStore();
  const runTask = useEffectEvent(task);

  useEffect(() => store.addSignOutTask(async () => runTask()), [store]);
}
