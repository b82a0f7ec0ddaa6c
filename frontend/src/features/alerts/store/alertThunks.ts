import {
  type Alert,
  type AlertState,
  buildAlertActivity,
  isSameDose,
  toIndiaDate,
} from '@ritumitra/domain';
import {
  type AppThunk,
  enqueueWrite,
  getCorrectedTime,
  saveRecord,
  selectCrops,
  selectTables,
} from '../../../store';

export function changeAlertState(alertId: string, state: AlertState): AppThunk<Promise<void>> {
  return enqueueWrite({
    entity: 'alerts',
    recordId: alertId,
    parentId: null,
    request: { method: 'PATCH', url: `/alerts/${alertId}`, data: { state } },
    localChange: { type: 'patch', fields: { state } },
  });
}

/**
 * Marks the alert done, logs its dose and completes the calendar task that asks for the same dose.
 * Resolves to whether there was a dose to log.
 */
export function completeAlert(alert: Alert): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const now = getCorrectedTime(getState());
    const activity = buildAlertActivity(alert, toIndiaDate(now));
    if (activity)
      await dispatch(
        saveRecord('activities', { ...activity, updatedAt: now.toISOString(), revision: 0 }),
      );

    const crops = selectCrops(getState());
    const doseTask = Object.values(selectTables(getState()).tasks).find(
      (task) => !task.done && isSameDose(task, alert, crops),
    );
    if (doseTask) await dispatch(saveRecord('tasks', { ...doseTask, done: true }));

    await dispatch(changeAlertState(alert.id, 'done'));
    return activity !== null;
  };
}
