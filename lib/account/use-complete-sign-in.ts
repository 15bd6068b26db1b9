import { useNavigation } from 'expo-router';

import type { Schemas } from '@/lib/api/api-types';

import { useSessionStore } from './SessionProvider';

/** Returns a function that adopts the requested session and closes all of the sign-in screens. */
export function useCompleteSignIn(): (request: Promise<Schemas['SessionGrant']>) => Promise<void> {
  const store = useSessionStore();
  const navigation = useNavigation();

  return async (request) => {
    await store.replaceSession(request);
    // The reader may have left while the request was running.
    if (navigation.isFocused()) navigation.getParent()?.goBack();
  };
}
