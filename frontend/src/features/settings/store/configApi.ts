import type { RemoteConfig } from '@ritumitra/domain';
import { baseApi } from '../../../store';

export const configApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getConfig: build.query<RemoteConfig, void>({ query: () => ({ url: '/config' }) }),
  }),
});
