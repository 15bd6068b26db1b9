import type { Query } from '@tanstack/react-query';
import Constants from 'expo-constants';
import * as v from 'valibot';

import { isPrivateQuery, QUERY_SCOPES } from './query-client';

/** Each release discards the rows of earlier ones, whose data may have another shape. */
const CACHE_VERSION = `1/${Constants.expoConfig?.version}`;

export const MAX_ROW_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/** In UTF-16 code units, each at most 3 bytes of UTF-8. Android cannot read a row near 2 MB. */
export const MAX_ROW_LENGTH = 500_000;

/** A restored infinite query refetches every page that it has, one after another. */
export const MAX_PAGE_COUNT = 5;

const rowSchema = v.object({
  version: v.literal(CACHE_VERSION),
  accountId: v.nullable(v.string()),
  queryKey: v.tupleWithRest([v.picklist(QUERY_SCOPES)], v.unknown()),
  updatedAt: v.number(),
  data: v.unknown(),
});

const infiniteDataSchema = v.object({
  pages: v.array(v.unknown()),
  pageParams: v.array(v.unknown()),
});

export type CacheRow = v.InferOutput<typeof rowSchema>;

/** Returns the row to store for query, or null when it has no data or too much. */
export function serializeRow(query: Query, accountId: string | null): string | null {
  const { data, dataUpdatedAt } = query.state;
  if (data === undefined) return null;

  const row = JSON.stringify({
    version: CACHE_VERSION,
    accountId: isPrivateQuery(query) ? accountId : null,
    queryKey: query.queryKey,
    updatedAt: dataUpdatedAt,
    data: truncatePages(data),
  });
  return row.length <= MAX_ROW_LENGTH ? row : null;
}

/** Returns null for a row that is corrupt, expired, of another version or of another account. */
export function parseRow(text: string | null, accountId: string | null): CacheRow | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), rowSchema), text);
  if (!result.success) return null;

  const row = result.output;
  if (Date.now() - row.updatedAt > MAX_ROW_AGE_MS) return null;
  if (isPrivateQuery(row) && row.accountId !== accountId) return null;
  return row;
}

function truncatePages(data: unknown): unknown {
  if (!v.is(infiniteDataSchema, data)) return data;
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}
