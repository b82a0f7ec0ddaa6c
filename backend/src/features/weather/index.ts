import { MINUTE_MS } from '@ritumitra/domain';
import type { Feature } from '../../common/feature';
import { refreshDueForecasts } from './refreshForecasts';
import { registerRoutes } from './routes';

export { getForecastStatus, logForecastStatus } from './forecastStatus';
export { fetchMissingForecast } from './refreshForecasts';

export const weatherFeature: Feature = {
  registerRoutes,
  // Each run requests only the cells that are due, so this interval is the delay before a retry.
  jobs: [{ name: 'refresh-forecasts', intervalMs: 5 * MINUTE_MS, run: refreshDueForecasts }],
};
