import {
  type Content,
  type ContentGroup,
  type ContentInput,
  type ContentKind,
  MAX_PAGE_SIZE,
  type Page,
} from '@ritumitra/domain';
import { CURSOR_PAGING, type PageCursor } from '../../../services/cursorPaging';
import { adminApi, buildPageRequest, invalidateOnSuccess } from './adminApi';

export const contentAdminApi = adminApi.injectEndpoints({
  endpoints: (build) => ({
    listContentGroups: build.infiniteQuery<
      Page<ContentGroup>,
      { kind: ContentKind; search: string },
      PageCursor
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => buildPageRequest('/admin/content', pageParam, queryArg),
      providesTags: ['AdminContent'],
    }),
    listGuidanceGroups: build.query<Page<ContentGroup>, void>({
      query: () => ({
        url: '/admin/content',
        params: { kind: 'guidance', limit: MAX_PAGE_SIZE },
      }),
      providesTags: ['AdminContent'],
    }),
    listTranslations: build.query<Page<Content>, string>({
      query: (groupId) => ({ url: `/admin/content/groups/${groupId}` }),
      providesTags: ['AdminContent'],
    }),
    saveContent: build.mutation<Content, ContentInput & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PUT', url: `/admin/content/${id}`, data }),
      invalidatesTags: invalidateOnSuccess('AdminContent'),
    }),
    deleteContent: build.mutation<unknown, string>({
      query: (id) => ({ method: 'DELETE', url: `/admin/content/${id}` }),
      invalidatesTags: invalidateOnSuccess('AdminContent'),
    }),
  }),
});
