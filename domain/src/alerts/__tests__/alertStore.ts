import { DAY_MS, applyRules, planNotification, reconcileAlerts, toIndiaDate } from '../..';
import { NOW, buildConditions } from '../../irrigation/__tests__/fixtures';

export const addDaysToNow = (dayCount) => new Date(NOW.getTime() + dayCount * DAY_MS);

/** Keeps one plot's alerts of one type across evaluations, delivering each notification at once. */
export function createAlertStore(type, defaultOptions = {}) {
  const alerts = [];
  const deliveryTimes = [];

  function runRules({ now = NOW, ...options } = {}) {
    const today = toIndiaDate(now);
    const conditions = buildConditions({ ...defaultOptions, now, ...options });
    const result = applyRules({ type, conditions, history: alerts, today, now });
    const { alertToSave, resolvedAlertIds } = reconcileAlerts(result, alerts);
    if (alertToSave) saveAlert(alertToSave, now);
    for (const alert of alerts) alert.isResolved ||= resolvedAlertIds.includes(alert.id);
    return alerts.at(-1);
  }

  function saveAlert(candidate, now) {
    const { deliverAt, lastNotifiedDate } = planNotification(candidate, alerts, now);
    if (deliverAt) deliveryTimes.push(deliverAt);
    if (!alerts.some(({ id }) => id === candidate.date)) {
      alerts.push({ id: candidate.date, state: 'new' });
    }
    Object.assign(
      alerts.find(({ id }) => id === candidate.date),
      candidate,
      {
        isResolved: false,
        lastNotifiedDate: deliverAt ? toIndiaDate(deliverAt) : lastNotifiedDate,
      },
    );
  }

  return { alerts, deliveryTimes, runRules };
}
