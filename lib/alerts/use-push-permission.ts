import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { PushPermission } from '@/lib/services/push/push-service';
import { useServices } from '@/lib/services/ServicesProvider';

const PERMISSION_QUERY_KEY = ['memory', 'push-permission'] as const;

/** Undefined until the system has answered. It is read again on return from the system settings. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
    refetchOnWindowFocus: 'always',
  }).data;
}

/** Returns a function that prompts if the system allows it, and resolves to true when granted. */
export function useRequestPushPermission(): () => Promise<boolean> {
  const { push } = useServices();
  const queryClient = useQueryClient();
  return async () => {
    const permission = await push.requestPermission();
    queryClient.setQueryData(PERMISSION_QUERY_KEY, permission);
    return permission === 'granted';
  };
}
