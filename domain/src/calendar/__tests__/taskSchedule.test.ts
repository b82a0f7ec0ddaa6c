import range from 'lodash/range.js';
import { describe, expect, it } from 'vitest';
import { buildTaskSchedule } from '..';
import { buildPlotAddedOn, buildUserTask, CROP, getCropDate, PLOT, TASKS } from './fixtures';

function buildSchedule(cropDay, { plot = PLOT, tasks = TASKS } = {}) {
  return buildTaskSchedule(tasks, plot, CROP, getCropDate(cropDay));
}

/** Accepts tasks and weeks. */
function listTitles(items) {
  return items.flatMap((item) => item.tasks ?? item).map((task) => task.title);
}

describe('buildTaskSchedule', () => {
  it.each([
    ['Monday', 1],
    ['Sunday', 7],
  ])('starts with the current week on a %s, even when it is empty', (_weekday, cropDay) => {
    expect(buildSchedule(cropDay).weeks[0]).toEqual({
      weekOffset: 0,
      startDate: '2026-07-06',
      endDate: '2026-07-12',
      tasks: [],
    });
  });

  it('lists overdue tasks oldest first', () => {
    const { overdueTasks } = buildSchedule(32, { tasks: [...TASKS].reverse() });
    expect(listTitles(overdueTasks)).toEqual(['weed', 'feed']);
  });

  it('shows the weeks up to the end of the current stage', () => {
    expect(listTitles(buildSchedule(30).weeks)).toEqual(['feed', 'scout']);
  });

  it('shows next week when it belongs to a later stage', () => {
    expect(listTitles(buildSchedule(25).weeks)).toEqual(['feed']);
  });

  it("shows the week of a user's task in a later stage", () => {
    expect(listTitles(buildSchedule(1, { tasks: [buildUserTask(70)] }).weeks)).toEqual(['own']);
  });

  it('shows the first stage before sowing', () => {
    expect(listTitles(buildSchedule(-40).weeks)).toEqual(['sow', 'weed']);
  });

  it('splits the past tasks of a plot added mid-season by stage', () => {
    expect(buildSchedule(45, { plot: buildPlotAddedOn(45) })).toMatchObject({
      overdueTasks: [],
      pastStageTasks: [{ title: 'feed' }],
      earlierTasks: [{ title: 'sow' }, { title: 'weed' }],
    });
  });

  it('collapses every template task of a harvested plot', () => {
    expect(buildSchedule(85, { plot: { ...PLOT, status: 'harvested' } }).earlierTasks).toEqual(
      TASKS,
    );
  });

  it('omits superseded tasks', () => {
    const tasks = TASKS.map((task) => ({ ...task, isSuperseded: true }));
    expect(listTitles(Object.values(buildSchedule(25, { tasks })).flat())).toEqual([]);
  });

  it('holds each task exactly once on every day', () => {
    const tasks = [...TASKS, buildUserTask(40)];
    for (const cropDay of range(-20, 140)) {
      const titles = listTitles(Object.values(buildSchedule(cropDay, { tasks })).flat());
      expect(titles.sort()).toEqual(listTitles(tasks).sort());
    }
  });
});
