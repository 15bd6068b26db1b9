import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLiveUpdates } from '@/lib/api/use-live-updates';
import { Button } from '@/lib/components/Button';
import { spacing } from '@/lib/theme/tokens';

import type { ArticleCategory, ArticlePreview } from './article';

interface NewArticlesButtonProps {
  category: ArticleCategory | undefined;
  articles: ArticlePreview[] | undefined;
  onPress: () => void;
}

/** Floats over the feed when an article is published, so rows never move under the reader. */
export function NewArticlesButton({ category, articles, onPress }: NewArticlesButtonProps) {
  const { t } = useLingui();
  const [announcedId, setAnnouncedId] = useState<string>();

  useLiveUpdates('articles', (update) => {
    if (!category || update.category === category) setAnnouncedId(update.articleId);
  });

  if (!announcedId || articles?.some(({ id }) => id === announcedId)) return null;

  function showNewArticles() {
    setAnnouncedId(undefined);
    onPress();
  }

  return (
    <View style={styles.overlay}>
      <Button compact icon="arrow-up" label={t`Nuevos artículos`} onPress={showNewArticles} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
});
