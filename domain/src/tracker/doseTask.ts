import { getTaskStageKey } from '../calendar';
import type { Activity } from '../schemas/activity';
import type { PublishedCrop } from '../schemas/crop';
import type { Plot } from '../schemas/plot';
import type { CalendarTask } from '../schemas/task';

/** Returns the task that a fertilising activity completes: the due dose of the stage on `date`. */
export function findDueDoseTask(
  { type, date }: Pick<Activity, 'type' | 'date'>,
  plotTasks: CalendarTask[],
  plot: Pick<Plot, 'sowingDate'>,
  crop: Pick<PublishedCrop, 'stages' | 'templates'>,
): CalendarTask | undefined {
  if (type !== 'fertilising') return undefined;
  const stageKey = getTaskStageKey(crop, plot.sowingDate, date);
  const doseTemplate = crop.templates.find(
    (template) => template.stageKey === stageKey && template.appliesStageDose,
  );
  return plotTasks.find(
    (task) => task.templateId === doseTemplate?.id && !task.done && task.dueDate <= date,
  );
}
