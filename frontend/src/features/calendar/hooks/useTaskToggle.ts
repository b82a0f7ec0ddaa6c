import type { CalendarTask } from '@ritumitra/domain';
import { useAction, useAppDispatch } from '../../../hooks';
import { saveRecord } from '../../../store';

/** Returns the action that marks `task` done, or undoes that. */
export function useTaskToggle(task: CalendarTask) {
  const dispatch = useAppDispatch();
  return useAction(() => dispatch(saveRecord('tasks', { ...task, done: !task.done })));
}
