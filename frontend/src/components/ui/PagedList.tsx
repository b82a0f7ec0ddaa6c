import type { Page } from '@ritumitra/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type QueryResult, useAutoRefetch } from '../../hooks';
import { ActionButton } from './ActionButton';
import { ListContent } from './ScreenContent';
import { ErrorBanner, QueryPlaceholder } from './StateViews';

/** The part of an RTK Query infinite query's result that the list reads. */
interface PagedQuery<Item> extends QueryResult<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Defaults to the items of `query`'s pages. */
  items?: Item[];
  header: ReactElement;
  emptyView: ReactElement;
  /** Defaults to an item's `id`, or its index when it has none. */
  getKey?: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

/** Keeps `query` current, loads its next page near the end, and shows its loading and error states. */
export function PagedList<Item>({
  query,
  items = query.currentData?.pages.flatMap((page) => page.items),
  header,
  emptyView,
  getKey,
  renderItem,
}: PagedListProps<Item>) {
  useAutoRefetch(query);

  return (
    <ListContent
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      onRefresh={query.refetch}
      onEndReached={() => {
        // After a failure only the button retries, so that scrolling does not repeat the request.
        if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
      }}
      ListHeaderComponent={header}
      ListEmptyComponent={query.currentData ? emptyView : <QueryPlaceholder query={query} />}
      ListFooterComponent={
        query.currentData && query.hasNextPage ? <NextPageButton query={query} /> : null
      }
    />
  );
}

function NextPageButton({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();
  return (
    <>
      {query.isFetchNextPageError && <ErrorBanner error={query.error} />}
      <ActionButton
        variant="outlined"
        label={t('common.showMore')}
        isLoading={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    </>
  );
}
