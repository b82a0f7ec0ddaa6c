import {
  buildTemplateTasks,
  type CalendarTask,
  type CatalogCrop,
  getCalendarChanges,
  type IsoDate,
  type Language,
  type Plot,
  selectPublishedChanges,
} from '@ritumitra/domain';
import partition from 'lodash/partition.js';
import type { UserWrite } from '../../common/database';
import { findPlotTasks, insertTasks, updateTasks } from './repository';

/** Makes the plot's template tasks match its crop and sowing date. */
export async function rebuildCalendar(
  write: UserWrite,
  plot: Plot,
  crop: CatalogCrop,
  language: Language,
): Promise<void> {
  const storedTasks = await findPlotTasks(write, plot.id);
  const changes = getCalendarChanges(storedTasks, buildTemplateTasks(plot, crop, language));
  await saveChanges(write, storedTasks, changes);
}

/** Applies an admin's edit of `crop` to the plot's upcoming tasks. Returns true when any changed. */
export async function updateUpcomingTasks(
  write: UserWrite,
  plot: Pick<Plot, 'id' | 'sowingDate'> & { language: Language },
  crop: CatalogCrop,
  today: IsoDate,
): Promise<boolean> {
  const storedTasks = await findPlotTasks(write, plot.id);
  const changes = selectPublishedChanges({
    crop,
    sowingDate: plot.sowingDate,
    storedTasks,
    changes: getCalendarChanges(storedTasks, buildTemplateTasks(plot, crop, plot.language)),
    today,
  });
  await saveChanges(write, storedTasks, changes);
  return changes.length > 0;
}

async function saveChanges(
  write: UserWrite,
  storedTasks: CalendarTask[],
  changes: CalendarTask[],
): Promise<void> {
  const storedIds = new Set(storedTasks.map((task) => task.id));
  const [changedTasks, newTasks] = partition(changes, (task) => storedIds.has(task.id));
  await insertTasks(write, newTasks);
  await updateTasks(write, changedTasks);
}
