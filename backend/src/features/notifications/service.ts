import {
  DAY_MS,
  type NotificationPage,
  type PageQuery,
  type PushPayload,
  type User,
} from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import type { Database } from '../../common/database';
import { formatKeysetCursor, parseKeysetCursor } from '../../common/keysetCursor';
import { type Composed, composeNotifications } from './composeNotifications';
import {
  deleteNotificationsSentBefore,
  deleteUnsentNotifications,
  findSentNotifications,
  insertNotifications,
  type SentNotification,
} from './repository';

const RETENTION_MS = 7 * DAY_MS;

export interface AlertNotification {
  id: string;
  userId: string;
  alertId: string;
  deliverAt: Date;
}

interface ExpertReply {
  /** The farmer who asked. */
  userId: string;
  questionId: string;
  messageId: string;
  text: string;
}

/** Queues each notification in place of any that its alert still has waiting. */
export async function queueAlertNotifications(
  transaction: Database,
  notifications: AlertNotification[],
): Promise<void> {
  if (notifications.length === 0) return;
  await deleteUnsentNotifications(
    transaction,
    notifications.map(({ userId }) => userId),
    notifications.map(({ alertId }) => alertId),
  );
  await insertNotifications(
    transaction,
    notifications.map(({ alertId, ...columns }) => ({
      ...columns,
      targetKind: 'alert',
      targetId: alertId,
      body: '',
    })),
  );
}

/** Queues one notification per `messageId`. Call `deliverNotifications` after the commit. */
export function queueExpertReplyNotification(
  transaction: Database,
  { userId, questionId, messageId, text }: ExpertReply,
  now: Date,
): Promise<void> {
  return insertNotifications(transaction, [
    {
      id: messageId,
      userId,
      targetKind: 'question',
      targetId: questionId,
      body: text,
      deliverAt: now,
    },
  ]);
}

export async function listNotifications(
  { database }: ServerContext,
  { id: userId, language, alertToggles }: User,
  { cursor = '', limit }: PageQuery,
): Promise<NotificationPage> {
  const { position, id } = parseKeysetCursor(cursor) ?? { position: 0, id: '' };
  const rows = await findSentNotifications(database, userId, { revision: position, id }, limit + 1);
  const pageRows = rows.slice(0, limit);
  const lastRow = pageRows.at(-1);
  const pollCursor = formatKeysetCursor(lastRow?.sentRevision ?? position, lastRow?.id ?? id);
  const currentRows = await composeNotifications(
    database,
    pageRows.map((row) => ({ ...row, language, alertToggles })),
  );
  return {
    items: currentRows.map(toPushPayload),
    nextCursor: rows.length > limit ? pollCursor : null,
    cursor: pollCursor,
  };
}

export function pruneNotifications({ database, clock }: ServerContext): Promise<void> {
  return deleteNotificationsSentBefore(database, new Date(clock.now().getTime() - RETENTION_MS));
}

export function toPushPayload({
  id,
  text,
  targetKind,
  targetId,
  sentAt,
}: Composed<SentNotification>): PushPayload {
  return {
    id,
    ...text,
    target: { kind: targetKind, id: targetId },
    sentAt: sentAt.toISOString(),
  };
}
