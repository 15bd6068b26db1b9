import { useLingui } from '@lingui/react/macro';
import { useScrollToTop } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ArticleCategory } from '@/lib/articles/article';
import { ArticleList, type ArticleListRef } from '@/lib/articles/ArticleList';
import { FeedSkeleton } from '@/lib/articles/ArticleSkeletons';
import { CategoryChips } from '@/lib/articles/CategoryChips';
import { LeadStory } from '@/lib/articles/LeadStory';
import { NewArticlesButton } from '@/lib/articles/NewArticlesButton';
import { useFeed } from '@/lib/articles/use-feed';
import { NextEventBanner } from '@/lib/calendar/NextEventBanner';
import { EmptyState } from '@/lib/components/EmptyState';
import { OfflineBanner } from '@/lib/components/OfflineBanner';
import { QueryState } from '@/lib/components/QueryState';
import { Screen } from '@/lib/components/Screen';
import { QuoteTicker } from '@/lib/markets/QuoteTicker';
import { spacing } from '@/lib/theme/tokens';

import { TabHeader } from './TabHeader';

export function HomeScreen() {
  const { t } = useLingui();
  const [category, setCategory] = useState<ArticleCategory>();
  const feed = useFeed({ category });
  const listRef = useRef<ArticleListRef>(null);
  useScrollToTop(listRef);

  function showNewArticles() {
    listRef.current?.scrollToOffset({ offset: 0, animated: true });
    void feed.refetch();
  }

  const emptyState = (
    <EmptyState
      illustration="news"
      title={category ? t`Nada en esta sección todavía` : t`Todavía no hay noticias`}
      message={t`Los artículos aparecen aquí en cuanto se publican.`}
      action={
        category
          ? { label: t`Ver todo`, onPress: () => setCategory(undefined) }
          : { label: t`Actualizar`, onPress: feed.refetch }
      }
    />
  );
  const listHeader = (
    <View style={styles.listHeader}>
      <QuoteTicker />
      <NextEventBanner />
      <CategoryChips value={category} onChange={setCategory} />
      <QueryState query={feed} skeleton={<FeedSkeleton />}>
        {([lead]) => (lead ? <LeadStory article={lead} /> : emptyState)}
      </QueryState>
    </View>
  );
  const header = (
    <>
      <TabHeader title="Garita" showLogo />
      <OfflineBanner updatedAt={feed.dataUpdatedAt} />
    </>
  );

  return (
    <Screen header={header}>
      <ArticleList
        ref={listRef}
        articles={feed.data?.slice(1)}
        header={listHeader}
        paging={feed}
        onRefresh={feed.refetch}
      />
      <NewArticlesButton
        key={category}
        category={category}
        articles={feed.data}
        onPress={showNewArticles}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.sm, paddingTop: spacing.sm },
});
