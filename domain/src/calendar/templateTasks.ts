import isEqual from 'lodash/isEqual.js';
import { v5 as uuidv5 } from 'uuid';
import { findNearestStage } from '../crops';
import { addDays } from '../dates';
import { localizeText } from '../localization';
import { GENERATED_UPDATED_AT, type IsoDate, type Language } from '../schemas/common';
import type { Crop, PublishedCrop } from '../schemas/crop';
import type { Plot } from '../schemas/plot';
import type { CalendarTask } from '../schemas/task';

type CalendarBasis = Pick<Plot, 'cropId' | 'sowingDate'>;

/** Returns the tasks of `crop`'s templates. The app and the server derive the same ids. */
export function buildTemplateTasks(
  plot: Pick<Plot, 'id' | 'sowingDate'>,
  crop: Pick<PublishedCrop, 'stages' | 'templates'>,
  language: Language,
): CalendarTask[] {
  return crop.stages.flatMap((stage) =>
    crop.templates
      .filter((template) => template.stageKey === stage.key)
      .map((template) => ({
        id: uuidv5(`${plot.id}/${template.id}`, uuidv5.URL),
        plotId: plot.id,
        stageKey: stage.key,
        title: localizeText(template.titles, language),
        dueDate: addDays(plot.sowingDate, stage.startDay + template.stageDayOffset),
        source: 'template',
        templateId: template.id,
        guidanceId: template.guidanceId,
        done: false,
        isSuperseded: false,
        updatedAt: GENERATED_UPDATED_AT,
        revision: 0,
      })),
  );
}

/** Returns true when saving `plot` over `previousPlot` must rebuild the template tasks. */
export function needsCalendarRebuild(plot: CalendarBasis, previousPlot?: CalendarBasis): boolean {
  return plot.cropId !== previousPlot?.cropId || plot.sowingDate !== previousPlot.sowingDate;
}

/**
 * Returns the new and changed tasks that make a plot's `storedTasks` match `templateTasks`.
 * `done` and the user's own tasks are preserved; a task without a template is superseded.
 */
export function getCalendarChanges(
  storedTasks: CalendarTask[],
  templateTasks: CalendarTask[],
): CalendarTask[] {
  const storedTasksById = new Map(storedTasks.map((task) => [task.id, task]));
  const templateTaskIds = new Set(templateTasks.map((task) => task.id));

  const currentTasks = templateTasks.map((task) => {
    const { done, updatedAt, revision } = storedTasksById.get(task.id) ?? task;
    return { ...task, done, updatedAt, revision };
  });
  const supersededTasks = storedTasks
    .filter((task) => task.source === 'template' && !templateTaskIds.has(task.id))
    .map((task) => ({ ...task, isSuperseded: true }));

  return [...currentTasks, ...supersededTasks].filter(
    (task) => !isEqual(task, storedTasksById.get(task.id)),
  );
}

/** Returns the stage of a user's task due on `dueDate`; before sowing, the first stage. */
export function getTaskStageKey(
  crop: Pick<Crop, 'stages'>,
  sowingDate: IsoDate,
  dueDate: IsoDate,
): string {
  return findNearestStage(crop, sowingDate, dueDate)?.key ?? '';
}
