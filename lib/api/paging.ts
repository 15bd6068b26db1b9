export interface Paging {
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => unknown;
}

/** Unguarded, fetchNextPage cancels a refetch, and advances dataUpdatedAt after the last page. */
export function loadNextPage({ hasNextPage, isFetching, fetchNextPage }: Paging): void {
  if (hasNextPage && !isFetching) fetchNextPage();
}
