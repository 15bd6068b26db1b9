import {
  createContext,
  type ReactNode,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import { useDataLayer } from '@/lib/api/DataProvider';
import { isPrivateQuery } from '@/lib/api/query-client';
import { useIsOnline } from '@/lib/api/use-is-online';
import type { TokenStore } from '@/lib/services/token-store/token-store';

import { SignInRequestProvider } from './SignInRequestProvider';
import { SessionStore } from './session-store';

const SessionStoreContext = createContext<SessionStore | null>(null);

interface SessionProviderProps {
  tokenStore: TokenStore;
  children: ReactNode;
}

/** Renders its children once the session and the query cache have been read from storage. */
export function SessionProvider({ tokenStore, children }: SessionProviderProps) {
  const dataLayer = useDataLayer();
  const isOnline = useIsOnline();
  const [store] = useState(() => new SessionStore(dataLayer, tokenStore));
  const [isRestored, setIsRestored] = useState(false);
  const userId = useSyncExternalStore(store.subscribe, () => store.getUser()?.id);

  useEffect(() => {
    void store.restore().then(() => setIsRestored(true));
  }, [store]);

  useEffect(() => {
    if (isRestored && isOnline) void store.revokeOrphanToken();
  }, [store, isRestored, isOnline]);

  // A change of account empties the private queries. They refetch here, after the screens have
  // rendered again, so that those that the new account disables stay empty.
  useEffect(() => {
    void dataLayer.queryClient.refetchQueries(
      { type: 'active', stale: true, predicate: isPrivateQuery },
      { cancelRefetch: false },
    );
  }, [dataLayer, userId]);

  if (!isRestored) return null;
  return (
    <SessionStoreContext value={store}>
      <SignInRequestProvider>{children}</SignInRequestProvider>
    </SessionStoreContext>
  );
}

export function useSessionStore(): SessionStore {
  const store = use(SessionStoreContext);
  if (!store) throw new Error('useSessionStore must be called inside SessionProvider');
  return store;
}
