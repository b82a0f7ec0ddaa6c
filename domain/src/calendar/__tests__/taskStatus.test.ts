import { describe, expect, it } from 'vitest';
import { getTaskStatus, isTaskForToday } from '..';
import { buildPlotAddedOn, buildUserTask, findTask, getCropDate, PLOT } from './fixtures';

const DAY_20_TASK = findTask('weed');
const HARVESTED_PLOT = { ...PLOT, status: 'harvested' };

describe('getTaskStatus', () => {
  it.each([
    [19, 'upcoming'],
    [20, 'due_today'],
    [21, 'overdue'],
    [34, 'overdue'],
    [35, 'inactive'],
  ])('on day %i reports a task of day 20 as %s', (cropDay, expected) => {
    expect(getTaskStatus(DAY_20_TASK, PLOT, getCropDate(cropDay))).toBe(expected);
  });

  it.each([
    [0, 'due_today'],
    [1, 'inactive'],
  ])('on day %i reports the sowing task as %s', (cropDay, expected) => {
    expect(getTaskStatus(findTask('sow'), PLOT, getCropDate(cropDay))).toBe(expected);
  });

  it('reports a completed task as done', () => {
    expect(getTaskStatus({ ...DAY_20_TASK, done: true }, PLOT, getCropDate(21))).toBe('done');
  });

  it('deactivates a task that was due before the plot was added', () => {
    expect(getTaskStatus(DAY_20_TASK, buildPlotAddedOn(21), getCropDate(21))).toBe('inactive');
  });

  it('keeps a task that was due on the day the plot was added', () => {
    expect(getTaskStatus(DAY_20_TASK, buildPlotAddedOn(20), getCropDate(21))).toBe('overdue');
  });

  it('deactivates the template tasks of a harvested plot', () => {
    expect(getTaskStatus(DAY_20_TASK, HARVESTED_PLOT, getCropDate(20))).toBe('inactive');
  });

  it("never deactivates a user's task", () => {
    expect(getTaskStatus(buildUserTask(-5), HARVESTED_PLOT, getCropDate(90))).toBe('overdue');
  });
});

describe('isTaskForToday', () => {
  it.each([
    [true, 'due today', {}, 20],
    [true, 'overdue', {}, 22],
    [false, 'due tomorrow', {}, 19],
    [false, 'superseded', { isSuperseded: true }, 20],
    [true, 'completed at 00:10 IST today', { done: true, updatedAt: '2026-07-26T18:40:00Z' }, 22],
    [false, 'completed yesterday', { done: true, updatedAt: '2026-07-26T18:20:00Z' }, 22],
  ])('returns %s for a task that is %s', (expected, _description, fields, cropDay) => {
    expect(isTaskForToday({ ...DAY_20_TASK, ...fields }, PLOT, getCropDate(cropDay))).toBe(
      expected,
    );
  });
});
