import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useSession } from '@/lib/account/use-session';
import { getErrorMessage } from '@/lib/api/api-error';
import type { Schemas } from '@/lib/api/api-types';
import { useApi } from '@/lib/api/DataProvider';
import { useSnackbar } from '@/lib/components/Snackbar';

export type AlertPreferences = Schemas['AlertPreferences-Output'];

const PREFERENCES_QUERY_KEY = ['account', 'alert-preferences'] as const;

export function useAlertPreferencesQuery() {
  const api = useApi();
  const { isSignedIn } = useSession();
  return useQuery({
    queryKey: PREFERENCES_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/me/alert-preferences', { signal }),
    enabled: isSignedIn,
  });
}

/** Saves each change at once. `preferences` shows it while it is sent, and reverts on failure. */
export function useAlertPreferencesEditor(savedPreferences: AlertPreferences) {
  const api = useApi();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const mutation = useMutation({
    // Mutations of one scope run in order, so the last change is the one that the server keeps.
    scope: { id: 'alert-preferences' },
    mutationFn: (body: AlertPreferences) => api.put('/me/alert-preferences', { body }),
    async onSuccess(preferences) {
      await queryClient.cancelQueries({ queryKey: PREFERENCES_QUERY_KEY });
      queryClient.setQueryData(PREFERENCES_QUERY_KEY, preferences);
    },
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });
  const preferences = mutation.isPending ? mutation.variables : savedPreferences;

  return {
    preferences,
    updatePreferences: (changes: Partial<AlertPreferences>) =>
      mutation.mutate({ ...preferences, ...changes }),
  };
}
