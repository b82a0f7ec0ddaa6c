import type { ContentKind, Language, Page, PublishedContent } from '@ritumitra/domain';
import maxBy from 'lodash/maxBy';
import { CURSOR_PAGING, type PageCursor } from '../../../services/cursorPaging';
import { baseApi, type RootState } from '../../../store';

const PAGE_SIZE = 15;

export interface ContentFilter {
  kind: ContentKind;
  lang: Language;
  /** Empty for every crop. */
  cropIds: string[];
}

export const contentApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPublishedContent: build.infiniteQuery<Page<PublishedContent>, ContentFilter, PageCursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { kind, lang, cropIds }, pageParam }) => ({
        url: '/content',
        params: {
          kind,
          lang,
          cropId: cropIds.join(',') || null,
          cursor: pageParam,
          limit: PAGE_SIZE,
        },
      }),
    }),
  }),
});

/** Returns the filter of the most recently fetched list of `kind` that the cache holds. */
export function selectLatestCachedFilter(
  state: RootState,
  kind: ContentKind,
): ContentFilter | undefined {
  const filters = contentApi.util.selectCachedArgsForQuery(state, 'listPublishedContent');
  return maxBy(
    filters.filter((filter) => filter.kind === kind),
    (filter) => contentApi.endpoints.listPublishedContent.select(filter)(state).fulfilledTimeStamp,
  );
}
