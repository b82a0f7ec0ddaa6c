export interface ForecastFeed {
  /** Returns the forecast server's JSON for `locations`, unparsed. */
  fetchForecasts(locations: { lat: number; lon: number }[]): Promise<unknown>;
}
