import { type IsoDate, toIndiaDate } from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import {
  type Database,
  incrementRevisions,
  lockUsers,
  runTransaction,
} from '../../common/database';
import { requireCrop } from '../catalog';
import { updateUpcomingTasks } from '../tasks';
import {
  deleteCalendarUpdate,
  findActivePlotKeys,
  findActivePlots,
  findPendingCropIds,
  lockCalendarUpdate,
  saveCalendarUpdate,
} from './calendarUpdateRepository';

/** Bounds the time for which the owners' own writes wait. */
export const PLOTS_PER_BATCH = 50;

/** Applies every edited calendar to its remaining plots. */
export async function applyCalendarUpdates(
  context: ServerContext,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const cropIds = await findPendingCropIds(context.database);
    if (cropIds.length === 0) return;
    for (const cropId of cropIds) await applyNextBatch(context, cropId);
  }
}

/** Updates one batch of plots. The cursor commits with their tasks, so a crash loses no progress. */
export async function applyNextBatch(
  { database, clock, sockets }: ServerContext,
  cropId: string,
): Promise<void> {
  const changedRevisions = await runTransaction(database, async (transaction) => {
    const update = await lockCalendarUpdate(transaction, cropId);
    if (!update) return [];
    const plotKeys = await findActivePlotKeys(transaction, update, PLOTS_PER_BATCH);

    const nextCursor = plotKeys[PLOTS_PER_BATCH - 1]?.id;
    if (nextCursor) await saveCalendarUpdate(transaction, cropId, nextCursor);
    else await deleteCalendarUpdate(transaction, cropId);

    if (plotKeys.length === 0) return [];
    return updatePlots(transaction, cropId, plotKeys, toIndiaDate(clock.now()));
  });
  for (const [userId, revision] of changedRevisions) {
    sockets.emitToUser(userId, 'sync:available', { revision });
  }
}

/** Returns the new revision of each user whose tasks changed. */
async function updatePlots(
  transaction: Database,
  cropId: string,
  plotKeys: { id: string; userId: string }[],
  today: IsoDate,
): Promise<Map<string, number>> {
  const revisions = await lockUsers(
    transaction,
    plotKeys.map(({ userId }) => userId),
  );
  const plots = await findActivePlots(
    transaction,
    cropId,
    plotKeys.map(({ id }) => id),
  );
  const crop = await requireCrop(transaction, cropId);

  const changedRevisions = new Map<string, number>();
  for (const [userId, revision] of revisions) {
    for (const plot of plots.filter((plot) => plot.userId === userId)) {
      const hasChanged = await updateUpcomingTasks(
        { transaction, userId, revision },
        plot,
        crop,
        today,
      );
      if (hasChanged) changedRevisions.set(userId, revision);
    }
  }
  if (changedRevisions.size > 0) {
    await incrementRevisions(transaction, [...changedRevisions.keys()]);
  }
  return changedRevisions;
}
