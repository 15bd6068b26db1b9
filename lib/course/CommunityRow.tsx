import { useLingui } from '@lingui/react/macro';

import { getErrorMessage } from '@/lib/api/api-error';
import { ListRow } from '@/lib/components/ListRow';
import { useSnackbar } from '@/lib/components/Snackbar';
import { useOpenExternalUrl } from '@/lib/components/use-open-external-url';

import { useInviteQuery } from './course-queries';

export function CommunityRow() {
  const { t } = useLingui();
  const query = useInviteQuery();
  const openExternalUrl = useOpenExternalUrl();
  const showSnackbar = useSnackbar();

  async function openInvite() {
    const { data, error } = query.data?.url ? query : await query.refetch();
    if (data?.url) {
      await openExternalUrl(data.url);
    } else {
      showSnackbar(error ? getErrorMessage(error) : t`La invitación aún no está disponible.`);
    }
  }

  return <ListRow role="link" icon="users" title={t`Unirse a la comunidad`} onPress={openInvite} />;
}
