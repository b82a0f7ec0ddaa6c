import type { Page } from '@ritumitra/domain';

/** Null requests the first page. */
export type PageCursor = string | null;

/** The `infiniteQueryOptions` of an endpoint that returns a `Page`. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
};
