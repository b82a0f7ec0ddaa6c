import { type CalendarTask, isAlertActive, isSameDose } from '@ritumitra/domain';
import { type AppThunk, saveRecord, selectCrops, selectTables } from '../../../store';
import { changeAlertState } from '../../alerts';

/** Marks `task` done, and dismisses the alert that asks for the same dose. */
export function completeTask(task: CalendarTask): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(saveRecord('tasks', { ...task, done: true }));
    const crops = selectCrops(getState());
    const doseAlert = Object.values(selectTables(getState()).alerts).find(
      (alert) => isAlertActive(alert) && isSameDose(task, alert, crops),
    );
    // The state `done` would make the server log an activity of its own.
    if (doseAlert) await dispatch(changeAlertState(doseAlert.id, 'dismissed'));
  };
}
