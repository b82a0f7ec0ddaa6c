import { describe, expect, it } from 'vitest';
import { closesPlot } from '..';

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
