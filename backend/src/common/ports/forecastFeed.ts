import type { GeoLocation } from '@ritumitra/domain';

export interface ForecastFeed {
  /**
   * Returns the forecast server's JSON for `locations`, unvalidated: its forecasts in the same
   * order, or its `{ error, reason }`. Rejects when the server is unavailable or `signal` aborts.
   */
  fetchForecasts(locations: GeoLocation[], signal?: AbortSignal): Promise<unknown>;
}
