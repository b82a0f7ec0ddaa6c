import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import { ALERT_STATES, type Alert, type AlertState } from '../schemas/alert';

/** Returns the later of the two states, since a state never moves back. */
export function advanceAlertState(current: AlertState, requested: AlertState): AlertState {
  return ALERT_STATES.indexOf(requested) > ALERT_STATES.indexOf(current) ? requested : current;
}

export function isAlertAnswered({ state }: Pick<Alert, 'state'>): boolean {
  return state === 'dismissed' || state === 'done';
}

/** Returns whether the alert still asks for action. */
export function isAlertActive(alert: Pick<Alert, 'state' | 'resolvedAt'>): boolean {
  return alert.resolvedAt === null && !isAlertAnswered(alert);
}

export function isAlertUnread(alert: Pick<Alert, 'state' | 'resolvedAt'>): boolean {
  return alert.resolvedAt === null && alert.state === 'new';
}

/**
 * Returns the alerts to show, newest first. The weather alerts of one farm and day become one,
 * in the furthest state of any of them.
 */
export function groupAlerts(alerts: Alert[]): Alert[] {
  const groups = groupBy(orderBy(alerts, ['createdAt', 'id']), (alert) =>
    alert.type === 'weather' ? `${alert.farmId}:${alert.date}` : alert.id,
  );
  const shownAlerts = Object.values(groups).map((group) =>
    group.reduce((shown, alert) => ({
      ...(shown.resolvedAt === null ? shown : alert),
      state: advanceAlertState(shown.state, alert.state),
    })),
  );
  return orderBy(shownAlerts, ['createdAt', 'id'], ['desc', 'asc']);
}

export function countUnreadAlerts(alerts: Alert[]): number {
  return groupAlerts(alerts).filter(isAlertUnread).length;
}
