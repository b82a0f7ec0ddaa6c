import type { Page } from '@ritumitra/domain';
import type { ReactElement, ReactNode } from 'react';
import { ErrorView, ListContent, LoadingView } from '../../../components/ui';
import { useAutoRefetch } from '../../../hooks';
import { type AdminQuery, QueryStatusLine } from './QueryContent';

interface PagedListProps<Item> {
  query: AdminQuery<{ pages: Page<Item>[] }> & {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage: () => unknown;
  };
  header: ReactNode;
  emptyView: ReactElement;
  getKey: (item: Item, index: number) => string;
  renderItem: (item: Item) => ReactElement;
}

/** A list that loads its next page near the end, with its loading, empty and failed states. */
export function PagedList<Item>({
  query,
  header,
  emptyView,
  getKey,
  renderItem,
}: PagedListProps<Item>) {
  useAutoRefetch(query);
  const items = query.currentData?.pages.flatMap((page) => page.items);
  const pendingView = query.isError ? (
    <ErrorView error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingView />
  );

  return (
    <ListContent
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      onRefresh={query.refetch}
      onEndReached={() =>
        query.hasNextPage && !query.isFetching && !query.isError && query.fetchNextPage()
      }
      ListHeaderComponent={
        <>
          {header}
          <QueryStatusLine query={query} />
        </>
      }
      ListEmptyComponent={items ? emptyView : pendingView}
      ListFooterComponent={query.isFetchingNextPage ? <LoadingView /> : null}
    />
  );
}
