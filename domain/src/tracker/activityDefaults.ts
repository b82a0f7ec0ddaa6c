import { getTaskStatus, type TaskDetails } from '../calendar';
import { sumProductKg } from '../nutrition';
import type { Activity, ActivityType, InputUnit } from '../schemas/activity';
import type { IsoDate } from '../schemas/common';
import type { Plot } from '../schemas/plot';
import type { CalendarTask } from '../schemas/task';

/** The units that fit each type of activity. The first is the default. */
export const INPUT_UNITS_BY_TYPE: Record<ActivityType, [InputUnit, ...InputUnit[]]> = {
  sowing: ['kg', 'g', 'bag', 'quintal'],
  irrigation: ['L', 'hour'],
  spraying: ['ml', 'L', 'g', 'kg'],
  fertilising: ['kg', 'bag', 'quintal', 'L'],
  weeding: ['hour'],
  harvesting: ['quintal', 'kg', 'bag'],
  other: ['kg', 'L', 'bag', 'hour'],
};

/** Returns the values that "log as activity" starts with. */
export function getTaskActivityDefaults(
  task: CalendarTask,
  { title, template, dose }: TaskDetails,
  plot: Plot,
  today: IsoDate,
): Pick<Activity, 'plotId' | 'date' | 'type' | 'notes' | 'inputQty' | 'inputUnit'> {
  // An inactive task is logged after the fact, such as the sowing of a plot added mid-season.
  const isBackdated = task.dueDate < today && getTaskStatus(task, plot, today) === 'inactive';
  const doseKg = dose ? sumProductKg(dose) : 0;
  return {
    plotId: plot.id,
    date: isBackdated ? task.dueDate : today,
    type: template?.activityType ?? 'other',
    notes: title,
    inputQty: doseKg > 0 ? doseKg : null,
    inputUnit: doseKg > 0 ? 'kg' : null,
  };
}
