import { openURL } from 'expo-linking';

import { useApi } from '@/lib/api/DataProvider';

/** Opens the terms and privacy pages that the server hosts. */
export function useLegalPages(): { openTerms: () => void; openPrivacy: () => void } {
  const api = useApi();
  return {
    openTerms: () => void openURL(api.resolveUrl('/legal/terms')),
    openPrivacy: () => void openURL(api.resolveUrl('/legal/privacy')),
  };
}
