import { describe, expect, it } from 'vitest';
import { isSameDose } from '..';
import { CROP, findTask, PLOT, TASKS } from './fixtures';

function findMatchingTasks({ plotId = PLOT.id, ...inputs } = {}) {
  const calculationInputs = { kind: 'nutrition', cropId: 'cotton', stageKey: 'growth', ...inputs };
  const crops = [{ ...CROP, id: 'cotton' }];
  return TASKS.filter((task) => isSameDose(task, { plotId, calculationInputs }, crops));
}

describe('isSameDose', () => {
  it("matches only the task that applies the dose of the alert's stage", () => {
    expect(findMatchingTasks()).toEqual([findTask('feed')]);
  });

  it.each([{ plotId: 'other' }, { cropId: 'wheat' }, { stageKey: 'sowing' }, { kind: 'pest' }])(
    'matches no task for an alert with %j',
    (fields) => {
      expect(findMatchingTasks(fields)).toEqual([]);
    },
  );
});
