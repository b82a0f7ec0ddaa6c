import type {
  DiscardedValue,
  ForecastStatus,
  Page,
  RegisteredStation,
  StationCredentials,
} from '@ritumitra/domain';
import { CURSOR_PAGING, type PageCursor } from '../../../services/cursorPaging';
import { adminApi, buildPageRequest, invalidateOnSuccess } from './adminApi';

const invalidatesTags = invalidateOnSuccess('AdminStations');

/** A station key arrives only as a mutation's result, which is never written to storage. */
export const stationAdminApi = adminApi.injectEndpoints({
  endpoints: (build) => ({
    getForecastStatus: build.query<ForecastStatus, void>({
      query: () => ({ url: '/admin/forecast-status' }),
    }),
    listRegisteredStations: build.infiniteQuery<
      Page<RegisteredStation>,
      { search: string },
      PageCursor
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => buildPageRequest('/admin/stations', pageParam, queryArg),
      providesTags: ['AdminStations'],
    }),
    getRegisteredStation: build.query<RegisteredStation, string>({
      query: (serial) => ({ url: `/admin/stations/${serial}` }),
      providesTags: ['AdminStations'],
    }),
    listDiscardedValues: build.infiniteQuery<Page<DiscardedValue>, string, PageCursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: serial, pageParam }) =>
        buildPageRequest(`/admin/stations/${serial}/discarded-values`, pageParam),
    }),
    registerStation: build.mutation<StationCredentials, { serial: string }>({
      query: (data) => ({ method: 'POST', url: '/admin/stations', data }),
      invalidatesTags,
    }),
    rotateStationKey: build.mutation<StationCredentials, string>({
      query: (serial) => ({ method: 'POST', url: `/admin/stations/${serial}/key`, data: {} }),
    }),
    releaseStation: build.mutation<unknown, string>({
      query: (serial) => ({ method: 'DELETE', url: `/admin/stations/${serial}/link` }),
      invalidatesTags,
    }),
  }),
});
