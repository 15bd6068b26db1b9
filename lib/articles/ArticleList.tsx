import { useLingui } from '@lingui/react/macro';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { loadNextPage, type Paging } from '@/lib/api/paging';
import { useIsOnline } from '@/lib/api/use-is-online';
import { Button } from '@/lib/components/Button';
import { Text } from '@/lib/components/Text';
import { useBottomInset } from '@/lib/components/use-bottom-inset';
import { useRefreshControl } from '@/lib/components/use-refresh-control';
import { useCurrentTime } from '@/lib/format/use-current-time';
import { GUTTER, spacing } from '@/lib/theme/tokens';

import type { ArticlePreview } from './article';
import { ArticleRow, type ArticleRowProps } from './ArticleRow';
import { ListSkeleton } from './ArticleSkeletons';

export type ArticleListRef = FlashListRef<ArticlePreview>;

interface ArticleListProps {
  articles: ArticlePreview[] | undefined;
  /** Scrolls with the rows. It also holds the loading, empty and error states. */
  header?: ReactElement;
  paging?: Paging & { isFetchNextPageError: boolean };
  overline?: ArticleRowProps['overline'];
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<ArticleListRef>;
}

export function ArticleList({
  articles,
  header,
  paging,
  overline,
  onRefresh,
  ref,
}: ArticleListProps) {
  const now = useCurrentTime();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);

  // FlashList reports the end again for each new `articles` array, so a failing page would loop.
  function handleEndReached() {
    if (paging && !paging.isFetchNextPageError) loadNextPage(paging);
  }

  return (
    <FlashList
      ref={ref}
      data={articles}
      keyExtractor={(article) => article.id}
      renderItem={({ item }) => <ArticleRow article={item} now={now} overline={overline} />}
      ListHeaderComponent={header}
      ListFooterComponent={paging?.hasNextPage ? <NextPageFooter paging={paging} /> : null}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      // Following a row would scroll the list when a filter moves that row to another index.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: spacing.xxl + bottomInset }}
    />
  );
}

/** The button shows when the end was reached during a refresh, or the next page failed. */
function NextPageFooter({ paging }: { paging: Paging }) {
  const { t } = useLingui();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <Text variant="caption" color="textTertiary" align="center" style={styles.footer}>
        {t`Verás más artículos cuando vuelva la conexión.`}
      </Text>
    );
  }
  if (paging.isFetching) return <ListSkeleton rowCount={1} />;
  return (
    <View style={styles.footer}>
      <Button variant="text" label={t`Cargar más`} onPress={paging.fetchNextPage} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: GUTTER, paddingTop: spacing.xl },
});
