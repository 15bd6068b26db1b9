import { useLingui } from '@lingui/react/macro';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useRequireAccount } from '@/lib/account/use-require-account';
import { getErrorMessage } from '@/lib/api/api-error';
import { PressableScale } from '@/lib/components/PressableScale';
import { useSnackbar } from '@/lib/components/Snackbar';
import { useTheme } from '@/lib/theme/theme';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';

import type { ArticlePreview } from './article';
import { useBookmarksQuery, useSetBookmarkMutation } from './bookmark-queries';

// Feather's bookmark, which the icon font cannot fill.
const BOOKMARK_PATH = 'M19 21l-7-5-7 5V5a2 2 0 0 1 2-2h10a2 2 0 0 1 2 2z';

export function BookmarkButton({ article }: { article: ArticlePreview }) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const requireAccount = useRequireAccount();
  const showSnackbar = useSnackbar();
  const { mutateAsync: setBookmark } = useSetBookmarkMutation();
  const isBookmarked = useBookmarksQuery().data?.some(({ id }) => id === article.id) ?? false;

  function toggleBookmark() {
    setBookmark({ article, isBookmarked: !isBookmarked }).catch((error: unknown) =>
      showSnackbar(getErrorMessage(error)),
    );
  }

  return (
    <PressableScale
      aria-label={isBookmarked ? t`Quitar de guardados` : t`Guardar artículo`}
      pressedScale={0.9}
      onPress={() => requireAccount(toggleBookmark, t`Inicia sesión para guardar artículos.`)}
      style={styles.button}
    >
      <Svg width={22} height={22} viewBox="0 0 24 24">
        <Path
          d={BOOKMARK_PATH}
          fill={isBookmarked ? colors.positive : 'none'}
          stroke={isBookmarked ? colors.positive : colors.textPrimary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
