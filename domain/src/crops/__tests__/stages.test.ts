import { describe, expect, it } from 'vitest';
import { findStage } from '..';

const crop = {
  stages: [
    { key: 'germination', startDay: 0, endDay: 15 },
    { key: 'vegetative', startDay: 16, endDay: 44 },
  ],
};

describe('findStage', () => {
  it('returns null before sowing', () => {
    expect(findStage(crop, -1)).toBeNull();
  });

  it('includes the end day in its stage', () => {
    expect(findStage(crop, 15).key).toBe('germination');
  });

  it('stays in the last stage after the calendar ends', () => {
    expect(findStage(crop, 200).key).toBe('vegetative');
  });
});
