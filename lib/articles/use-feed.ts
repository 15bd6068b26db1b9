import { useMemo } from 'react';

import { type ArticleFilter, matchesFilter } from './article';
import { useFeedQuery } from './article-queries';

/**
 * The articles that match filter. Until that list has loaded once, the matches in the cached
 * unfiltered feed stand in for it, so a filter works at once and offline.
 */
export function useFeed({ category, kind }: ArticleFilter) {
  const query = useFeedQuery({ category, kind });
  const { data: allArticles, dataUpdatedAt: allUpdatedAt } = useFeedQuery({});

  const cachedMatches = useMemo(() => {
    const matches = allArticles?.filter((article) => matchesFilter(article, { category, kind }));
    return matches?.length ? matches : undefined;
  }, [allArticles, category, kind]);

  const { error, isFetching, isFetchNextPageError, hasNextPage, fetchNextPage, refetch } = query;
  return {
    data: query.data ?? cachedMatches,
    dataUpdatedAt: query.dataUpdatedAt || allUpdatedAt,
    error,
    isFetching,
    isFetchNextPageError,
    hasNextPage,
    fetchNextPage,
    refetch,
  };
}
