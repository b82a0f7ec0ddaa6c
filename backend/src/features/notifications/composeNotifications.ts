import {
  formatAlertNotification,
  formatExpertReplyNotification,
  isAlertAnswered,
  type PushPayload,
  shouldDeliverAlert,
  type User,
} from '@ritumitra/domain';
import uniqBy from 'lodash/uniqBy.js';
import type { Database } from '../../common/database';
import {
  findTargetAlerts,
  findUnresolvedAlerts,
  type NotificationRow,
  type TargetAlert,
} from './repository';

type Recipient = Pick<User, 'language' | 'alertToggles'>;

export type Composed<Row> = Row & { text: Pick<PushPayload, 'title' | 'body'> };

/**
 * Formats each row's text from the current state of its target. Omits a row whose alert is inactive
 * or muted, and all but the last of the rows with the same alert.
 */
export async function composeNotifications<Row extends NotificationRow & Recipient>(
  database: Database,
  rows: Row[],
): Promise<Composed<Row>[]> {
  const alertIds = rows.filter((row) => row.targetKind === 'alert').map((row) => row.targetId);
  const alertsByTargetId = await findCurrentAlerts(database, alertIds);

  const entries = rows.flatMap((row) => {
    if (row.targetKind === 'question') {
      return {
        key: row.id,
        row: { ...row, text: formatExpertReplyNotification(row.body, row.language) },
      };
    }
    const alert = alertsByTargetId.get(row.targetId);
    if (alert === undefined || !isDeliverable(alert, row)) return [];
    const text = formatAlertNotification(alert, alert, row.language);
    return {
      key: `${getSubject(alert)}:${alert.date}`,
      row: { ...row, text, targetId: alert.id },
    };
  });
  return uniqBy(entries.reverse(), 'key')
    .reverse()
    .map(({ row }) => row);
}

/** Returns, by id, each alert or the one that replaced it before the user answered. */
async function findCurrentAlerts(
  database: Database,
  alertIds: string[],
): Promise<Map<string, TargetAlert>> {
  const alerts = await findTargetAlerts(database, alertIds);
  const alertsById = new Map(alerts.map((alert) => [alert.id, alert]));

  const endedAlerts = alerts.filter(
    (alert) => alert.resolvedAt !== null && !isAlertAnswered(alert),
  );
  const candidates = await findUnresolvedAlerts(
    database,
    endedAlerts.map(({ farmId }) => farmId),
  );
  for (const alert of endedAlerts) {
    const replacement = candidates.find((candidate) => isReplacement(candidate, alert));
    if (replacement) alertsById.set(alert.id, replacement);
  }
  return alertsById;
}

/** An alert that was notified since then needs no second notification. */
function isReplacement(candidate: TargetAlert, alert: TargetAlert): boolean {
  return (
    getSubject(candidate) === getSubject(alert) &&
    candidate.date >= alert.date &&
    (candidate.lastNotifiedDate ?? '') <= (alert.lastNotifiedDate ?? '')
  );
}

/** Weather is notified per farm, and every other type per plot. */
function getSubject({ type, farmId, plotId }: TargetAlert): string {
  return `${type}:${type === 'weather' ? farmId : plotId}`;
}

function isDeliverable(alert: TargetAlert, { alertToggles }: Recipient): boolean {
  const resolvedAt = alert.resolvedAt?.toISOString() ?? null;
  return shouldDeliverAlert({ ...alert, resolvedAt }, alertToggles);
}
