import type { Content, Page } from '@ritumitra/domain';
import { baseApi } from '../../../store';

const GUIDANCE_TIMEOUT_MS = 60_000;

/** One crop's guidance in every language, so that the language can be changed offline. */
export const { useGetCropGuidanceQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getCropGuidance: build.query<Content[], string>({
      query: (cropId) => ({ url: `/crops/${cropId}/guidance`, timeout: GUIDANCE_TIMEOUT_MS }),
      transformResponse: (page: Page<Content>) => page.items,
    }),
  }),
});
