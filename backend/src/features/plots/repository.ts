import type { Page, PageQuery, Plot } from '@ritumitra/domain';
import type { Database, Row, UserWrite } from '../../common/database';
import { fetchPageById } from '../../common/pagination';
import { deleteWithTombstones } from '../../common/records';

function selectPlots(database: Database, userId: string) {
  return database.selectFrom('plots').selectAll().where('userId', '=', userId);
}

function toPlot({ userId, createdAt, updatedAt, ...columns }: Row<'plots'>): Plot {
  return { ...columns, createdAt: createdAt.toISOString(), updatedAt: updatedAt.toISOString() };
}

function toPlotRow({ soilRatings, createdAt, updatedAt, ...columns }: Plot, userId: string) {
  return {
    ...columns,
    userId,
    soilRatings: soilRatings && JSON.stringify(soilRatings),
    createdAt: new Date(createdAt),
    updatedAt: new Date(updatedAt),
  };
}

export async function findPlots(
  database: Database,
  userId: string,
  ids: string[],
): Promise<Plot[]> {
  const rows = await selectPlots(database, userId).where('id', 'in', ids).execute();
  return rows.map(toPlot);
}

export function listPlots(
  database: Database,
  userId: string,
  { farmId, ...page }: PageQuery & { farmId?: string },
): Promise<Page<Plot>> {
  let query = selectPlots(database, userId);
  if (farmId) query = query.where('farmId', '=', farmId);
  return fetchPageById(query, 'plots.id', page, toPlot);
}

export async function findPlotIds(database: Database, farmId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('plots')
    .select('id')
    .where('farmId', '=', farmId)
    .execute();
  return rows.map((row) => row.id);
}

export async function insertPlot({ transaction, userId }: UserWrite, plot: Plot): Promise<void> {
  await transaction.insertInto('plots').values(toPlotRow(plot, userId)).execute();
}

export async function updatePlot({ transaction, userId }: UserWrite, plot: Plot): Promise<void> {
  await transaction
    .updateTable('plots')
    .set(toPlotRow(plot, userId))
    .where('id', '=', plot.id)
    .execute();
}

/** An alert takes its `farmId` from its plot, so it must sync again when the plot moves. */
export async function raiseAlertRevisions(
  { transaction, revision }: UserWrite,
  plotId: string,
): Promise<void> {
  await transaction.updateTable('alerts').set({ revision }).where('plotId', '=', plotId).execute();
}

/** Deletes plots with their tasks, activities and alerts. Their questions remain, without a plot. */
export async function deletePlots(write: UserWrite, plotIds: string[]): Promise<void> {
  await write.transaction
    .updateTable('questions')
    .set({ plotId: null, revision: write.revision })
    .where('plotId', 'in', plotIds)
    .execute();
  await deleteWithTombstones(write, 'tasks', 'plotId', plotIds);
  await deleteWithTombstones(write, 'activities', 'plotId', plotIds);
  await deleteWithTombstones(write, 'alerts', 'plotId', plotIds);
  await deleteWithTombstones(write, 'plots', 'id', plotIds);
}
