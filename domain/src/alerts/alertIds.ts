import { v5 as uuidV5 } from 'uuid';
import type { AlertType } from '../schemas/alert';
import type { IsoDate } from '../schemas/common';

// Stored ids derive from these namespaces, so they must never change.
const ALERT_NAMESPACE = '0d1b6f0e-5c3a-4c8e-9a57-3f1e7b2d9c41';
const ALERT_ACTIVITY_NAMESPACE = '7be2a4d3-91f6-4b0a-8d2c-64c5e8a1f307';

export function getAlertId(plotId: string, type: AlertType, date: IsoDate): string {
  return uuidV5(`${plotId}:${type}:${date}`, ALERT_NAMESPACE);
}

/** Returns the id of the activity that Done logs. The app and the server derive the same one. */
export function getAlertActivityId(alertId: string): string {
  return uuidV5(alertId, ALERT_ACTIVITY_NAMESPACE);
}
