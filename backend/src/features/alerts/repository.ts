import {
  type ActivityType,
  type Alert,
  type AlertQuery,
  type AlertState,
  describeAlert,
  type Language,
  type Page,
} from '@ritumitra/domain';
import type { Database, Row, UserWrite } from '../../common/database';
import { fetchPageByTime } from '../../common/pagination';
import { restoreAlertTexts } from '../alertTexts';

type AlertRow = Row<'alerts'> & { farmId: string; language: Language };

function selectAlerts(database: Database, userId: string) {
  return database
    .selectFrom('alerts')
    .innerJoin('users', 'users.id', 'alerts.userId')
    .innerJoin('plots', 'plots.id', 'alerts.plotId')
    .selectAll('alerts')
    .select(['plots.farmId', 'users.language'])
    .where('alerts.userId', '=', userId);
}

async function toAlerts(database: Database, rows: AlertRow[]): Promise<Alert[]> {
  return (await restoreAlertTexts(database, rows)).map((row) => {
    const { userId, language, causes, fingerprint, lastNotifiedDate, ...columns } = row;
    const { reason, action } = describeAlert(row, language);
    return {
      ...columns,
      reason,
      action,
      createdAt: row.createdAt.toISOString(),
      resolvedAt: row.resolvedAt?.toISOString() ?? null,
    };
  });
}

export async function findAlerts(
  database: Database,
  userId: string,
  ids: string[],
): Promise<Alert[]> {
  const rows = await selectAlerts(database, userId).where('alerts.id', 'in', ids).execute();
  return toAlerts(database, rows);
}

/** Returns the weather alerts of all plots on the farm and day of `alert`. */
export async function findWeatherAlertGroup(
  database: Database,
  userId: string,
  alert: Alert,
): Promise<Alert[]> {
  const rows = await selectAlerts(database, userId)
    .where('plots.farmId', '=', alert.farmId)
    .where('type', '=', 'weather')
    .where('date', '=', alert.date)
    .execute();
  return toAlerts(database, rows);
}

/** Lists the newest first. */
export async function listAlerts(
  database: Database,
  userId: string,
  { plotId, type, ...page }: AlertQuery,
): Promise<Page<Alert>> {
  let query = selectAlerts(database, userId);
  if (plotId) query = query.where('plotId', '=', plotId);
  if (type) query = query.where('type', '=', type);
  const { items: rows, nextCursor } = await fetchPageByTime(
    query,
    { tableName: 'alerts', timeColumn: 'createdAt', direction: 'desc' },
    page,
    (row) => row,
  );
  return { items: await toAlerts(database, rows), nextCursor };
}

/** Returns whether the plot has an activity of `type` dated `date` or later. */
export async function hasActivitySince(
  database: Database,
  { plotId, date }: Pick<Alert, 'plotId' | 'date'>,
  type: ActivityType,
): Promise<boolean> {
  const row = await database
    .selectFrom('activities')
    .select('id')
    .where('plotId', '=', plotId)
    .where('type', '=', type)
    .where('date', '>=', date)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

export async function updateAlertStates(
  { transaction, revision }: UserWrite,
  ids: string[],
  state: AlertState,
): Promise<void> {
  await transaction.updateTable('alerts').set({ state, revision }).where('id', 'in', ids).execute();
}
