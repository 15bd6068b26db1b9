import AsyncStorage from '@react-native-async-storage/async-storage';
import { hashKey, type QueryCacheNotifyEvent, type QueryClient } from '@tanstack/react-query';

import { parseRow, serializeRow } from './cache-row';
import { clearPrivateQueries, isPersistedQuery } from './query-client';

const ROW_KEY_PREFIX = 'query:';
export const MAX_ROW_COUNT = 300;

/** In UTF-16 code units. AsyncStorage's database on Android holds 6 MB in all. */
export const MAX_TOTAL_LENGTH = 3_000_000;

/**
 * Mirrors the public and account queries to AsyncStorage, one row each. The cache is expendable,
 * so a storage failure is logged and never reaches a screen.
 *
 * TanStack's own per-query persister has no size limit and does not store setQueryData writes.
 */
export class QueryPersister {
  private accountId: string | null = null;
  /** The length of each stored row by query hash, least recently written first. */
  private readonly rowLengths = new Map<string, number>();
  private readonly changedHashes = new Set<string>();
  private lastWrite: Promise<void> = Promise.resolve();
  private isRestored = false;

  constructor(private readonly queryClient: QueryClient) {}

  /** Starts storing changes. Returns the function that stops it. */
  start(): () => void {
    return this.queryClient.getQueryCache().subscribe((event) => this.handleCacheEvent(event));
  }

  /** Loads the public rows and those of accountId (null for a guest), and deletes the rest. */
  async restore(accountId: string | null): Promise<void> {
    this.accountId = accountId;
    try {
      await this.loadRows();
    } catch (error) {
      console.warn('Could not read the query cache; discarding it', error);
      await listRowKeys()
        .then((keys) => AsyncStorage.multiRemove(keys))
        .catch(logWriteError);
    }
    this.isRestored = true;
  }

  /** Removes the previous account's data from memory at once, and then from storage. */
  switchAccount(accountId: string | null): Promise<void> {
    this.accountId = accountId;
    clearPrivateQueries(this.queryClient);
    return this.flush();
  }

  /** Resolves when every change made so far is stored. */
  flush(): Promise<void> {
    return this.lastWrite;
  }

  private async loadRows(): Promise<void> {
    const keys = await listRowKeys();
    if (keys.length === 0) return;

    const rows = (await AsyncStorage.multiGet(keys))
      .flatMap(([, text]) => {
        const row = parseRow(text, this.accountId);
        return row && text ? [{ ...row, length: text.length }] : [];
      })
      .sort((first, second) => first.updatedAt - second.updatedAt);

    for (const { queryKey, data, updatedAt, length } of rows) {
      this.queryClient.setQueryData(queryKey, data, { updatedAt });
      this.rowLengths.set(hashKey(queryKey), length);
    }
    for (const key of keys) {
      const hash = key.slice(ROW_KEY_PREFIX.length);
      if (!this.rowLengths.has(hash)) this.scheduleWrite(hash);
    }
  }

  private handleCacheEvent(event: QueryCacheNotifyEvent): void {
    const hasDataChanged =
      event.type === 'removed' ||
      (event.type === 'updated' && ['success', 'setState'].includes(event.action.type));
    if (this.isRestored && hasDataChanged && isPersistedQuery(event.query)) {
      this.scheduleWrite(event.query.queryHash);
    }
  }

  /** Writes run one at a time; the changes made during one are batched into the next. */
  private scheduleWrite(hash: string): void {
    if (this.changedHashes.size === 0) {
      this.lastWrite = this.lastWrite.then(() => this.writeChanges()).catch(logWriteError);
    }
    this.changedHashes.add(hash);
  }

  private async writeChanges(): Promise<void> {
    const hashes = [...this.changedHashes];
    this.changedHashes.clear();

    const rows = new Map<string, string>();
    for (const hash of hashes) {
      const query = this.queryClient.getQueryCache().get(hash);
      const row = query && serializeRow(query, this.accountId);
      this.rowLengths.delete(hash);
      if (row) {
        rows.set(hash, row);
        this.rowLengths.set(hash, row.length);
      }
    }
    this.evictOldestQueries();

    const isStored = (hash: string) => this.rowLengths.has(hash);
    const removedKeys = hashes.filter((hash) => !isStored(hash)).map(getRowKey);
    const entries = [...rows]
      .filter(([hash]) => isStored(hash))
      .map(([hash, row]): [string, string] => [getRowKey(hash), row]);

    if (removedKeys.length > 0) await AsyncStorage.multiRemove(removedKeys);
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  }

  /** Removing a query from memory schedules the deletion of its row. */
  private evictOldestQueries(): void {
    const queryCache = this.queryClient.getQueryCache();
    let totalLength = [...this.rowLengths.values()].reduce((sum, length) => sum + length, 0);

    for (const [hash, length] of this.rowLengths) {
      if (this.rowLengths.size <= MAX_ROW_COUNT && totalLength <= MAX_TOTAL_LENGTH) break;
      const query = queryCache.get(hash);
      // The data that a mounted screen shows stays, whatever its age.
      if (!query || query.getObserversCount() > 0) continue;
      queryCache.remove(query);
      this.rowLengths.delete(hash);
      totalLength -= length;
    }
  }
}

function getRowKey(hash: string): string {
  return ROW_KEY_PREFIX + hash;
}

async function listRowKeys(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(ROW_KEY_PREFIX));
}

function logWriteError(error: unknown): void {
  console.warn('Could not write the query cache', error);
}
