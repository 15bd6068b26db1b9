import { useLingui } from '@lingui/react/macro';
import { useCallback } from 'react';

import { useServices } from '@/lib/services/ServicesProvider';

import { useSnackbar } from './Snackbar';

const ALLOWED_SCHEME_PATTERN = /^(https?|mailto):/i;

/** Opens a web or mail address outside the app, and tells the user when that fails. */
export function useOpenExternalUrl(): (url: string) => Promise<void> {
  const { t } = useLingui();
  const { openUrl } = useServices();
  const showSnackbar = useSnackbar();

  return useCallback(
    async (url) => {
      const showFailure = () => showSnackbar(t`No pudimos abrir el enlace.`);
      if (ALLOWED_SCHEME_PATTERN.test(url)) {
        await openUrl(url).catch(showFailure);
      } else {
        showFailure();
      }
    },
    [openUrl, showSnackbar, t],
  );
}
