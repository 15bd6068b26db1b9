import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/lib/components/Button';
import { Icon, type IconName } from '@/lib/components/Icon';
import { RuledSection } from '@/lib/components/RuledSection';
import { Text } from '@/lib/components/Text';
import { formatTime } from '@/lib/format/dates';
import { useCurrentTime } from '@/lib/format/use-current-time';
import { GUTTER, spacing } from '@/lib/theme/tokens';

import type { ArticlePreview } from './article';
import { getDayLabel } from './article-labels';
import { ArticlePremiumMark } from './ArticleOverline';
import { openArticle } from './open-article';
import { useArticle } from './use-article';

interface BriefingProps {
  article: ArticlePreview;
  icon: IconName;
  /** Replaces the publication time beside the day. */
  status?: ReactNode;
}

/** An analysis as its ruled sections, or as its summary while it is locked or has none. */
export function Briefing({ article, icon, status }: BriefingProps) {
  const { t } = useLingui();
  const now = useCurrentTime();
  const { detail, isLocked } = useArticle(article.id);
  const sections = detail?.sections ?? [];

  return (
    <View style={styles.briefing}>
      <View style={styles.dateLine}>
        <Icon name={icon} size={16} color="positive" />
        <Text variant="captionStrong">{getDayLabel(article, now)}</Text>
        {status ?? (
          <Text variant="caption" color="textTertiary">
            {formatTime(article.publishedAt)}
          </Text>
        )}
        {article.isPremium && <ArticlePremiumMark />}
      </View>
      <Text role="heading" variant="articleTitle" color="positive">
        {article.title}
      </Text>
      {sections.length === 0 && <Text color="textSecondary">{article.summary}</Text>}
      {sections.map(({ heading, text }, index) => (
        <RuledSection key={index} title={heading}>
          {text}
        </RuledSection>
      ))}
      <Button
        variant="outlined"
        icon={isLocked ? 'lock' : undefined}
        label={t`Leer el análisis`}
        onPress={() => openArticle(article.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  briefing: { gap: 14, paddingHorizontal: GUTTER, paddingTop: spacing.xl },
  dateLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
