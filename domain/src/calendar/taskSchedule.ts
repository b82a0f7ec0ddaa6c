import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import { addDays, countDaysBetween } from '../dates';
import type { IsoDate } from '../schemas/common';
import type { Crop } from '../schemas/crop';
import type { Plot } from '../schemas/plot';
import type { CalendarTask } from '../schemas/task';
import { getTaskStatus } from './taskStatus';
import { getTaskStageKey } from './templateTasks';

const DAYS_PER_WEEK = 7;

/** Monday to Sunday. */
export interface TaskWeek {
  /** 0 for this week and 1 for the next. */
  weekOffset: number;
  startDate: IsoDate;
  endDate: IsoDate;
  tasks: CalendarTask[];
}

/** Each task that is not superseded is in exactly one group, in order of `dueDate`. */
export interface TaskSchedule {
  overdueTasks: CalendarTask[];
  /** This week, even when empty, and the following weeks that have tasks. */
  weeks: TaskWeek[];
  /** The final weeks, after the next, that hold only template tasks of later stages. */
  laterWeeks: TaskWeek[];
  /** The current stage's tasks of past weeks that are not overdue. */
  pastStageTasks: CalendarTask[];
  /** The same for earlier stages, and every template task of a harvested plot. */
  earlierTasks: CalendarTask[];
}

export function buildTaskSchedule(
  plotTasks: CalendarTask[],
  plot: Plot,
  crop: Pick<Crop, 'stages'>,
  today: IsoDate,
): TaskSchedule {
  const isHarvested = plot.status === 'harvested';
  const weekStartDate = getWeekStartDate(today);
  const getStageKey = (date: IsoDate) => getTaskStageKey(crop, plot.sowingDate, date);
  // The `stageKey` of a user's task is outdated once the sowing date changes.
  const isInCurrentStage = ({ source, stageKey, dueDate }: CalendarTask) =>
    !isHarvested && (source === 'user' ? getStageKey(dueDate) : stageKey) === getStageKey(today);

  const tasks = sortBy(plotTasks, ['dueDate', 'templateId', 'id']).filter(
    (task) => !task.isSuperseded,
  );
  const [overdueTasks, otherTasks] = partition(
    tasks,
    (task) => getTaskStatus(task, plot, today) === 'overdue',
  );
  const [pastTasks, weeklyTasks] = partition(
    otherTasks,
    (task) => task.dueDate < weekStartDate || (isHarvested && task.source === 'template'),
  );
  const [pastStageTasks, earlierTasks] = partition(pastTasks, isInCurrentStage);

  const allWeeks = groupByWeek(weeklyTasks, weekStartDate);
  const laterWeeks = takeRightWhile(
    allWeeks,
    (week) =>
      week.weekOffset > 1 &&
      week.tasks.every((task) => task.source === 'template' && !isInCurrentStage(task)),
  );
  const weeks = allWeeks.slice(0, allWeeks.length - laterWeeks.length);
  return { overdueTasks, weeks, laterWeeks, pastStageTasks, earlierTasks };
}

function groupByWeek(sortedTasks: CalendarTask[], firstStartDate: IsoDate): TaskWeek[] {
  const tasksByStartDate = {
    [firstStartDate]: [],
    ...groupBy(sortedTasks, (task) => getWeekStartDate(task.dueDate)),
  };
  return Object.entries(tasksByStartDate).map(([startDate, tasks]) => ({
    weekOffset: countDaysBetween(firstStartDate, startDate) / DAYS_PER_WEEK,
    startDate,
    endDate: addDays(startDate, DAYS_PER_WEEK - 1),
    tasks,
  }));
}

function getWeekStartDate(date: IsoDate): IsoDate {
  const daysSinceMonday = (new Date(date).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDays(date, -daysSinceMonday);
}
