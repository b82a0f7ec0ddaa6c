import { skipToken } from '@reduxjs/toolkit/query/react';
import {
  fillMissingValues,
  getStationStatus,
  type LinkedStation,
  toIndiaDate,
} from '@ritumitra/domain';
import compact from 'lodash/compact';
import { useAppDispatch, useFallbackPolling, useNow, useRecord } from '../../../hooks';
import { stationApi } from '../store/stationApi';
import { useLiveRefetch } from './useLiveRefetch';

/** Returns the farm's station, cached and live. It is undefined when unlinked or not yet loaded. */
export function useLinkedStation(farmId: string | undefined) {
  const dispatch = useAppDispatch();
  const now = useNow();
  const farm = useRecord('farms', farmId);
  const link = farm?.stationId ? { farmId: farm.id, stationId: farm.stationId } : undefined;
  const query = stationApi.useGetLinkedStationQuery(link ?? skipToken, useFallbackPolling());

  // The reading shows at once; the refetch brings today's rain, which the server sums.
  useLiveRefetch(link?.farmId, query, (reading) => {
    if (!link) return;
    dispatch(
      stationApi.util.updateQueryData('getLinkedStation', link, (station) => {
        station.latestReading = fillMissingValues(reading, compact([station.latestReading]));
        station.lastSeen = reading.ts;
      }),
    );
  });

  return {
    station: query.currentData && deriveCurrentState(query.currentData, now),
    isLinked: link !== undefined,
    query,
  };
}

/** Corrects the parts of a cached response that depend on `now`. */
function deriveCurrentState(station: LinkedStation, now: Date): LinkedStation {
  const lastSeen = station.lastSeen === null ? null : new Date(station.lastSeen);
  const wasSeenToday = lastSeen !== null && toIndiaDate(lastSeen) === toIndiaDate(now);
  return {
    ...station,
    status: getStationStatus(lastSeen, now),
    rainTodayMm: wasSeenToday ? station.rainTodayMm : null,
  };
}
