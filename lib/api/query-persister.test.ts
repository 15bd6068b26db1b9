import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';

import { MAX_PAGE_COUNT, MAX_ROW_AGE_MS, MAX_ROW_LENGTH } from './cache-row';
import { createQueryClient } from './query-client';
import { MAX_ROW_COUNT, MAX_TOTAL_LENGTH, QueryPersister } from './query-persister';

const FEED_KEY = ['public', 'feed'] as const;
const BODY_KEY = ['account', 'article', '1'] as const;
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

async function launchApp(accountId: string | null = null) {
  const queryClient = createQueryClient();
  const persister = new QueryPersister(queryClient);
  persister.start();
  await persister.restore(accountId);
  await persister.flush();

  async function storeData(
    queryKey: Parameters<typeof queryClient.getQueryState>[0],
    data: unknown,
  ) {
    queryClient.setQueryData(queryKey, data);
    await persister.flush();
  }
  return { queryClient, persister, storeData };
}

async function readStoredText() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, text]) => text).join('');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('QueryPersister', () => {
  it('restores a fetched query a week later with its time', async () => {
    const fetchedAt = Date.now();
    const { queryClient, persister } = await launchApp();
    await queryClient.fetchQuery({ queryKey: FEED_KEY, queryFn: () => ['news'] });
    await persister.flush();

    jest.setSystemTime(fetchedAt + WEEK_MS);
    const state = (await launchApp()).queryClient.getQueryState(FEED_KEY);

    expect(state).toMatchObject({ data: ['news'], dataUpdatedAt: fetchedAt });
  });

  it('restores the last setQueryData write', async () => {
    const { storeData } = await launchApp();
    await Promise.all([storeData(FEED_KEY, 'first'), storeData(FEED_KEY, 'second')]);

    expect((await launchApp()).queryClient.getQueryData(FEED_KEY)).toBe('second');
  });

  it('keeps the row when a refetch fails', async () => {
    const { queryClient, persister, storeData } = await launchApp();
    await storeData(FEED_KEY, 'cached');

    const queryFn = () => Promise.reject(new Error('Offline'));
    await queryClient.prefetchQuery({ queryKey: FEED_KEY, queryFn, staleTime: 0 });
    await persister.flush();

    expect((await launchApp()).queryClient.getQueryData(FEED_KEY)).toBe('cached');
  });

  it('does not store a memory query', async () => {
    await (await launchApp()).storeData(['memory', 'search'], 'results');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('discards an expired row', async () => {
    await (await launchApp()).storeData(FEED_KEY, 'old');

    jest.setSystemTime(Date.now() + MAX_ROW_AGE_MS + 1);
    await launchApp();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it.each([
    ['truncated JSON', (row: string) => row.slice(0, 20)],
    ['another shape', () => '[1,2]'],
    ['another version', (row: string) => JSON.stringify({ ...JSON.parse(row), version: '0' })],
  ])('discards a row with %s and keeps the others', async (_, corruptRow) => {
    const { storeData } = await launchApp();
    await storeData(FEED_KEY, 'news');
    const [key = ''] = await AsyncStorage.getAllKeys();
    await AsyncStorage.setItem(key, corruptRow((await AsyncStorage.getItem(key)) ?? ''));
    await storeData(BODY_KEY, 'body');

    const { queryClient } = await launchApp();

    expect(queryClient.getQueriesData({})).toEqual([[BODY_KEY, 'body']]);
    expect(await AsyncStorage.getItem(key)).toBeNull();
  });

  it('starts empty when storage cannot be read', async () => {
    await (await launchApp()).storeData(FEED_KEY, 'news');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(AsyncStorage, 'multiGet').mockRejectedValueOnce(new Error('Row too big'));

    const { queryClient } = await launchApp();

    expect(queryClient.getQueriesData({})).toEqual([]);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('keeps writing after a write fails', async () => {
    const { storeData } = await launchApp();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(AsyncStorage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));

    await storeData(FEED_KEY, 'lost');
    await storeData(FEED_KEY, 'stored');

    expect(await readStoredText()).toContain('stored');
  });
});

describe('accounts', () => {
  it('removes only the account data when the account changes', async () => {
    const { queryClient, persister, storeData } = await launchApp('ana');
    await storeData(FEED_KEY, 'news');
    await storeData(BODY_KEY, 'premium body');

    await persister.switchAccount(null);

    expect(queryClient.getQueriesData({})).toEqual([[FEED_KEY, 'news']]);
    expect(await readStoredText()).not.toContain('premium body');
  });

  it('empties an account query that is on screen', async () => {
    const { queryClient, persister, storeData } = await launchApp('ana');
    await storeData(BODY_KEY, 'premium body');
    const observer = new QueryObserver(queryClient, { queryKey: BODY_KEY, enabled: false });
    observer.subscribe(() => {});

    await persister.switchAccount(null);

    expect(observer.getCurrentResult().data).toBeUndefined();
    expect(await readStoredText()).not.toContain('premium body');
  });

  it('drops a response that was requested for the previous account', async () => {
    const { queryClient, persister } = await launchApp('ana');
    let resolveRequest = (_: string) => {};
    const queryFn = () => new Promise<string>((resolve) => (resolveRequest = resolve));
    const request = queryClient.prefetchQuery({ queryKey: BODY_KEY, queryFn });

    await persister.switchAccount(null);
    resolveRequest('premium body');
    await request;

    expect(queryClient.getQueryData(BODY_KEY)).toBeUndefined();
  });

  it("does not restore another account's rows", async () => {
    await (await launchApp('ana')).storeData(BODY_KEY, 'premium body');

    const { queryClient } = await launchApp('luis');

    expect(queryClient.getQueryData(BODY_KEY)).toBeUndefined();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('limits', () => {
  it('does not store a row over the length limit', async () => {
    await (await launchApp()).storeData(FEED_KEY, 'x'.repeat(MAX_ROW_LENGTH));

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('stores only the first pages of an infinite query', async () => {
    const pages = Array.from({ length: MAX_PAGE_COUNT + 1 }, (_, index) => index);
    await (await launchApp()).storeData(FEED_KEY, { pages, pageParams: pages });

    const expectedPages = pages.slice(0, MAX_PAGE_COUNT);
    expect((await launchApp()).queryClient.getQueryData(FEED_KEY)).toEqual({
      pages: expectedPages,
      pageParams: expectedPages,
    });
  });

  it('evicts the oldest row beyond the row count', async () => {
    const { queryClient, persister, storeData } = await launchApp();
    for (let index = 0; index <= MAX_ROW_COUNT; index++) await storeData(['public', index], index);
    await persister.flush();

    expect(await AsyncStorage.getAllKeys()).toHaveLength(MAX_ROW_COUNT);
    expect(queryClient.getQueryData(['public', 0])).toBeUndefined();
  });

  it('stays under the total length', async () => {
    const { persister, storeData } = await launchApp();
    for (let index = 0; index < 10; index++)
      await storeData(['public', index], 'x'.repeat(400_000));
    await persister.flush();

    expect((await readStoredText()).length).toBeLessThanOrEqual(MAX_TOTAL_LENGTH);
  });
});
