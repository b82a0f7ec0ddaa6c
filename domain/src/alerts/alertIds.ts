import { v5 as uuidv5 } from 'uuid';
import type { Alert, AlertType } from '../schemas/alert';
import type { IsoDate } from '../schemas/common';
import type { AlertCandidate } from './types';

// Stored ids derive from these namespaces, so they must never change.
const ALERT_NAMESPACE = '0d1b6f0e-5c3a-4c8e-9a57-3f1e7b2d9c41';
const ALERT_ACTIVITY_NAMESPACE = '7be2a4d3-91f6-4b0a-8d2c-64c5e8a1f307';

export function getAlertId(plotId: string, type: AlertType, date: IsoDate): string {
  return uuidv5(`${plotId}:${type}:${date}`, ALERT_NAMESPACE);
}

/** Returns the id of the activity that Done logs. The app and the server derive the same one. */
export function getAlertActivityId(alertId: string): string {
  return uuidv5(alertId, ALERT_ACTIVITY_NAMESPACE);
}

/**
 * Returns the id under which an alert notifies `today`. It changes only with the severity or the
 * causes, and the weather alerts of one farm share it, so nothing is announced twice.
 */
export function getAlertNotificationId(
  { farmId, plotId, type }: Pick<Alert, 'farmId' | 'plotId' | 'type'>,
  { severity, causes }: AlertCandidate,
  today: IsoDate,
): string {
  const causeKeys = causes.map(({ key }) => key).sort();
  const parts = [type === 'weather' ? farmId : plotId, type, today, severity, ...causeKeys];
  return uuidv5(parts.join(':'), ALERT_NAMESPACE);
}
