import groupBy from 'lodash/groupBy.js';
import { LRUCache } from 'lru-cache';

/** Holds the plots of 50,000 stations. A row takes up to about 500 bytes. */
const MAX_CACHED_ROWS = 150_000;

export interface RowRequest {
  key: string;
  /** The revision of the rows' owner, read under that user's row lock. Undefined bypasses the cache. */
  revision: number | undefined;
  /** Whatever else selects the rows, such as a first date. */
  variant?: string;
}

/**
 * Returns a function that loads the rows of each request, and queries only for those that it has
 * not cached. Every change to a synced record raises its owner's revision, on whichever server it
 * is made, so rows cached under the current revision are exact.
 */
export function createRevisionCache<Row>(getRowKey: (row: Row) => string) {
  const cache = new LRUCache<string, Omit<RowRequest, 'key'> & { rows: Row[] }>({
    maxSize: MAX_CACHED_ROWS,
    sizeCalculation: ({ rows }) => rows.length + 1,
  });

  return async function loadRows<Request extends RowRequest>(
    requests: Request[],
    findRows: (uncachedRequests: Request[]) => Promise<Row[]>,
  ): Promise<Row[]> {
    const cachedRows: Row[] = [];
    const uncachedRequests: Request[] = [];
    for (const request of requests) {
      const entry = cache.get(request.key);
      if (entry && entry.revision === request.revision && entry.variant === request.variant)
        cachedRows.push(...entry.rows);
      else uncachedRequests.push(request);
    }
    if (uncachedRequests.length === 0) return cachedRows;

    const queriedRows = await findRows(uncachedRequests);
    const rowsByKey = groupBy(queriedRows, getRowKey);
    for (const { key, revision, variant } of uncachedRequests) {
      if (revision !== undefined) cache.set(key, { revision, variant, rows: rowsByKey[key] ?? [] });
    }
    return [...cachedRows, ...queriedRows];
  };
}
