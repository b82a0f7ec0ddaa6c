import type { PageCursor } from '../../../services/cursorPaging';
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

export function buildPageRequest(url: string, cursor: PageCursor, filter: object = {}) {
  return { url, params: { ...filter, cursor, limit: PAGE_SIZE } };
}
