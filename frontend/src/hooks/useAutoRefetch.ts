import { MINUTE_MS } from '@ritumitra/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAppSelector } from './useRuntime';

const DEFAULT_MAX_AGE_MS = 15 * MINUTE_MS;

/** The part of an RTK Query result that shared hooks and components read. */
export interface QueryResult<Data = unknown> {
  currentData?: Data;
  error?: unknown;
  isUninitialized: boolean;
  isFetching: boolean;
  isError: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => Promise<unknown>;
}

interface AutoRefetchOptions {
  maxAgeMs?: number;
  /** True for a read that the server computes from synced records. */
  dependsOnRecords?: boolean;
}

/**
 * Refetches a failed or old `query` after each successful sync round. Rounds follow writes, a
 * regained connection and a return from the background.
 */
export function useAutoRefetch(
  query: QueryResult,
  { maxAgeMs = DEFAULT_MAX_AGE_MS, dependsOnRecords = false }: AutoRefetchOptions = {},
): void {
  const { cursor, syncedAt } = useAppSelector((state) => state.records.checkpoint);
  const isIdle = !query.isUninitialized && !query.isFetching;

  const refetchIfOutdated = useEffectEvent(() => {
    const ageMs = Date.now() - (query.fulfilledTimeStamp ?? 0);
    if (isIdle && (query.isError || ageMs > maxAgeMs)) void query.refetch();
  });
  // The mount is skipped: `refetch` throws in a child's effect, which runs before its parent has
  // started the query. `refetchOnMountOrArgChange` covers that case.
  const syncedAtOnMount = useRef(syncedAt);
  useEffect(() => {
    if (syncedAt !== syncedAtOnMount.current) refetchIfOutdated();
  }, [syncedAt]);

  // A request in flight may predate the change, so the refetch waits until it has ended.
  const fetchedCursor = useRef(cursor);
  const { refetch } = query;
  useEffect(() => {
    if (!dependsOnRecords || !isIdle || cursor === fetchedCursor.current) return;
    fetchedCursor.current = cursor;
    void refetch();
  }, [cursor, dependsOnRecords, isIdle, refetch]);
}
