import { describe, expect, it } from 'vitest';
import { findDueDoseTask } from '..';
import { CROP, findTask, getCropDate, PLOT, TASKS } from '../../calendar/__tests__/fixtures';

function findTaskForActivity(type, cropDay, tasks = TASKS) {
  return findDueDoseTask({ type, date: getCropDate(cropDay) }, tasks, PLOT, CROP);
}

describe('findDueDoseTask', () => {
  it.each([30, 79])("matches fertilising on day %i to that stage's dose", (cropDay) => {
    expect(findTaskForActivity('fertilising', cropDay)).toEqual(findTask('feed'));
  });

  it.each([
    ['fertilising', 29],
    ['fertilising', 80],
    ['spraying', 30],
  ])('matches %s on day %i to no task', (type, cropDay) => {
    expect(findTaskForActivity(type, cropDay)).toBeUndefined();
  });

  it('skips a completed task', () => {
    const tasks = [{ ...findTask('feed'), done: true }];
    expect(findTaskForActivity('fertilising', 30, tasks)).toBeUndefined();
  });
});
