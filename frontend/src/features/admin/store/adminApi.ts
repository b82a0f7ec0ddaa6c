import type { Page } from '@ritumitra/domain';
import { baseApi } from '../../../store';

const PAGE_SIZE = 30;

const TAG_TYPES = ['AdminContent', 'AdminCatalog', 'AdminStations', 'AdminUsers'] as const;

export const adminApi = baseApi.enhanceEndpoints({ addTagTypes: TAG_TYPES });

/** A plain tag list also invalidates after a failure, which would empty the cache while offline. */
export function invalidateOnSuccess(tag: (typeof TAG_TYPES)[number]) {
  return (_result: unknown, error: unknown) => (error ? [] : [tag]);
}

/** A read restored from storage has no tags, and another admin may have edited it since. */
export const REFETCH_ON_MOUNT = { refetchOnMountOrArgChange: true };

export const CURSOR_PAGING = {
  initialPageParam: '',
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
};

export function buildPageRequest(url: string, cursor: string, filter: object = {}) {
  return { url, params: { ...filter, cursor, limit: PAGE_SIZE } };
}
