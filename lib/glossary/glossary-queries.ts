import { queryOptions, useQuery } from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/api-client';
import type { Schemas } from '@/lib/api/api-types';
import { useApi } from '@/lib/api/DataProvider';

import { createTermIndex, type TermIndex } from './term-matching';

export type GlossaryEntry = Schemas['GlossaryEntry'];

const GLOSSARY_STALE_TIME_MS = 15 * 60_000;
const NO_ENTRIES: GlossaryEntry[] = [];

// Every answer and article on screen shares one index for each version of the glossary.
const indexesByEntries = new WeakMap<GlossaryEntry[], TermIndex<GlossaryEntry>>();

function getGlossaryQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: ['public', 'glossary'],
    queryFn: async ({ signal }) => (await api.get('/glossary', { signal })).items,
    staleTime: GLOSSARY_STALE_TIME_MS,
  });
}

export function useGlossaryQuery() {
  return useQuery(getGlossaryQueryOptions(useApi()));
}

/** Returns the index of the cached glossary, which is empty until the first download. */
export function useTermIndex(): TermIndex<GlossaryEntry> {
  const entries = useGlossaryQuery().data ?? NO_ENTRIES;
  const index = indexesByEntries.get(entries) ?? createTermIndex(entries);
  indexesByEntries.set(entries, index);
  return index;
}
