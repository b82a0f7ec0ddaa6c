import { toIndiaDate, type TrackedAlert } from '@ritumitra/domain';
import type { Database } from '../../common/database';
import { findTrackedAlerts } from './alertRepository';
import type { PlotScope } from './plotScopes';
import { createRevisionCache } from './revisionCache';

const loadCachedAlerts = createRevisionCache<TrackedAlert>(({ plotId, type }) => plotId + type);

/** Returns the recent alerts of each rule that `scopes` run. */
export function loadStoredAlerts(
  database: Database,
  scopes: PlotScope[],
  now: Date,
): Promise<TrackedAlert[]> {
  const today = toIndiaDate(now);
  const requests = scopes.flatMap(({ farm, plot, alertTypes }) =>
    alertTypes.map((type) => ({
      key: plot.id + type,
      revision: farm.cacheRevision,
      variant: today,
      plotId: plot.id,
      type,
    })),
  );
  return loadCachedAlerts(requests, (uncachedRequests) =>
    findTrackedAlerts(database, uncachedRequests, now),
  );
}
