import pRetry from 'p-retry';
import type { ForecastFeed } from '../common/ports/forecastFeed';

const FIXED_PARAMETERS = {
  timezone: 'GMT',
  timeformat: 'unixtime',
  past_days: '14',
  forecast_days: '8',
  hourly:
    'temperature_2m,relative_humidity_2m,precipitation,precipitation_probability,wind_speed_10m,cloud_cover',
};

const RETRY_COUNT = 2;

/** The server refuses a request with this status and `{ error, reason }`. A retry cannot succeed. */
const REFUSAL_STATUS = 400;

/** Returns a feed that reads the Open-Meteo server at `baseUrl`. `timeoutMs` is per attempt. */
export function createHttpForecastFeed(
  baseUrl: string,
  { timeoutMs = 30_000, retryDelayMs = 1000 } = {},
): ForecastFeed {
  async function fetchJson(url: string): Promise<unknown> {
    const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
    if (response.ok || response.status === REFUSAL_STATUS) return response.json();
    await response.body?.cancel();
    throw new Error(`forecast server returned status ${response.status}`);
  }

  return {
    fetchForecasts(locations, signal) {
      const query = new URLSearchParams({
        latitude: locations.map(({ lat }) => lat).join(),
        longitude: locations.map(({ lon }) => lon).join(),
        ...FIXED_PARAMETERS,
      });
      const url = `${baseUrl.replace(/\/$/, '')}/v1/forecast?${query.toString()}`;
      return pRetry(() => fetchJson(url), {
        retries: RETRY_COUNT,
        minTimeout: retryDelayMs,
        signal,
      });
    },
  };
}
