import {
  addDays,
  buildIrrigationStatus,
  type FarmIrrigationStatus,
  OUTLOOK_PAST_DAYS,
  sortStatusesByUrgency,
  toIndiaDate,
  type User,
} from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import { createNotFoundError } from '../../common/records';
import { loadCatalog } from '../catalog';
import { findDailyProbeMeans, findEvaluatedFarms } from './inputRepository';
import { loadConditions } from './loadConditions';
import { loadPlotScopes } from './plotScopes';

export async function getFarmIrrigationStatus(
  { database, clock }: ServerContext,
  { user, latestRevision }: { user: User; latestRevision: number },
  farmId: string,
): Promise<FarmIrrigationStatus> {
  const now = clock.now();
  const [farm] = await findEvaluatedFarms(database, [farmId], now);
  if (farm?.userId !== user.id) throw createNotFoundError('farms', farmId);

  const today = toIndiaDate(now);
  const outlookStartDate = addDays(today, -OUTLOOK_PAST_DAYS);
  const catalog = await loadCatalog(database);
  const scopes = (await loadPlotScopes(database, catalog, [farm], now)).map((scope) => ({
    ...scope,
    alertTypes: [],
    needsForecast: true,
    needsBalance: true,
    irrigationsFromDate: scope.plot.sowingDate,
  }));
  const evaluations = await loadConditions(database, scopes, now);
  const probeMeans = await findDailyProbeMeans(database, farm, outlookStartDate);
  const statuses = evaluations.map(({ conditions }) =>
    buildIrrigationStatus(conditions, probeMeans, now),
  );
  return {
    items: sortStatusesByUrgency(statuses),
    nextCursor: null,
    calculatedAt: now.toISOString(),
    syncCursor: String(latestRevision),
  };
}
