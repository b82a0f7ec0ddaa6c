import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { type RequestFailure, toRequestFailure } from '../services/httpClient';

const REFETCH_AFTER_SECONDS = 60;

const axiosBaseQuery: BaseQueryFn<AxiosRequestConfig, unknown, RequestFailure> = async (
  request,
  { extra },
) => {
  // RTK Query types the thunk context as `unknown`.
  const { http } = extra as { http: AxiosInstance };
  try {
    return { data: (await http.request<unknown>(request)).data };
  } catch (error) {
    return { error: toRequestFailure(error) };
  }
};

/**
 * Cached reads and online-only writes. Each feature adds its own with `injectEndpoints`.
 *
 * `refetchOnFocus`, `refetchOnReconnect` and tag invalidation delete the entries that no screen is
 * showing. A read that must stay available offline is renewed by `useAutoRefetch` instead.
 */
export const baseApi = createApi({
  baseQuery: axiosBaseQuery,
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: REFETCH_AFTER_SECONDS,
  endpoints: () => ({}),
});
