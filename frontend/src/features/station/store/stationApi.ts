import type { ChartRange, LinkedStation, ReadingSeries } from '@ritumitra/domain';
import { baseApi } from '../../../store';

/** `stationId` is only a part of the cache key: a farm never shows its previous station's data. */
export interface StationLink {
  farmId: string;
  stationId: string;
}

export const stationApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getLinkedStation: build.query<LinkedStation, StationLink>({
      query: ({ farmId }) => ({ url: `/farms/${farmId}/station` }),
    }),
    getReadingSeries: build.query<ReadingSeries, StationLink & { range: ChartRange }>({
      query: ({ farmId, range }) => ({
        url: `/farms/${farmId}/station/readings`,
        params: { range },
      }),
    }),
    linkFarmStation: build.mutation<LinkedStation, { farmId: string; serial: string }>({
      query: ({ farmId, serial }) => ({
        method: 'PUT',
        url: `/farms/${farmId}/station`,
        data: { serial },
      }),
    }),
    unlinkFarmStation: build.mutation<unknown, string>({
      query: (farmId) => ({ method: 'DELETE', url: `/farms/${farmId}/station` }),
    }),
  }),
});
