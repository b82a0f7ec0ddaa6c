import type { FarmIrrigationStatus } from '@ritumitra/domain';
import { baseApi } from '../../../store';

export const irrigationApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getIrrigationStatus: build.query<FarmIrrigationStatus, string>({
      query: (farmId) => ({ url: `/farms/${farmId}/irrigation-status` }),
    }),
  }),
});
