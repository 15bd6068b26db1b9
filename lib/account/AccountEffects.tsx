import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useApi } from '@/lib/api/DataProvider';
import { useSnackbar } from '@/lib/components/Snackbar';

import { useSessionStore } from './SessionProvider';
import { useSetSignInRequest, useSignInRequest } from './SignInRequestProvider';
import { useSession } from './use-session';

/** The account's app-wide behaviour. Render it once, inside the router. */
export function AccountEffects() {
  useUserRefresh();
  useRejectionNotice();
  useSignInRequestResolution();
  return null;
}

/** Besides updating the profile, the request extends the session and detects a revoked one. */
function useUserRefresh(): void {
  const api = useApi();
  const store = useSessionStore();
  const { isSignedIn } = useSession();
  useQuery({
    queryKey: ['memory', 'me'],
    queryFn: async ({ signal }) => {
      const user = await api.get('/me', { signal });
      await store.updateUser(user);
      return user;
    },
    enabled: isSignedIn,
  });
}

function useRejectionNotice(): void {
  const { t } = useLingui();
  const store = useSessionStore();
  const showSnackbar = useSnackbar();

  useEffect(
    () =>
      store.subscribeToRejection(() => showSnackbar(t`Tu sesión terminó. Inicia sesión de nuevo.`)),
    [store, showSnackbar, t],
  );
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
