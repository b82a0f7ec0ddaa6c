import type { ReactNode } from 'react';
import { SyncStatusLine } from '../../../components/sync';
import { ErrorBanner, ErrorView, LoadingView, ScrollContent } from '../../../components/ui';
import { useAppSelector, useAutoRefetch } from '../../../hooks';
import { selectIsOffline } from '../../../store';

/** The part of an RTK Query result that the admin's screens read. */
export interface AdminQuery<Data> {
  currentData?: Data;
  error?: unknown;
  isError: boolean;
  isFetching: boolean;
  isUninitialized: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => Promise<unknown>;
}

interface QueryContentProps<Data> {
  query: AdminQuery<Data>;
  children: (data: Data) => ReactNode;
}

/** Scrolling content that waits for `query`, and keeps its last result when a refresh fails. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  useAutoRefetch(query);
  if (query.currentData === undefined) {
    return query.isError ? (
      <ErrorView error={query.error} onRetry={query.refetch} />
    ) : (
      <LoadingView />
    );
  }
  return (
    <ScrollContent onRefresh={query.refetch}>
      <QueryStatusLine query={query} />
      {children(query.currentData)}
    </ScrollContent>
  );
}

/** Says how old a shown result is, and why it could not be renewed. */
export function QueryStatusLine({ query }: { query: AdminQuery<unknown> }) {
  const isOffline = useAppSelector(selectIsOffline);
  if (query.currentData === undefined) return null;
  return (
    <>
      <SyncStatusLine updatedAt={query.fulfilledTimeStamp} />
      {query.isError && !isOffline && <ErrorBanner error={query.error} />}
    </>
  );
}
