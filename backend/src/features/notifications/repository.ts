import type { IsoDate } from '@ritumitra/domain';
import type { NotNull } from 'kysely';
import { assignInsertedValues, type Database, type Row } from '../../common/database';
import { restoreAlertTexts } from '../alertTexts';

export type NotificationRow = Row<'notifications'>;
export type QueuedNotification = Pick<
  NotificationRow,
  'id' | 'userId' | 'targetKind' | 'targetId' | 'body' | 'deliverAt'
>;

/** Leaves a notification whose id exists as it is. */
export async function insertNotifications(
  transaction: Database,
  notifications: QueuedNotification[],
): Promise<void> {
  await transaction
    .insertInto('notifications')
    .values(notifications)
    .onDuplicateKeyUpdate(assignInsertedValues(['id']))
    .execute();
}

export async function deleteUnsentNotifications(
  transaction: Database,
  userIds: string[],
  targetIds: string[],
): Promise<void> {
  await transaction
    .deleteFrom('notifications')
    .where('userId', 'in', userIds)
    .where('sentRevision', 'is', null)
    .where('targetId', 'in', targetIds)
    .execute();
}

export async function findDueUserIds(
  database: Database,
  now: Date,
  limit: number,
): Promise<string[]> {
  const rows = await database
    .selectFrom('notifications')
    .select('userId')
    .where('sentAt', 'is', null)
    .where('deliverAt', '<=', now)
    .limit(limit)
    .execute();
  return rows.map((row) => row.userId);
}

export function findDueNotifications(transaction: Database, userIds: string[], now: Date) {
  return transaction
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .selectAll('notifications')
    .select(['users.language', 'users.alertToggles'])
    .where('userId', 'in', userIds)
    .where('sentRevision', 'is', null)
    .where('deliverAt', '<=', now)
    .execute();
}

function selectTargetAlerts(database: Database) {
  return database
    .selectFrom('alerts')
    .innerJoin('plots', 'plots.id', 'alerts.plotId')
    .innerJoin('farms', 'farms.id', 'plots.farmId')
    .select(['alerts.id', 'plotId', 'farmId', 'type', 'date', 'state', 'resolvedAt'])
    .select(['calculationInputs', 'lastNotifiedDate'])
    .select(['plots.name as plotName', 'farms.name as farmName']);
}

export async function findTargetAlerts(database: Database, alertIds: string[]) {
  if (alertIds.length === 0) return [];
  const rows = await selectTargetAlerts(database).where('alerts.id', 'in', alertIds).execute();
  return restoreAlertTexts(database, rows);
}
export type TargetAlert = Awaited<ReturnType<typeof findTargetAlerts>>[number];

export async function findUnresolvedAlerts(
  database: Database,
  farmIds: string[],
): Promise<TargetAlert[]> {
  if (farmIds.length === 0) return [];
  const rows = await selectTargetAlerts(database)
    .where('farmId', 'in', farmIds)
    .where('resolvedAt', 'is', null)
    .execute();
  return restoreAlertTexts(database, rows);
}

/** An upsert sets many rows in one statement. */
export async function markNotificationsSent(
  transaction: Database,
  rows: SentNotification[],
): Promise<void> {
  if (rows.length === 0) return;
  await transaction
    .insertInto('notifications')
    .values(rows)
    .onDuplicateKeyUpdate(assignInsertedValues(['targetId', 'sentAt', 'sentRevision']))
    .execute();
}

export async function deleteNotifications(transaction: Database, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await transaction.deleteFrom('notifications').where('id', 'in', ids).execute();
}

export async function markAlertsNotified(
  transaction: Database,
  alertIds: string[],
  date: IsoDate,
): Promise<void> {
  if (alertIds.length === 0) return;
  await transaction
    .updateTable('alerts')
    .set({ lastNotifiedDate: date })
    .where('id', 'in', alertIds)
    .execute();
}

export function findSentNotifications(
  database: Database,
  userId: string,
  after: { revision: number; id: string },
  limit: number,
) {
  return database
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', userId)
    .where('sentRevision', '>=', after.revision)
    .where((eb) => eb('sentRevision', '>', after.revision).or('id', '>', after.id))
    .orderBy('sentRevision')
    .orderBy('id')
    .limit(limit)
    .$narrowType<{ sentAt: NotNull; sentRevision: NotNull }>()
    .execute();
}
export type SentNotification = Awaited<ReturnType<typeof findSentNotifications>>[number];

export async function deleteNotificationsSentBefore(
  database: Database,
  cutoff: Date,
): Promise<void> {
  await database.deleteFrom('notifications').where('sentAt', '<', cutoff).execute();
}
