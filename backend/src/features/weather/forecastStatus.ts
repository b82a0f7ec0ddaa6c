import { type ForecastStatus, isForecastOutdated } from '@ritumitra/domain';
import max from 'lodash/max.js';
import sumBy from 'lodash/sumBy.js';
import type { ServerContext } from '../../common/context';
import { countCellsByTimes } from '../forecasts';

export async function getForecastStatus({
  database,
  clock,
  forecastFeed,
}: ServerContext): Promise<ForecastStatus> {
  const now = clock.now();
  const groups = await countCellsByTimes(database);
  const currentGroups = groups.filter(({ coveredUntil }) => coveredUntil > now);
  const outdatedGroups = currentGroups.filter(({ fetchedAt }) =>
    isForecastOutdated(fetchedAt.toISOString(), now),
  );
  const currentCellCount = sumBy(currentGroups, 'cellCount');
  const outdatedCellCount = sumBy(outdatedGroups, 'cellCount');
  return {
    state: getState(currentCellCount, outdatedCellCount),
    isFeedConfigured: forecastFeed !== null,
    newestFetchedAt: max(groups.map(({ fetchedAt }) => fetchedAt))?.toISOString() ?? null,
    storedCellCount: sumBy(groups, 'cellCount'),
    currentCellCount,
    outdatedCellCount,
  };
}

/** Logs the state of the forecast store: a warning with its remedy unless it is current. */
export async function logForecastStatus(context: ServerContext): Promise<void> {
  const status = await getForecastStatus(context);
  if (status.state === 'current') {
    context.logger.info(status, 'the forecast is current');
    return;
  }
  const remedy = status.isFeedConfigured
    ? 'it is requested from FORECAST_FEED_URL for every farm'
    : 'set FORECAST_FEED_URL or run import-forecast';
  context.logger.warn(status, `the forecast is ${status.state}: ${remedy}`);
}

function getState(currentCellCount: number, outdatedCellCount: number): ForecastStatus['state'] {
  if (currentCellCount === 0) return 'missing';
  return outdatedCellCount === currentCellCount ? 'outdated' : 'current';
}
