import type { CalendarTask } from '@ritumitra/domain';
import { type AppThunk, saveRecord } from '../../../store';
import { changeAlertState } from '../../alerts';
import { selectActiveDoseAlert } from './taskSelectors';

/** Marks `task` done, and dismisses the alert that asks for the same dose. */
export function completeTask(task: CalendarTask): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(saveRecord('tasks', { ...task, done: true }));
    const doseAlert = selectActiveDoseAlert(getState(), task);
    // The state `done` would make the server log an activity of its own.
    if (doseAlert) await dispatch(changeAlertState(doseAlert.id, 'dismissed'));
  };
}
