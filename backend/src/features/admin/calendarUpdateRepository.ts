import type { Database } from '../../common/database';

/** Records that the crop's plots after `afterPlotId` still need its edited calendar. */
export async function saveCalendarUpdate(
  transaction: Database,
  cropId: string,
  afterPlotId = '',
): Promise<void> {
  await transaction
    .insertInto('calendarUpdates')
    .values({ cropId, afterPlotId })
    .onDuplicateKeyUpdate({ afterPlotId })
    .execute();
}

export async function findPendingCropIds(database: Database): Promise<string[]> {
  const rows = await database.selectFrom('calendarUpdates').select('cropId').execute();
  return rows.map((row) => row.cropId);
}

export function lockCalendarUpdate(transaction: Database, cropId: string) {
  return transaction
    .selectFrom('calendarUpdates')
    .selectAll()
    .where('cropId', '=', cropId)
    .forUpdate()
    .executeTakeFirst();
}

export async function deleteCalendarUpdate(transaction: Database, cropId: string): Promise<void> {
  await transaction.deleteFrom('calendarUpdates').where('cropId', '=', cropId).execute();
}

function selectActivePlots(database: Database, cropId: string) {
  return database.selectFrom('plots').where('cropId', '=', cropId).where('status', '=', 'active');
}

export function findActivePlotKeys(
  database: Database,
  { cropId, afterPlotId }: { cropId: string; afterPlotId: string },
  limit: number,
) {
  return selectActivePlots(database, cropId)
    .select(['id', 'userId'])
    .where('id', '>', afterPlotId)
    .orderBy('id')
    .limit(limit)
    .execute();
}

/** `language` is that of the plot's owner. */
export function findActivePlots(database: Database, cropId: string, plotIds: string[]) {
  return selectActivePlots(database, cropId)
    .innerJoin('users', 'users.id', 'plots.userId')
    .select(['plots.id', 'userId', 'sowingDate', 'language'])
    .where('plots.id', 'in', plotIds)
    .execute();
}
