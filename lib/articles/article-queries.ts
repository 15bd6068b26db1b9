import {
  type InfiniteData,
  infiniteQueryOptions,
  keepPreviousData,
  type QueryClient,
  queryOptions,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/api-client';
import { useApi } from '@/lib/api/DataProvider';

import type { ArticleFilter, ArticlePreview } from './article';

interface ArticlePage {
  items: ArticlePreview[];
  nextCursor: string | null;
}

const FEED_KEY = ['public', 'articles'] as const;
const FIRST_CURSOR = undefined as string | undefined;

export function flattenPages(data: InfiniteData<ArticlePage>): ArticlePreview[] {
  return data.pages.flatMap((page) => page.items);
}

export function getFeedQueryOptions(api: ApiClient, filter: ArticleFilter) {
  return infiniteQueryOptions({
    queryKey: [...FEED_KEY, filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/articles', { query: { ...filter, cursor }, signal }),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function getArticleQueryOptions(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: ['account', 'article', id],
    queryFn: ({ signal }) => api.get('/articles/{id}', { path: { id }, signal }),
  });
}

export function useFeedQuery(filter: ArticleFilter) {
  return useInfiniteQuery({ ...getFeedQueryOptions(useApi(), filter), select: flattenPages });
}

/** The server's answer as it was cached. A screen that shows the body calls useArticle. */
export function useArticleQuery(id: string) {
  return useQuery(getArticleQueryOptions(useApi(), id));
}

export function useSearchQuery(query: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['memory', 'article-search', query],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/articles', { query: { query, cursor }, signal }),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

export function findCachedPreview(
  queryClient: QueryClient,
  id: string,
): ArticlePreview | undefined {
  return queryClient
    .getQueriesData<InfiniteData<ArticlePage>>({ queryKey: FEED_KEY })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find((article) => article.id === id);
}
