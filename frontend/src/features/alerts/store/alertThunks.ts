import { type Alert, type AlertState, buildAlertActivity, toIndiaDate } from '@ritumitra/domain';
import { type AppThunk, enqueueWrite, getCorrectedTime, saveRecord } from '../../../store';

export function changeAlertState(alertId: string, state: AlertState): AppThunk<Promise<void>> {
  return enqueueWrite({
    entity: 'alerts',
    recordId: alertId,
    parentId: null,
    request: { method: 'PATCH', url: `/alerts/${alertId}`, data: { state } },
    localChange: { type: 'patch', fields: { state } },
  });
}

/** Marks the alert done and logs its dose. Resolves to whether there was a dose to log. */
export function completeAlert(alert: Alert): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const now = getCorrectedTime(getState());
    const activity = buildAlertActivity(alert, toIndiaDate(now));
    if (activity)
      await dispatch(
        saveRecord('activities', { ...activity, updatedAt: now.toISOString(), revision: 0 }),
      );
    await dispatch(changeAlertState(alert.id, 'done'));
    return activity !== null;
  };
}
