import type { IsoDate } from '../schemas/common';
import type { Crop } from '../schemas/crop';
import type { CalendarTask } from '../schemas/task';
import { findNearestStage } from './stages';

interface PublishedEdit {
  crop: Pick<Crop, 'stages'>;
  sowingDate: IsoDate;
  storedTasks: CalendarTask[];
  /** The result of `getCalendarChanges` for the edited crop. */
  changes: CalendarTask[];
  today: IsoDate;
}

/**
 * Returns the tasks that an admin's edit rewrites on an existing plot. Tasks that are done or past
 * keep their date and text; if their stage was removed, they join the stage that now holds their day.
 */
export function selectPublishedChanges(edit: PublishedEdit): CalendarTask[] {
  const { crop, sowingDate, storedTasks, changes, today } = edit;
  const visibleTasks = storedTasks.filter((task) => !task.isSuperseded);
  const visibleTasksById = new Map(visibleTasks.map((task) => [task.id, task]));

  const upcomingChanges = changes.filter((change) => {
    const { done, dueDate } = visibleTasksById.get(change.id) ?? change;
    return !done && dueDate >= today;
  });
  const reassignedTasks = visibleTasks
    .filter((task) => !crop.stages.some(({ key }) => key === task.stageKey))
    .filter((task) => !upcomingChanges.some(({ id }) => id === task.id))
    .map((task) => ({
      ...task,
      stageKey: findNearestStage(crop, sowingDate, task.dueDate)?.key ?? task.stageKey,
    }));
  return [...upcomingChanges, ...reassignedTasks];
}
