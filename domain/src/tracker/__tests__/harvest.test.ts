import { describe, expect, it } from 'vitest';
import { closesPlot, reopensPlot } from '..';

const FINAL_HARVEST = { plotId: 'plot', type: 'harvesting', isFinalHarvest: true };
const PICKING = { ...FINAL_HARVEST, isFinalHarvest: false };

describe('closesPlot', () => {
  it.each([
    [true, 'a new final harvest', FINAL_HARVEST, undefined],
    [true, 'a picking changed to the final one', FINAL_HARVEST, PICKING],
    [
      true,
      'a final harvest moved to another plot',
      { ...FINAL_HARVEST, plotId: 'other' },
      FINAL_HARVEST,
    ],
    [false, 'a picking', PICKING, undefined],
    [false, 'another type', { ...FINAL_HARVEST, type: 'weeding' }, undefined],
    [false, 'an edit of a logged final harvest', FINAL_HARVEST, FINAL_HARVEST],
  ])('returns %s for %s', (expected, _description, activity, previousActivity) => {
    expect(closesPlot(activity, previousActivity)).toBe(expected);
  });
});

describe('reopensPlot', () => {
  it.each([
    [
      true,
      "a plot's only final harvest",
      FINAL_HARVEST,
      [PICKING, { ...FINAL_HARVEST, plotId: 'other' }],
    ],
    [false, 'one of two final harvests', FINAL_HARVEST, [FINAL_HARVEST]],
    [false, 'a picking', PICKING, []],
  ])('returns %s after the removal of %s', (expected, _description, activity, activities) => {
    expect(reopensPlot(activity, activities)).toBe(expected);
  });
});
