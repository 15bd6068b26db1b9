import { useApi } from '@/lib/api/DataProvider';
import { useOpenExternalUrl } from '@/lib/components/use-open-external-url';

/** Opens the terms and privacy pages that the server hosts. */
export function useLegalPages(): { openTerms: () => void; openPrivacy: () => void } {
  const api = useApi();
  const openExternalUrl = useOpenExternalUrl();
  return {
    openTerms: () => void openExternalUrl(api.resolveUrl('/legal/terms')),
    openPrivacy: () => void openExternalUrl(api.resolveUrl('/legal/privacy')),
  };
}
