import { afterEach, describe, expect, it, vi } from 'vitest';
import { buildTemplateTasks, getCalendarChanges, getTaskStageKey, needsCalendarRebuild } from '..';
import { buildUserTask, CROP, findTask, getCropDate, PLOT, TASKS } from './fixtures';

const REDATED_TASKS = buildTemplateTasks({ ...PLOT, sowingDate: '2026-07-10' }, CROP, 'en');

describe('buildTemplateTasks', () => {
  afterEach(() => vi.unstubAllEnvs());

  it.each(['Asia/Kolkata', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
    'dates day 20 after 5 July as 25 July in %s',
    (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      expect(findTask('weed', buildTemplateTasks(PLOT, CROP, 'en')).dueDate).toBe('2026-07-25');
    },
  );

  it('counts the offset from the start of the stage', () => {
    expect(findTask('pick').dueDate).toBe(getCropDate(90));
  });

  it('derives an id that does not depend on the sowing date', () => {
    expect(findTask('weed', REDATED_TASKS).id).toBe(findTask('weed').id);
  });

  it('derives a different id for another plot', () => {
    const otherTasks = buildTemplateTasks({ ...PLOT, id: 'other' }, CROP, 'en');
    expect(findTask('weed', otherTasks).id).not.toBe(findTask('weed').id);
  });
});

describe('getCalendarChanges', () => {
  it('returns nothing for an unchanged calendar', () => {
    expect(getCalendarChanges(TASKS, TASKS)).toEqual([]);
  });

  it('keeps done when it re-dates a task', () => {
    const changes = getCalendarChanges([{ ...findTask('weed'), done: true }], REDATED_TASKS);
    expect(findTask('weed', changes)).toMatchObject({ dueDate: '2026-07-30', done: true });
  });

  it("leaves a user's task unchanged", () => {
    expect(getCalendarChanges([buildUserTask(3)], REDATED_TASKS)).toEqual(REDATED_TASKS);
  });

  it('supersedes a task whose template is absent', () => {
    expect(getCalendarChanges([TASKS[0]], [])).toEqual([{ ...TASKS[0], isSuperseded: true }]);
  });

  it('restores a superseded task when its template returns', () => {
    const storedTask = { ...TASKS[0], isSuperseded: true, done: true };
    expect(getCalendarChanges([storedTask], [TASKS[0]])).toEqual([{ ...TASKS[0], done: true }]);
  });
});

describe('needsCalendarRebuild', () => {
  it('returns true for a new plot', () => {
    expect(needsCalendarRebuild(PLOT)).toBe(true);
  });

  it.each([
    [true, { cropId: 'wheat' }],
    [true, { sowingDate: '2026-07-06' }],
    [false, { areaAcres: 5 }],
  ])('returns %s for the change %j', (expected, change) => {
    expect(needsCalendarRebuild({ ...PLOT, ...change }, PLOT)).toBe(expected);
  });
});

describe('getTaskStageKey', () => {
  it.each([
    [-5, 'sowing'],
    [30, 'growth'],
    [200, 'harvest'],
  ])('assigns day %i to %s', (cropDay, expected) => {
    expect(getTaskStageKey(CROP, PLOT.sowingDate, getCropDate(cropDay))).toBe(expected);
  });
});
