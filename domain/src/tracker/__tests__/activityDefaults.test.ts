import { describe, expect, it } from 'vitest';
import { getTaskActivityDefaults } from '..';
import { getTaskDetails } from '../../calendar';
import {
  buildPlotAddedOn,
  buildUserTask,
  CROP,
  findTask,
  getCropDate,
  PLOT,
} from '../../calendar/__tests__/fixtures';

const TODAY = getCropDate(25);

function getDefaults(task, plot = PLOT) {
  return getTaskActivityDefaults(task, getTaskDetails(task, plot, CROP, 'en'), plot, TODAY);
}

describe('getTaskActivityDefaults', () => {
  it("prefills a fertiliser task with the plot's dose", () => {
    expect(getDefaults(findTask('feed'))).toMatchObject({
      type: 'fertilising',
      inputQty: 100,
      inputUnit: 'kg',
    });
  });

  it("prefills a user's task with its title", () => {
    expect(getDefaults(buildUserTask(3))).toMatchObject({ type: 'other', notes: 'own' });
  });

  it.each(['weed', 'pick'])('dates the active task %s today', (title) => {
    expect(getDefaults(findTask(title)).date).toBe(TODAY);
  });

  it('backdates a task that was due before the plot was added', () => {
    expect(getDefaults(findTask('sow'), buildPlotAddedOn(25)).date).toBe(PLOT.sowingDate);
  });
});
