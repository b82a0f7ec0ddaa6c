import { describe, expect, it } from 'vitest';
import { getTaskDetails } from '..';
import { buildUserTask, CROP, findTask, PLOT } from './fixtures';

describe('getTaskDetails', () => {
  it('titles a template task in the requested language', () => {
    expect(getTaskDetails(findTask('weed'), PLOT, CROP, 'mr').title).toBe('खुरपणी');
  });

  it("keeps the title of a user's task", () => {
    expect(getTaskDetails(buildUserTask(3), PLOT, CROP, 'mr').title).toBe('own');
  });

  it("scales the stage's dose to the plot", () => {
    const { dose } = getTaskDetails(findTask('feed'), PLOT, CROP, 'en');
    expect(dose.products).toEqual([{ product: 'urea', kg: 100, bagCount: 2.2 }]);
  });

  it("gives no dose to the stage's other tasks", () => {
    expect(getTaskDetails(findTask('scout'), PLOT, CROP, 'en').dose).toBeNull();
  });
});

describe('isTitleFallback', () => {
  it.each([
    [false, 'mr'],
    [true, 'te'],
  ])('is %s in %s for a template in English and Marathi', (expected, language) => {
    expect(getTaskDetails(findTask('weed'), PLOT, CROP, language).isTitleFallback).toBe(expected);
  });
});
