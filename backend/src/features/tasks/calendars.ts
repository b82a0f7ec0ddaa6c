import {
  buildTemplateTasks,
  type CatalogCrop,
  getCalendarChanges,
  type Language,
  type Plot,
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
  const storedIds = new Set(storedTasks.map((task) => task.id));
  const changes = getCalendarChanges(storedTasks, buildTemplateTasks(plot, crop, language));
  const [changedTasks, newTasks] = partition(changes, (task) => storedIds.has(task.id));
  await insertTasks(write, newTasks);
  await updateTasks(write, changedTasks);
}
