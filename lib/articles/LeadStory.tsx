import { View } from 'react-native';

import { PressableScale } from '@/lib/components/PressableScale';
import { Text } from '@/lib/components/Text';
import { formatTimeAgo } from '@/lib/format/relative-time';
import { useCurrentTime } from '@/lib/format/use-current-time';
import { createThemedStyles } from '@/lib/theme/theme';
import { GUTTER } from '@/lib/theme/tokens';

import type { ArticlePreview } from './article';
import { getTopicLabel } from './article-labels';
import { ArticleCover } from './ArticleCover';
import { ArticleOverline } from './ArticleOverline';
import { openArticle } from './open-article';

export function LeadStory({ article }: { article: ArticlePreview }) {
  const styles = useStyles();
  const now = useCurrentTime();
  return (
    <PressableScale
      pressedScale={0.99}
      onPress={() => openArticle(article.id)}
      style={styles.story}
    >
      <ArticleCover article={article} variant="wide" />
      <View style={styles.texts}>
        <ArticleOverline label={getTopicLabel(article)} isPremium={article.isPremium} />
        <Text variant="headline">{article.title}</Text>
        <Text variant="caption" color="textTertiary">
          {article.authorRole} · {formatTimeAgo(article.publishedAt, now)}
        </Text>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  story: {
    gap: 14,
    marginHorizontal: GUTTER,
    paddingBottom: 14,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  texts: { gap: 6 },
}));
