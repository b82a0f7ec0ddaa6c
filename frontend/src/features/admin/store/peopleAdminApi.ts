import type { Appointment, Page, RemoteConfig, Role, User } from '@ritumitra/domain';
import { CURSOR_PAGING, type PageCursor } from '../../../services/cursorPaging';
import { adminApi, buildPageRequest, invalidateOnSuccess } from './adminApi';

export const peopleAdminApi = adminApi.injectEndpoints({
  endpoints: (build) => ({
    listUsers: build.infiniteQuery<Page<User>, { role: Role; search: string }, PageCursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => buildPageRequest('/admin/users', pageParam, queryArg),
      providesTags: ['AdminUsers'],
    }),
    findUser: build.query<User | null, { search: string }>({
      query: (params) => ({ url: '/admin/users', params }),
      transformResponse: (page: Page<User>) => page.items[0] ?? null,
    }),
    appointUser: build.mutation<User, Appointment>({
      query: (data) => ({ method: 'POST', url: '/admin/users', data }),
      invalidatesTags: invalidateOnSuccess('AdminUsers'),
    }),
    saveRemoteConfig: build.mutation<RemoteConfig, RemoteConfig>({
      query: (data) => ({ method: 'PUT', url: '/admin/config', data }),
    }),
  }),
});
