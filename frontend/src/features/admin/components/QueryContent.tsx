import type { ReactNode } from 'react';
import { SyncStatusLine } from '../../../components/sync';
import { ErrorBanner, QueryPlaceholder, ScrollContent } from '../../../components/ui';
import { type QueryResult, useAppSelector, useAutoRefetch } from '../../../hooks';
import { selectIsOffline } from '../../../store';

interface QueryContentProps<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Scrolling content that waits for `query`, and keeps its last result when a refresh fails. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  useAutoRefetch(query);
  if (query.currentData === undefined) return <QueryPlaceholder query={query} />;
  return (
    <ScrollContent onRefresh={query.refetch}>
      <QueryStatusLine query={query} />
      {children(query.currentData)}
    </ScrollContent>
  );
}

/** Says how old a shown result is, and why it could not be renewed. */
export function QueryStatusLine({ query }: { query: QueryResult }) {
  const isOffline = useAppSelector(selectIsOffline);
  if (query.currentData === undefined) return null;
  return (
    <>
      <SyncStatusLine updatedAt={query.fulfilledTimeStamp} />
      {query.isError && !isOffline && <ErrorBanner error={query.error} />}
    </>
  );
}
