import { isAlertAnswered } from './alertState';
import type { AlertCandidate, RuleResult, TrackedAlert } from './types';

/** The share by which a reading must move a sensor alert's quantity to rewrite it. */
const SENSOR_QUANTITY_TOLERANCE = 0.05;

export interface AlertReconciliation {
  /** The alert to create, or to write over the unanswered one of its date and make active. */
  alertToSave: AlertCandidate | null;
  resolvedAlertIds: string[];
}

/** Returns the writes that bring one plot's alerts of one type in line with its rules' result. */
export function reconcileAlerts(
  { candidate, ongoingCauseKeys }: RuleResult,
  history: TrackedAlert[],
): AlertReconciliation {
  const storedAlert = history.find(({ date }) => date === candidate?.date);
  const keptCauseKeys = ongoingCauseKeys.filter(
    (key) => !candidate?.causes.some((cause) => cause.key === key),
  );
  const endedAlerts = history.filter(
    (alert) =>
      alert !== storedAlert &&
      !alert.isResolved &&
      !alert.causes.some(({ key }) => keptCauseKeys.includes(key)),
  );
  const shouldSave =
    candidate !== null && (storedAlert === undefined || shouldRewrite(storedAlert, candidate));
  return {
    alertToSave: shouldSave ? candidate : null,
    resolvedAlertIds: endedAlerts.map(({ id }) => id),
  };
}

function shouldRewrite(alert: TrackedAlert, candidate: AlertCandidate): boolean {
  if (isAlertAnswered(alert)) return false;
  const storedQuantity = alert.quantity ?? 0;
  const tolerance =
    candidate.dataSource === 'sensor' ? storedQuantity * SENSOR_QUANTITY_TOLERANCE : 0;
  return (
    alert.isResolved ||
    alert.severity !== candidate.severity ||
    alert.dataSource !== candidate.dataSource ||
    alert.fingerprint !== candidate.fingerprint ||
    Math.abs((candidate.quantity ?? 0) - storedQuantity) > tolerance
  );
}
