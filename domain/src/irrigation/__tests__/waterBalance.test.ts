import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { assessIrrigation } from '..';
import { getCropGrowth } from '../cropGrowth';
import { advanceRootZone } from '../rootZone';
import { CROP, NOW, TODAY, buildConditions, buildIrrigation } from './fixtures';

const getZone = (options) => assessIrrigation(buildConditions(options), TODAY, NOW).moisture.zone;
const getDepletion = (options) => getZone(options).depletionMm;

const STEP = {
  totalAvailableMm: 160,
  depletionFraction: 0.4,
  pondingMm: 0,
  kc: 1.2,
  et0Mm: 5,
  rainMm: 0,
  irrigationMm: 0,
};

describe('advanceRootZone', () => {
  it('reproduces FAO-56 Example 37', () => {
    let zone = { depletionMm: 55, totalAvailableMm: 160 };
    for (const expectedMm of [61, 67, 72.8, 78.3, 83.4, 88.2, 92.6, 96.9, 100.8, 104.5]) {
      zone = advanceRootZone(zone, STEP);
      expect(Math.abs(zone.depletionMm - expectedMm)).toBeLessThan(0.1);
    }
  });

  it('adds newly rooted soil half depleted', () => {
    expect(
      advanceRootZone({ depletionMm: 0, totalAvailableMm: 150 }, { ...STEP, et0Mm: 0 }).depletionMm,
    ).toBe(5);
  });

  it('loses 3 mm a day to percolation under standing water', () => {
    expect(
      advanceRootZone({ depletionMm: -40, totalAvailableMm: 160 }, { ...STEP, pondingMm: 50 })
        .depletionMm,
    ).toBe(-31);
  });

  it('holds at most the ponding depth', () => {
    expect(
      advanceRootZone(
        { depletionMm: 0, totalAvailableMm: 160 },
        { ...STEP, pondingMm: 50, rainMm: 200 },
      ).depletionMm,
    ).toBe(-50);
  });
});

describe('getCropGrowth', () => {
  it.each([
    [0, 0.5, 0.3],
    [50, 0.85, 0.65],
    [70, 1.2, 1],
    [135, 0.9, 1],
    [400, 0.6, 1],
  ])('gives day %i a Kc of %d and roots of %d m', (cropDay, kc, rootDepthM) => {
    expect(getCropGrowth(CROP, cropDay)).toEqual({
      kc: expect.closeTo(kc),
      rootDepthM: expect.closeTo(rootDepthM),
    });
  });

  it('scales the curve to the calendar', () => {
    expect(getCropGrowth({ ...CROP, stages: [{ startDay: 0, endDay: 75 }] }, 35).kc).toBe(1.2);
  });
});

describe('water balance', () => {
  it('adds Kc times ET0 for each day since sowing', () => {
    expect(getDepletion({ cropDay: 6 })).toBe(15);
  });

  it.each(['lastIrrigationDate', 'lastFieldCapacityDate'])('restarts on %s', (field) => {
    expect(getDepletion({ plot: { [field]: '2026-07-13' } })).toBe(5);
  });

  it('ignores a lastIrrigationDate in the future', () => {
    expect(getDepletion({ cropDay: 6, plot: { lastIrrigationDate: '2026-07-20' } })).toBe(15);
  });

  it.each([
    [0.99, 15],
    [1, 14],
  ])('with %d mm of rain at an ET0 of 5 leaves %d mm', (rainMm, expected) => {
    expect(getDepletion({ cropDay: 6, rainByDate: { '2026-07-14': rainMm } })).toBe(expected);
  });

  it('ignores rain on an excluded day', () => {
    expect(
      getDepletion({
        cropDay: 6,
        rainByDate: { '2026-07-14': 10 },
        rainExclusionDates: ['2026-07-14'],
      }),
    ).toBe(15);
  });

  it("counts only the part of today's rain that has fallen", () => {
    expect(
      getDepletion({ cropDay: 6, rainByDate: { [TODAY]: 30 }, forecast: { rainTodayMm: 4 } }),
    ).toBe(11);
  });

  it('counts logged litres in full', () => {
    expect(getDepletion({ cropDay: 6, irrigations: [buildIrrigation(-1, 40_470, 'Litres')] })).toBe(
      5,
    );
  });

  it('converts logged pump hours by flow and efficiency', () => {
    const irrigations = [buildIrrigation(0, 1, 'hour')];
    expect(getDepletion({ cropDay: 6, irrigations, plot: { pumpFlowLpm: 404.7 } })).toBeCloseTo(
      11.4,
    );
  });

  it('counts an irrigation without a quantity as one maximum dose', () => {
    const wateredMm = getDepletion({ cropDay: 100, irrigations: [buildIrrigation(0)] });
    expect(getDepletion({ cropDay: 100 }) - wateredMm).toBeCloseTo(50);
  });

  it('gives a day without weather the mean ET0 of the known days', () => {
    const weatherDays = new Map([
      ['2026-07-14', { et0Mm: 2, precipMm: 0 }],
      [TODAY, { et0Mm: 6, precipMm: 0 }],
    ]);
    expect(getDepletion({ cropDay: 6, weatherDays })).toBe(12);
  });

  it.each([
    [{}, 39],
    [{ soilType: 'red' }, 36],
    [{ irrigation: 'drip', wettedAreaPct: 40 }, 15.6],
    [{ irrigation: 'flood', wettedAreaPct: 40 }, 39],
  ])('gives %o a total of %d mm', (plot, expected) => {
    expect(getZone({ plot }).totalAvailableMm).toBeCloseTo(expected);
  });

  it('keeps the depletion between 0 and the total for any history', () => {
    const dayOffsets = fc.integer({ min: -130, max: 0 });
    const irrigations = fc.array(
      fc.tuple(dayOffsets, fc.nat(1_000_000)).map((entry) => buildIrrigation(...entry)),
    );
    const histories = fc.record({ cropDay: fc.nat(130), irrigations });
    fc.assert(
      fc.property(histories, (options) => {
        const { depletionMm, totalAvailableMm } = getZone(options);
        expect(depletionMm).toBeGreaterThanOrEqual(0);
        expect(depletionMm).toBeLessThanOrEqual(totalAvailableMm);
      }),
      { seed: 1 },
    );
  });
});
