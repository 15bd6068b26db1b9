import { useSyncExternalStore } from 'react';

import { useSessionStore } from './SessionProvider';
import type { User } from './stored-user';

type SessionState = { isSignedIn: true; user: User } | { isSignedIn: false; user: null };

export function useSession(): SessionState {
  const store = useSessionStore();
  const user = useSyncExternalStore(store.subscribe, store.getUser);
  return user ? { isSignedIn: true, user } : { isSignedIn: false, user: null };
}
