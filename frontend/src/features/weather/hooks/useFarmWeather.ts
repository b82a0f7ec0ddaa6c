import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { buildFarmWeather, type FarmWeather } from '@ritumitra/domain';
import { useMemo } from 'react';
import { useAppSelector, useAutoRefetch, useNow, useRecord, useRuntime } from '../../../hooks';
import { getFailureCode } from '../../../services/httpClient';
import { weatherApi } from '../store/weatherApi';

const MISSING_FORECAST_POLL_INTERVAL_MS = 15_000;

type WeatherState =
  | { status: 'ready'; weather: FarmWeather; now: Date }
  | { status: 'failed'; error: unknown }
  | { status: 'unsynced' | 'loading' | 'missing' };

export type FarmWeatherResult = WeatherState & { refresh: () => Promise<unknown> };

/**
 * Returns the farm's cached forecast as of `now`, and keeps it renewed. The status is `unsynced`
 * until the server has the farm at its present location.
 */
export function useFarmWeather(farmId: string): FarmWeatherResult {
  const now = useNow();
  const { requestSync } = useRuntime();
  const isFocused = useIsFocused();
  const farm = useRecord('farms', farmId);
  const serverFarm = useAppSelector((state) => state.records.tables.farms[farmId]);
  const isSynced = farm && farm.lat === serverFarm?.lat && farm.lon === serverFarm.lon;
  const queryArgument = isSynced ? { id: farmId, lat: farm.lat, lon: farm.lon } : skipToken;

  const { currentData, error } = weatherApi.endpoints.getWeather.useQueryState(queryArgument);
  const isMissing = getFailureCode(error) === 'forecast_unavailable';
  const query = weatherApi.useGetWeatherQuery(queryArgument, {
    pollingInterval: isMissing && isFocused ? MISSING_FORECAST_POLL_INTERVAL_MS : 0,
  });
  useAutoRefetch(query);

  const weather = useMemo(
    () => currentData && buildFarmWeather(currentData, now),
    [currentData, now],
  );

  if (!isSynced) return { status: 'unsynced', refresh: requestSync };
  const refresh = query.refetch;
  if (weather && weather.daily.length > 0) return { status: 'ready', weather, now, refresh };
  if (isMissing) return { status: 'missing', refresh };
  if (error) return { status: 'failed', error, refresh };
  return { status: query.isFetching ? 'loading' : 'missing', refresh };
}
