import { useLingui } from '@lingui/react/macro';
import { Share } from 'react-native';

import { IconButton } from '@/lib/components/IconButton';
import { useSnackbar } from '@/lib/components/Snackbar';

import type { ArticleDetail } from './article';

export function ShareButton({ article: { title, shareUrl } }: { article: ArticleDetail }) {
  const { t } = useLingui();
  const showSnackbar = useSnackbar();

  function shareArticle() {
    // Android ignores Share's url option, so the link goes in the message.
    Share.share({ title, message: `${title}\n${shareUrl}` }).catch(() =>
      showSnackbar(t`No pudimos compartir el artículo.`),
    );
  }

  return <IconButton icon="share" label={t`Compartir`} onPress={shareArticle} />;
}
