import { skipToken } from '@reduxjs/toolkit/query/react';
import type { PublishedContent } from '@ritumitra/domain';
import { useAppSelector } from '../../../hooks';
import { useLanguage } from '../../../i18n';
import { selectIsOffline } from '../../../store';
import { contentApi, type ContentFilter, selectLatestCachedFilter } from '../store/contentApi';

const { useInfiniteQuery, useInfiniteQueryState } = contentApi.endpoints.listPublishedContent;

/**
 * Returns the items of `filter`. When they can be neither fetched nor found in the cache, as after
 * a change of language offline, it returns the matching items of the latest cached list.
 */
export function useContentFeed(filter: ContentFilter) {
  const language = useLanguage();
  const isOffline = useAppSelector(selectIsOffline);
  const query = useInfiniteQuery(filter);

  const isUnavailable = !query.currentData && (query.isError || isOffline);
  const cachedFilter = useAppSelector((state) =>
    isUnavailable ? selectLatestCachedFilter(state, filter.kind) : undefined,
  );
  const cachedQuery = useInfiniteQueryState(cachedFilter ?? skipToken);
  const { currentData, fulfilledTimeStamp } = isUnavailable ? cachedQuery : query;

  const items = (currentData?.pages ?? [])
    .flatMap((page) => page.items)
    .filter((item) => matchesCrops(item, filter.cropIds))
    .map((item) => ({ ...item, isFallback: item.lang !== filter.lang && item.lang !== language }));

  return { items, updatedAt: fulfilledTimeStamp, query };
}

function matchesCrops(item: PublishedContent, cropIds: string[]): boolean {
  if (cropIds.length === 0 || item.cropIds.length === 0) return true;
  return item.cropIds.some((cropId) => cropIds.includes(cropId));
}
