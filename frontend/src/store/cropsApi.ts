import { createSelector } from '@reduxjs/toolkit';
import type { Page, PublishedCrop } from '@ritumitra/domain';
import { baseApi } from './baseApi';

/** The catalogue is the largest download, and the app cannot start without it. */
const CATALOG_TIMEOUT_MS = 60_000;

export const cropsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getCrops: build.query<PublishedCrop[], void>({
      query: () => ({ url: '/crops', timeout: CATALOG_TIMEOUT_MS }),
      transformResponse: (page: Page<PublishedCrop>) => page.items,
    }),
  }),
});

const NO_CROPS: PublishedCrop[] = [];

export const selectCrops = createSelector(
  cropsApi.endpoints.getCrops.select(),
  (query) => query.data ?? NO_CROPS,
);
