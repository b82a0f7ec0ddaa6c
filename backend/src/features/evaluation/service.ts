import { toIndiaDate } from '@ritumitra/domain';
import chunk from 'lodash/chunk.js';
import sortBy from 'lodash/sortBy.js';
import pMap from 'p-map';
import type { ServerContext } from '../../common/context';
import {
  type Database,
  incrementRevisions,
  isConnectionError,
  lockUsers,
  runTransaction,
} from '../../common/database';
import { type Catalog, loadCatalog } from '../catalog';
import { findFarmCellIds, findFarmIdsInCells } from '../forecasts';
import { deliverNotifications, queueAlertNotifications } from '../notifications';
import {
  findActiveAlertsOfHarvestedPlots,
  resolveAlerts,
  setLastFieldCapacityDate,
  upsertAlerts,
} from './alertRepository';
import { type EvaluatedFarm, findEvaluatedFarms, findOwnerIds } from './inputRepository';
import { loadConditions } from './loadConditions';
import { loadStoredAlerts } from './loadStoredAlerts';
import { type EvaluationChanges, planChanges } from './planChanges';
import { loadPlotScopes, omitCoveredPestRules } from './plotScopes';

/** Bounds the memory of a run, and the time for which its users' own writes wait. */
const FARMS_PER_TRANSACTION = 50;

/** The rules of one transaction run while the others wait for MySQL and its disk. */
const CONCURRENT_TRANSACTIONS = 6;

/** Fewer than the forecast store caches, so a run reads and decodes each cell once. */
const CELLS_PER_QUERY = 100;

/** A transaction that holds the row locks of the farms' owners, with each one's next revision. */
export interface BatchWrite {
  transaction: Database;
  revisions: Map<string, number>;
}

/** What `publishEvaluation` announces once the transaction has committed. */
export interface EvaluationOutcome {
  changedRevisions: Map<string, number>;
  /** Users with a notification that is due at once. */
  notifiedUserIds: string[];
}

/** Runs the rules of `farms` and saves their alerts and notifications. Every trigger ends here. */
export async function evaluateBatch(
  { clock, logger }: ServerContext,
  write: BatchWrite,
  catalog: Catalog,
  farms: EvaluatedFarm[],
): Promise<EvaluationOutcome> {
  if (farms.length === 0) return { changedRevisions: new Map(), notifiedUserIds: [] };
  const { transaction } = write;
  const now = clock.now();
  const scopes = await loadPlotScopes(transaction, catalog, farms, now);
  const storedAlerts = await loadStoredAlerts(transaction, scopes, now);
  const neededScopes = omitCoveredPestRules(scopes, storedAlerts, toIndiaDate(now));
  const evaluations = await loadConditions(transaction, neededScopes, now);
  const changes = await planChanges(evaluations, storedAlerts, now, logger);

  const fullRunFarmIds = farms.filter(({ newReadings }) => !newReadings).map(({ id }) => id);
  changes.resolvedAlerts.push(
    ...(await findActiveAlertsOfHarvestedPlots(transaction, fullRunFarmIds)),
  );
  return saveChanges(write, changes, now);
}

export async function publishEvaluation(
  context: ServerContext,
  { changedRevisions, notifiedUserIds }: EvaluationOutcome,
): Promise<void> {
  for (const [userId, revision] of changedRevisions) {
    context.sockets.emitToUser(userId, 'sync:available', { revision });
  }
  await deliverNotifications(context, notifiedUserIds);
}

/** Evaluates the rules of each farm and saves the alerts. Logs failures and never rejects. */
export async function evaluateFarms(context: ServerContext, farmIds: string[]): Promise<void> {
  for (const batchIds of chunk(farmIds, FARMS_PER_TRANSACTION)) {
    try {
      await commitEvaluation(context, batchIds);
    } catch (error) {
      context.logger.error({ err: error, farmIds: batchIds }, 'farm evaluation failed');
      if (batchIds.length === 1 || isConnectionError(error)) continue;
      for (const farmId of batchIds) await evaluateFarms(context, [farmId]);
    }
  }
}

/** Evaluates every farm in `cellIds` until `signal` aborts, and returns the number of farms. */
export async function evaluateCells(
  context: ServerContext,
  cellIds: number[],
  signal?: AbortSignal,
): Promise<number> {
  let farmCount = 0;
  async function evaluateUnlessAborted(farmIds: string[]): Promise<void> {
    if (signal?.aborted) return;
    await evaluateFarms(context, farmIds);
    farmCount += farmIds.length;
  }

  for (const batchCellIds of chunk(sortBy(cellIds), CELLS_PER_QUERY)) {
    if (signal?.aborted) break;
    const farmIds = await findFarmIdsInCells(context.database, batchCellIds);
    await pMap(chunk(farmIds, FARMS_PER_TRANSACTION), evaluateUnlessAborted, {
      concurrency: CONCURRENT_TRANSACTIONS,
    });
  }
  return farmCount;
}

export async function evaluateAllFarms(context: ServerContext, signal: AbortSignal): Promise<void> {
  await evaluateCells(context, await findFarmCellIds(context.database), signal);
}

async function commitEvaluation(context: ServerContext, farmIds: string[]): Promise<void> {
  const userIds = await findOwnerIds(context.database, farmIds);
  if (userIds.length === 0) return;
  const outcome = await runTransaction(context.database, async (transaction) => {
    const revisions = await lockUsers(transaction, userIds);
    return evaluateBatch(
      context,
      { transaction, revisions },
      await loadCatalog(transaction),
      await findEvaluatedFarms(transaction, farmIds, context.clock.now()),
    );
  });
  await publishEvaluation(context, outcome);
}

async function saveChanges(
  { transaction, revisions }: BatchWrite,
  { alerts, resolvedAlerts, notifications, plotsAtFieldCapacity }: EvaluationChanges,
  now: Date,
): Promise<EvaluationOutcome> {
  function getRevision(userId: string): number {
    const revision = revisions.get(userId);
    if (revision === undefined) throw new Error(`the row of user ${userId} is not locked`);
    return revision;
  }

  const changedRecords = [...alerts, ...resolvedAlerts, ...plotsAtFieldCapacity];
  const changedRevisions = new Map(
    changedRecords.map(({ userId }) => [userId, getRevision(userId)]),
  );
  if (changedRevisions.size > 0) {
    await incrementRevisions(transaction, [...changedRevisions.keys()]);
  }

  await upsertAlerts(
    transaction,
    alerts.map((alert) => ({ ...alert, revision: getRevision(alert.userId) })),
    now,
  );
  await resolveAlerts(transaction, resolvedAlerts, now);
  await setLastFieldCapacityDate(transaction, plotsAtFieldCapacity, toIndiaDate(now));
  await queueAlertNotifications(transaction, notifications);

  const dueNotifications = notifications.filter(({ deliverAt }) => deliverAt <= now);
  return { changedRevisions, notifiedUserIds: dueNotifications.map(({ userId }) => userId) };
}
