import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useSession } from '@/lib/account/use-session';
import type { ApiClient } from '@/lib/api/api-client';
import { useApi } from '@/lib/api/DataProvider';

import type { ArticlePreview } from './article';

const PAGE_SIZE = 50;
const MUTATION_KEY = ['set-bookmark'];

interface BookmarkChange {
  article: ArticlePreview;
  isBookmarked: boolean;
}

/** The server caps a reader's bookmarks, so the whole list is one query that works offline. */
async function fetchBookmarks(api: ApiClient, signal: AbortSignal): Promise<ArticlePreview[]> {
  const articles: ArticlePreview[] = [];
  let cursor: string | null = null;
  do {
    const query: { cursor?: string; limit: number } = {
      cursor: cursor ?? undefined,
      limit: PAGE_SIZE,
    };
    const page = await api.get('/me/bookmarks', { query, signal });
    articles.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return articles;
}

function getBookmarksQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: ['account', 'bookmarks'],
    queryFn: ({ signal }) => fetchBookmarks(api, signal),
  });
}

function applyChange(bookmarks: ArticlePreview[], { article, isBookmarked }: BookmarkChange) {
  const otherBookmarks = bookmarks.filter(({ id }) => id !== article.id);
  return isBookmarked ? [article, ...otherBookmarks] : otherBookmarks;
}

export function useBookmarksQuery() {
  const { isSignedIn } = useSession();
  return useQuery({ ...getBookmarksQueryOptions(useApi()), enabled: isSignedIn });
}

export function useSetBookmarkMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { queryKey } = getBookmarksQueryOptions(api);

  return useMutation({
    mutationKey: MUTATION_KEY,
    // Requests with one scope run in order, so the last tap is the server's final state.
    scope: { id: 'bookmarks' },
    mutationFn: ({ article, isBookmarked }: BookmarkChange) => {
      const options = { path: { articleId: article.id } };
      return isBookmarked
        ? api.put('/me/bookmarks/{articleId}', options)
        : api.delete('/me/bookmarks/{articleId}', options);
    },
    onMutate: async (change) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (bookmarks = []) => applyChange(bookmarks, change));
    },
    onError: (_error, { article, isBookmarked }) => {
      // The list is undefined after a 401, and must stay so for the next account.
      queryClient.setQueryData(
        queryKey,
        (bookmarks) =>
          bookmarks && applyChange(bookmarks, { article, isBookmarked: !isBookmarked }),
      );
    },
    onSettled: () => {
      const isLastChange = queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 1;
      if (isLastChange) void queryClient.invalidateQueries({ queryKey });
    },
  });
}
