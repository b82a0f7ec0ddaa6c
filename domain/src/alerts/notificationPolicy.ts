import maxBy from 'lodash/maxBy.js';
import {
  HOUR_MS,
  addDays,
  countDaysBetween,
  getIndiaDayStart,
  toIndiaDate,
  toIndiaHour,
} from '../dates';
import type { Alert } from '../schemas/alert';
import type { IsoDate } from '../schemas/common';
import type { AlertToggles } from '../schemas/user';
import { isAlertActive } from './alertState';
import {
  PROBE_CHECK_CAUSE,
  RAIN_DELAY_CAUSE,
  hasCause,
  type AlertCandidate,
  type TrackedAlert,
} from './types';

const QUIET_START_HOUR = 21;
const QUIET_END_HOUR = 6;
const REPEAT_DAYS = 3;

export interface NotificationPlan {
  /** Null when the alert sends no notification. */
  deliverAt: Date | null;
  /** Carried over from the alert that this one continues. */
  lastNotifiedDate: IsoDate | null;
}

export function isQuietHour(now: Date): boolean {
  const hour = toIndiaHour(now);
  return hour < QUIET_END_HOUR || hour >= QUIET_START_HOUR;
}

/** Returns `now`, or the next 06:00 when `now` is within quiet hours. */
export function deferPastQuietHours(now: Date): Date {
  if (!isQuietHour(now)) return now;
  const morningDate = addDays(toIndiaDate(now), toIndiaHour(now) < QUIET_END_HOUR ? 0 : 1);
  return new Date(getIndiaDayStart(morningDate).getTime() + QUIET_END_HOUR * HOUR_MS);
}

/** Decides whether and when saving `candidate` notifies, given the alerts that came before it. */
export function planNotification(
  candidate: AlertCandidate,
  history: TrackedAlert[],
  now: Date,
): NotificationPlan {
  const today = toIndiaDate(now);
  const continuedAlerts = history.filter((alert) => isContinuedBy(alert, candidate, today));
  const lastNotifiedDate = maxBy(continuedAlerts, 'lastNotifiedDate')?.lastNotifiedDate ?? null;
  const isRiseToCritical =
    candidate.severity === 'critical' && maxBy(continuedAlerts, 'date')?.severity !== 'critical';
  if (isRiseToCritical && isMeasuredChange(candidate, history)) {
    return { deliverAt: now, lastNotifiedDate };
  }
  if (isRiseToCritical || hasRainDelayEnded(candidate, history)) {
    return { deliverAt: deferPastQuietHours(now), lastNotifiedDate };
  }

  const isDue =
    candidate.calculationInputs.kind !== 'probe_check' &&
    candidate.date === today &&
    (lastNotifiedDate === null || countDaysBetween(lastNotifiedDate, today) >= REPEAT_DAYS);
  return { deliverAt: isDue ? deferPastQuietHours(now) : null, lastNotifiedDate };
}

/** Returns whether a notification that has come due is still sent. */
export function shouldDeliverAlert(
  alert: Pick<Alert, 'type' | 'state' | 'resolvedAt' | 'calculationInputs'>,
  toggles: AlertToggles,
): boolean {
  return (
    toggles[alert.type] && isAlertActive(alert) && alert.calculationInputs.kind !== 'probe_check'
  );
}

/** False for a change that only the date causes: a water balance step or an expired probe check. */
function isMeasuredChange({ dataSource }: AlertCandidate, history: TrackedAlert[]): boolean {
  return (
    dataSource === 'sensor' &&
    !history.some((alert) => !alert.isResolved && hasCause(alert, PROBE_CHECK_CAUSE))
  );
}

function hasRainDelayEnded(candidate: AlertCandidate, history: TrackedAlert[]): boolean {
  return (
    !hasCause(candidate, RAIN_DELAY_CAUSE) &&
    history.some((alert) => alert.date === candidate.date && hasCause(alert, RAIN_DELAY_CAUSE))
  );
}

/** `candidate` continues an unresolved `alert`, or one of the last day that Done did not end. */
function isContinuedBy(alert: TrackedAlert, candidate: AlertCandidate, today: IsoDate): boolean {
  const ageDays = countDaysBetween(alert.date, today);
  // Done on a pest alert is an inspection, which does not end its cause.
  const wasEnded = alert.state === 'done' && candidate.calculationInputs.kind !== 'pest';
  const isRecent = !alert.isResolved || (ageDays <= 1 && !wasEnded);
  return isRecent && candidate.causes.every(({ key }) => hasCause(alert, key));
}
