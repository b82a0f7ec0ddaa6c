import type { Clock, ForecastFeed } from '@ritumitra/backend';

export class FixedForecastFeed implements ForecastFeed {
  constructor(readonly clock: Clock) {}

  fetchForecasts(): Promise<unknown> {
    return Promise.resolve([]);
  }
}
