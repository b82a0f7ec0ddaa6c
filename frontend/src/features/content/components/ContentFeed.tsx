import type { PublishedContent } from '@ritumitra/domain';
import type { ReactElement } from 'react';
import { SyncStatusLine } from '../../../components/sync';
import { PagedList } from '../../../components/ui';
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

/** A paged list of published items, which shows their age when they come from the cache. */
export function ContentFeed({ filter, header, emptyView, renderItem }: ContentFeedProps) {
  const isOffline = useAppSelector(selectIsOffline);
  const { items, updatedAt, query } = useContentFeed(filter);
  const isFromCache = items.length > 0 && (isOffline || query.isError);

  return (
    <PagedList
      query={query}
      items={items}
      renderItem={renderItem}
      header={
        <>
          {isFromCache && <SyncStatusLine updatedAt={updatedAt} />}
          {header}
        </>
      }
      emptyView={emptyView}
    />
  );
}
