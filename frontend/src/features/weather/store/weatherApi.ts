import type { Farm, FarmWeather } from '@ritumitra/domain';
import { baseApi } from '../../../store';

export const weatherApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // The location is in the cache key, so a moved farm never shows its old location's weather.
    getWeather: build.query<FarmWeather, Pick<Farm, 'id' | 'lat' | 'lon'>>({
      query: ({ id }) => ({ url: `/farms/${id}/weather` }),
    }),
  }),
});
