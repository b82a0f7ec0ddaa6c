import {
  advanceAlertState,
  type Alert,
  type AlertState,
  buildAlertActivity,
  GENERATED_UPDATED_AT,
  toIndiaDate,
} from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import { type Database, runUserWrite, type UserWrite } from '../../common/database';
import { assertWritableId, createNotFoundError, getIdStatus } from '../../common/records';
import { insertActivity } from '../activities';
import { evaluateFarms } from '../evaluation';
import {
  findAlerts,
  findWeatherAlertGroup,
  hasActivitySince,
  updateAlertStates,
} from './repository';

export async function getAlert(database: Database, userId: string, id: string): Promise<Alert> {
  const [alert] = await findAlerts(database, userId, [id]);
  if (!alert) throw createNotFoundError('alerts', id);
  return alert;
}

/** Advances the alert to `state`, or returns it unchanged when its state is the same or later. */
export async function changeAlertState(
  context: ServerContext,
  userId: string,
  id: string,
  state: AlertState,
): Promise<Alert> {
  const { alert, hasLoggedActivity } = await runUserWrite(
    context.database,
    userId,
    async (write) => {
      await assertWritableId(write, 'alerts', id);
      const storedAlert = await getAlert(write.transaction, userId, id);
      return {
        alert: await advanceAlertGroup(write, storedAlert, state),
        hasLoggedActivity:
          state === 'done' && (await logActivity(write, storedAlert, context.clock.now())),
      };
    },
  );
  if (hasLoggedActivity) await evaluateFarms(context, [alert.farmId]);
  return alert;
}

/** A farm's weather alerts of one day are shown as one, so they advance together. */
async function advanceAlertGroup(
  write: UserWrite,
  alert: Alert,
  state: AlertState,
): Promise<Alert> {
  const group =
    alert.type === 'weather'
      ? await findWeatherAlertGroup(write.transaction, write.userId, alert)
      : [alert];
  const advancedIds = group
    .filter((member) => advanceAlertState(member.state, state) !== member.state)
    .map(({ id }) => id);
  if (advancedIds.length > 0) await updateAlertStates(write, advancedIds, state);
  return advancedIds.includes(alert.id) ? { ...alert, state, revision: write.revision } : alert;
}

/** Logs the alert's dose unless that activity exists or was deleted. Returns whether it did. */
async function logActivity(write: UserWrite, alert: Alert, now: Date): Promise<boolean> {
  const activity = buildAlertActivity(alert, toIndiaDate(now));
  if (activity === null) return false;
  if ((await getIdStatus(write, 'activities', activity.id)) !== 'unused') return false;

  // A resolved alert and the one that replaced it ask for the same dose.
  const isResolved = alert.resolvedAt !== null;
  if (isResolved && (await hasActivitySince(write.transaction, alert, activity.type))) return false;

  // The app queues the same activity with the real date and cost, which then replaces this one.
  await insertActivity(write, {
    ...activity,
    updatedAt: GENERATED_UPDATED_AT,
    revision: write.revision,
  });
  return true;
}
