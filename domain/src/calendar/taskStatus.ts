import { countDaysBetween, toIndiaDate } from '../dates';
import type { IsoDate } from '../schemas/common';
import type { Plot } from '../schemas/plot';
import type { CalendarTask } from '../schemas/task';

/** A template task's advice no longer fits the crop after this many days. */
const MAX_OVERDUE_DAYS = 14;

/** An `inactive` task is not done, and the user is not reminded of it. */
export type TaskStatus = 'done' | 'overdue' | 'due_today' | 'upcoming' | 'inactive';

export function getTaskStatus(task: CalendarTask, plot: Plot, today: IsoDate): TaskStatus {
  if (task.done) return 'done';
  if (isTaskInactive(task, plot, today)) return 'inactive';
  if (task.dueDate === today) return 'due_today';
  return task.dueDate < today ? 'overdue' : 'upcoming';
}

/** Returns true for a due or overdue task. One completed today stays, so that it can be undone. */
export function isTaskForToday(task: CalendarTask, plot: Plot, today: IsoDate): boolean {
  if (task.dueDate > today || isTaskInactive(task, plot, today)) return false;
  return !task.done || task.dueDate === today || toIndiaDate(new Date(task.updatedAt)) === today;
}

function isTaskInactive(task: CalendarTask, plot: Plot, today: IsoDate): boolean {
  if (task.source === 'user') return false;
  return (
    task.isSuperseded ||
    plot.status === 'harvested' ||
    task.dueDate < toIndiaDate(new Date(plot.createdAt)) ||
    // The plot's sowing date already states that the work of that day took place.
    (task.dueDate === plot.sowingDate && task.dueDate < today) ||
    countDaysBetween(task.dueDate, today) > MAX_OVERDUE_DAYS
  );
}
