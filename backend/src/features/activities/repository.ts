import { type Activity, type Page, type PageQuery, toPaise, toRupees } from '@ritumitra/domain';
import type { Database, Row, UserWrite } from '../../common/database';
import { fetchPageById } from '../../common/pagination';

function selectActivities(database: Database, userId: string) {
  return database.selectFrom('activities').selectAll().where('userId', '=', userId);
}

function toActivity({ userId, costPaise, updatedAt, ...columns }: Row<'activities'>): Activity {
  return { ...columns, cost: toRupees(costPaise), updatedAt: updatedAt.toISOString() };
}

function toActivityRow(
  { cost, updatedAt, ...columns }: Activity,
  userId: string,
): Row<'activities'> {
  return { ...columns, userId, costPaise: toPaise(cost), updatedAt: new Date(updatedAt) };
}

export async function findActivities(
  database: Database,
  userId: string,
  ids: string[],
): Promise<Activity[]> {
  const rows = await selectActivities(database, userId).where('id', 'in', ids).execute();
  return rows.map(toActivity);
}

export function listActivities(
  database: Database,
  userId: string,
  { plotId, ...page }: PageQuery & { plotId?: string },
): Promise<Page<Activity>> {
  let query = selectActivities(database, userId);
  if (plotId) query = query.where('plotId', '=', plotId);
  return fetchPageById(query, 'activities.id', page, toActivity);
}

export async function insertActivity(
  { transaction, userId }: UserWrite,
  activity: Activity,
): Promise<void> {
  await transaction.insertInto('activities').values(toActivityRow(activity, userId)).execute();
}

export async function updateActivity(
  { transaction, userId }: UserWrite,
  activity: Activity,
): Promise<void> {
  await transaction
    .updateTable('activities')
    .set(toActivityRow(activity, userId))
    .where('id', '=', activity.id)
    .execute();
}

/** Leaves `updatedAt` unchanged, as every change that the server derives does. */
export async function markPlotHarvested(
  { transaction, revision }: UserWrite,
  plotId: string,
): Promise<void> {
  await transaction
    .updateTable('plots')
    .set({ status: 'harvested', revision })
    .where('id', '=', plotId)
    .execute();
}

export async function findFarmIds(database: Database, plotIds: string[]): Promise<string[]> {
  const rows = await database
    .selectFrom('plots')
    .select('farmId')
    .distinct()
    .where('id', 'in', plotIds)
    .execute();
  return rows.map((row) => row.farmId);
}
