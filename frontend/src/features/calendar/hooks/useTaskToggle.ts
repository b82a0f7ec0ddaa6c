import type { CalendarTask } from '@ritumitra/domain';
import { useAction, useAppDispatch } from '../../../hooks';
import { saveRecord } from '../../../store';
import { completeTask } from '../store/taskThunks';

/** Returns the action that marks `task` done, or undoes that. */
export function useTaskToggle(task: CalendarTask) {
  const dispatch = useAppDispatch();
  return useAction(() =>
    dispatch(task.done ? saveRecord('tasks', { ...task, done: false }) : completeTask(task)),
  );
}
