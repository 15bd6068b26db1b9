import { useQuery } from '@tanstack/react-query';
import { useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useApi } from '@/lib/api/DataProvider';

import { useSessionStore } from './SessionProvider';
import { useSetSignInRequest, useSignInRequest } from './SignInRequestProvider';
import { useSession } from './use-session';

/** The account's app-wide behaviour. Render it once, inside the router. */
export function AccountEffects() {
  useUserRefresh();
  useSignInRequestResolution();
  return null;
}

/** Besides updating the profile, the request extends the session and detects a revoked one. */
function useUserRefresh(): void {
  const api = useApi();
  const store = useSessionStore();
  const { isSignedIn } = useSession();
  const { data: user } = useQuery({
    queryKey: ['memory', 'me'],
    queryFn: ({ signal }) => api.get('/me', { signal }),
    enabled: isSignedIn,
  });

  useEffect(() => {
    if (user) void store.updateUser(user);
  }, [store, user]);
}

/** When the sign-in screens close, runs the pending action, or drops it if nobody signed in. */
function useSignInRequestResolution(): void {
  const { isSignedIn } = useSession();
  const request = useSignInRequest();
  const setRequest = useSetSignInRequest();
  const segments: string[] = useSegments();
  const isSigningIn = segments.includes('(auth)');

  const resolveRequest = useEffectEvent(() => {
    setRequest(null);
    if (isSignedIn) request?.action?.();
  });

  useEffect(() => {
    if (!isSigningIn) resolveRequest();
  }, [isSigningIn]);
}
