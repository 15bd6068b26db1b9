import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect } from 'react';

import { useSession } from '@/lib/account/use-session';
import type { ApiClient } from '@/lib/api/api-client';
import { useApi } from '@/lib/api/DataProvider';
import { useIsOnline } from '@/lib/api/use-is-online';
import { usePremiumAccess } from '@/lib/billing/use-premium-access';

import { type ArticlePreview, isReadable } from './article';
import { getArticleQueryOptions, useFeedQuery } from './article-queries';
import { useBookmarksQuery } from './bookmark-queries';

const PREFETCHED_BODY_COUNT = 20;
const MAX_SCANNED_ARTICLE_COUNT = 100;

/** Downloads the body and thumbnail of each article that is not cached in its current version. */
async function prefetchArticles(
  queryClient: QueryClient,
  api: ApiClient,
  articles: ArticlePreview[],
  signal: AbortSignal,
): Promise<void> {
  for (const { id, version, coverThumbnailUrl } of articles) {
    if (signal.aborted) return;
    const options = getArticleQueryOptions(api, id);
    const cached = queryClient.getQueryData(options.queryKey);
    if (!cached || cached.isLocked || cached.version < version) {
      if (coverThumbnailUrl) void Image.prefetch(api.resolveUrl(coverThumbnailUrl), 'disk');
      await queryClient.prefetchQuery({ ...options, staleTime: 0 });
    }
  }
}

/** Keeps the latest readable articles, the latest pre-market and the bookmarks readable offline. */
export function useArticlesSync(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const userId = useSession().user?.id;
  const hasPremiumAccess = usePremiumAccess();
  const { data: feed, hasNextPage, isFetching, isError, fetchNextPage } = useFeedQuery({});
  const latestPremarket = useFeedQuery({ kind: 'premarket' }).data?.[0];
  const bookmarks = useBookmarksQuery().data;

  const needsNextPage =
    feed !== undefined &&
    feed.length < MAX_SCANNED_ARTICLE_COUNT &&
    feed.filter((article) => isReadable(article, hasPremiumAccess)).length < PREFETCHED_BODY_COUNT;
  const canFetchNextPage = isOnline && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsNextPage && canFetchNextPage) void fetchNextPage();
  }, [needsNextPage, canFetchNextPage, fetchNextPage, feed]);

  // userId is a dependency because signing in or out clears the cached bodies.
  useEffect(() => {
    if (!isOnline) return;
    const selectReadable = (articles: ArticlePreview[] = []) =>
      articles.filter((article) => isReadable(article, hasPremiumAccess));
    const articles = [
      ...selectReadable(latestPremarket && [latestPremarket]),
      ...selectReadable(feed).slice(0, PREFETCHED_BODY_COUNT),
      ...selectReadable(bookmarks),
    ];
    const controller = new AbortController();
    void prefetchArticles(queryClient, api, articles, controller.signal);
    return () => controller.abort();
  }, [api, queryClient, isOnline, userId, hasPremiumAccess, feed, latestPremarket, bookmarks]);
}
