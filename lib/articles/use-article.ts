import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasErrorCode } from '@/lib/api/api-error';
import { usePremiumAccess } from '@/lib/billing/use-premium-access';

import { type ArticleDetail, getPreview, isReadable, lockArticle } from './article';
import { findCachedPreview, useArticleQuery } from './article-queries';

/**
 * Returns what the reader may see of an article now.
 * - preview: available as soon as any cached list holds the article.
 * - detail: locked whenever the entitlement has expired, whatever the cache holds.
 */
export function useArticle(id: string) {
  const queryClient = useQueryClient();
  const hasPremiumAccess = usePremiumAccess();
  const { data, error, isFetching, dataUpdatedAt, refetch } = useArticleQuery(id);

  const needsUnlock = hasPremiumAccess && data?.isLocked === true;
  useEffect(() => {
    if (needsUnlock) void refetch();
  }, [needsUnlock, refetch]);

  function getDetail(): ArticleDetail | undefined {
    // A member sees the loading or error state instead of a lock that predates the purchase.
    if (!data || (needsUnlock && (isFetching || error))) return undefined;
    return isReadable(data, hasPremiumAccess) ? data : lockArticle(data);
  }

  const preview = data ? getPreview(data) : findCachedPreview(queryClient, id);
  const detail = getDetail();
  return {
    preview,
    detail,
    isLocked: detail?.isLocked ?? (preview !== undefined && !isReadable(preview, hasPremiumAccess)),
    isMissing: hasErrorCode(error, 'article_not_found') || hasErrorCode(error, 'invalid_input'),
    error,
    isFetching,
    dataUpdatedAt,
    refetch,
  };
}
