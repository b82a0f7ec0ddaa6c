import { toIndiaDate } from '@ritumitra/domain';
import differenceBy from 'lodash/differenceBy.js';
import type { ServerContext } from '../../common/context';
import {
  type Database,
  incrementRevisions,
  lockUsers,
  runTransaction,
} from '../../common/database';
import { type Composed, composeNotifications } from './composeNotifications';
import {
  deleteNotifications,
  findDueNotifications,
  findDueUserIds,
  markAlertsNotified,
  markNotificationsSent,
  type SentNotification,
} from './repository';
import { toPushPayload } from './service';

const DELIVERY_BATCH_SIZE = 100;

/** Sends the users' due notifications. Never rejects: the delivery job retries a failure. */
export async function deliverNotifications(
  context: ServerContext,
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) return;
  try {
    await deliverBatch(context, userIds);
  } catch (error) {
    context.logger.error({ err: error }, 'notification delivery failed');
  }
}

export async function deliverDueNotifications(
  context: ServerContext,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const userIds = await findDueUserIds(
      context.database,
      context.clock.now(),
      DELIVERY_BATCH_SIZE,
    );
    if (userIds.length === 0) return;
    await deliverBatch(context, userIds);
  }
}

/** A notification is stored as sent first, so one whose push fails still reaches the app's poll. */
async function deliverBatch(
  { database, clock, logger, pushSender }: ServerContext,
  userIds: string[],
): Promise<void> {
  const sentRows = await runTransaction(database, (transaction) =>
    markDueNotificationsSent(transaction, userIds, clock.now()),
  );
  for (const row of sentRows) {
    await pushSender.send(row.userId, toPushPayload(row)).catch((error: unknown) => {
      logger.error({ err: error, notificationId: row.id }, 'push failed');
    });
  }
}

async function markDueNotificationsSent(
  transaction: Database,
  userIds: string[],
  now: Date,
): Promise<Composed<SentNotification>[]> {
  const revisions = await lockUsers(transaction, userIds);
  const dueRows = await findDueNotifications(transaction, userIds, now);
  if (dueRows.length === 0) return [];

  const composedRows = await composeNotifications(transaction, dueRows);
  const sentRows = composedRows.flatMap(({ language, alertToggles, ...row }) => {
    const sentRevision = revisions.get(row.userId);
    return sentRevision ? [{ ...row, sentAt: now, sentRevision }] : [];
  });

  await markNotificationsSent(
    transaction,
    sentRows.map(({ text, ...row }) => row),
  );
  // A dropped notification is deleted, so that it can be queued again.
  await deleteNotifications(
    transaction,
    differenceBy(dueRows, sentRows, 'id').map(({ id }) => id),
  );
  await markAlertsNotified(
    transaction,
    sentRows.map(({ targetId }) => targetId),
    toIndiaDate(now),
  );
  await incrementRevisions(
    transaction,
    dueRows.map(({ userId }) => userId),
  );
  return sentRows;
}
