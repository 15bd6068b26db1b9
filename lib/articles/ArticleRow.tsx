import { View } from 'react-native';

import { PressableScale } from '@/lib/components/PressableScale';
import { Text } from '@/lib/components/Text';
import { formatTimeAgo } from '@/lib/format/relative-time';
import { createThemedStyles } from '@/lib/theme/theme';
import { GUTTER, spacing } from '@/lib/theme/tokens';

import type { ArticlePreview } from './article';
import { getDayLabel, getReadingTimeLabel, getTopicLabel } from './article-labels';
import { ArticleCover } from './ArticleCover';
import { ArticleOverline } from './ArticleOverline';
import { openArticle } from './open-article';

export interface ArticleRowProps {
  article: ArticlePreview;
  now: Date;
  /** `date` suits a list whose articles all share one topic. */
  overline?: 'topic' | 'date';
}

/** Screen readers announce the row's texts in order, so it has no label of its own. */
export function ArticleRow({ article, now, overline = 'topic' }: ArticleRowProps) {
  const styles = useStyles();
  const { id, title, publishedAt, isPremium } = article;
  const showsTopic = overline === 'topic';
  const readingTime = getReadingTimeLabel(article);

  return (
    <PressableScale pressedScale={0.99} onPress={() => openArticle(id)} style={styles.row}>
      <View style={styles.texts}>
        <ArticleOverline
          label={showsTopic ? getTopicLabel(article) : getDayLabel(article, now)}
          isPremium={isPremium}
        />
        <Text variant="rowTitle" numberOfLines={4}>
          {title}
        </Text>
        <Text variant="caption" color="textTertiary">
          {showsTopic ? `${formatTimeAgo(publishedAt, now)} · ${readingTime}` : readingTime}
        </Text>
      </View>
      <ArticleCover article={article} variant="thumbnail" />
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginHorizontal: GUTTER,
    paddingVertical: 14,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  texts: { flex: 1, gap: spacing.xs },
}));
