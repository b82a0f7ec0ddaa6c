import { describe, expect, it } from 'vitest';
import { getCropProgress, getElapsedStageFraction } from '..';
import { CROP, getCropDate, PLOT } from './fixtures';

describe('getCropProgress', () => {
  it.each([
    [-1, 'before_sowing'],
    [0, 'growing'],
    [100, 'growing'],
    [101, 'past_calendar'],
  ])('reports day %i as %s', (cropDay, expected) => {
    expect(getCropProgress(PLOT, CROP, getCropDate(cropDay)).phase).toBe(expected);
  });

  it('reports a plot harvested before its calendar ends', () => {
    const plot = { ...PLOT, status: 'harvested' };
    expect(getCropProgress(plot, CROP, getCropDate(50)).phase).toBe('harvested');
  });

  it('advances both stages on the first day of one', () => {
    expect(getCropProgress(PLOT, CROP, getCropDate(30))).toMatchObject({
      stage: { key: 'growth' },
      nextStage: { key: 'harvest' },
    });
  });
});

describe('getElapsedStageFraction', () => {
  it.each([
    [10, 0],
    [55, 0.5],
    [95, 1],
  ])('maps day %i to %f of a stage from day 30 to 79', (cropDay, expected) => {
    expect(getElapsedStageFraction(CROP.stages[1], cropDay)).toBe(expected);
  });

  it('returns 0 during a stage of one day', () => {
    expect(getElapsedStageFraction({ startDay: 5, endDay: 5 }, 5)).toBe(0);
  });
});
