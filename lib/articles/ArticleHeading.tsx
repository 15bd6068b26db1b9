import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/lib/components/Text';
import { formatDateTime } from '@/lib/format/dates';
import { spacing } from '@/lib/theme/tokens';

import type { ArticlePreview } from './article';
import { getTopicLabel } from './article-labels';
import { ArticleOverline } from './ArticleOverline';

export function ArticleHeading({ article }: { article: ArticlePreview }) {
  const { t } = useLingui();
  const { title, authorRole, readingMinutes, isPremium } = article;
  const date = formatDateTime(article.publishedAt);
  return (
    <View style={styles.heading}>
      <ArticleOverline label={getTopicLabel(article)} isPremium={isPremium} color="positive" />
      <Text role="heading" variant="articleTitle">
        {title}
      </Text>
      <Text variant="caption" color="textTertiary">
        {t`${authorRole} · ${date} · ${readingMinutes}\u00A0min`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.sm } });
