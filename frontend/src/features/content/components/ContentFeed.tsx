import type { PublishedContent } from '@ritumitra/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncStatusLine } from '../../../components/sync';
import {
  ActionButton,
  ErrorBanner,
  ErrorView,
  ListContent,
  LoadingView,
} from '../../../components/ui';
import { useAppSelector } from '../../../hooks';
import { selectIsOffline } from '../../../store';
import { useContentFeed } from '../hooks/useContentFeed';
import type { ContentFilter } from '../store/contentApi';

interface ContentFeedProps {
  filter: ContentFilter;
  header: ReactElement;
  emptyView: ReactElement;
  renderItem: (item: PublishedContent) => ReactElement;
}

/** A paged list of published items, with its loading, failing and offline states. */
export function ContentFeed({ filter, header, emptyView, renderItem }: ContentFeedProps) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const { items, updatedAt, query } = useContentFeed(filter);
  const isFromCache = items.length > 0 && (isOffline || query.isError);

  function renderPlaceholder() {
    if (query.currentData) return emptyView;
    return query.isError ? (
      <ErrorView error={query.error} onRetry={query.refetch} />
    ) : (
      <LoadingView />
    );
  }

  return (
    <ListContent
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      onRefresh={() => query.refetch()}
      onEndReached={() => {
        // After a failure only the button retries, so that scrolling does not repeat the request.
        if (query.hasNextPage && !query.isError) void query.fetchNextPage();
      }}
      ListHeaderComponent={
        <>
          {isFromCache && <SyncStatusLine updatedAt={updatedAt} />}
          {header}
        </>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        query.hasNextPage ? (
          <>
            {query.isFetchNextPageError && <ErrorBanner error={query.error} />}
            <ActionButton
              variant="outlined"
              label={t('common.showMore')}
              isLoading={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          </>
        ) : null
      }
    />
  );
}
