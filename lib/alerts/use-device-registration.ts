import { useQuery, useQueryClient } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';

import { useSession } from '@/lib/account/use-session';
import type { ApiClient } from '@/lib/api/api-client';
import { useApi } from '@/lib/api/DataProvider';
import type { PushService, PushToken } from '@/lib/services/push/push-service';
import { useServices } from '@/lib/services/ServicesProvider';

import { usePushPermission } from './use-push-permission';

const REGISTRATION_QUERY_KEY = ['memory', 'device-registration'] as const;

async function registerDevice(api: ApiClient, push: PushService): Promise<PushToken | null> {
  const pushToken = await push.getToken();
  if (pushToken) {
    const timeZone = getCalendars()[0].timeZone ?? undefined;
    await api.post('/me/devices', { body: { ...pushToken, timeZone } });
  }
  return pushToken;
}

/**
 * Registers this phone's token for the signed-in account. The server removes it with the session.
 *
 * The request is idempotent and runs as a query, so it repeats at each launch and sign-in, and
 * after a failure when the app returns to the foreground or comes back online.
 */
export function useDeviceRegistration(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { push } = useServices();
  const { isSignedIn } = useSession();
  const permission = usePushPermission();

  useQuery({
    queryKey: REGISTRATION_QUERY_KEY,
    queryFn: () => registerDevice(api, push),
    enabled: isSignedIn && permission === 'granted',
    staleTime: millisecondsInDay,
  });

  useEffect(
    () =>
      push.onTokenChange(
        () => void queryClient.invalidateQueries({ queryKey: REGISTRATION_QUERY_KEY }),
      ),
    [push, queryClient],
  );
}
