import { router } from 'expo-router';
import { useCallback } from 'react';

import { useSessionStore } from './SessionProvider';
import { useSetSignInRequest } from './SignInRequestProvider';

/**
 * Returns a function that runs action now for a member. For a guest it opens sign-in, showing
 * reason, and runs action after they sign in and are back on this screen.
 */
export function useRequireAccount(): (action?: () => void, reason?: string) => void {
  const store = useSessionStore();
  const setSignInRequest = useSetSignInRequest();

  return useCallback(
    (action, reason) => {
      if (store.getUser()) {
        action?.();
        return;
      }
      setSignInRequest({ action, reason });
      router.navigate('/sign-in');
    },
    [store, setSignInRequest],
  );
}
