import { describe, expect, it } from 'vitest';
import { calculateReferenceEvapotranspiration } from '..';

describe('calculateReferenceEvapotranspiration', () => {
  const location = { latitudeDeg: 17.51, elevationM: 545, dayOfYear: 3 };

  it.each([
    [4.0369, { minTempC: 19, maxTempC: 28.2, minRhPct: 41, maxRhPct: 84, windKmh: 13.3 }],
    [4.3054, { minTempC: 15.5, maxTempC: 27.5, minRhPct: 36, maxRhPct: 88, windKmh: 14.3 }],
  ])('matches the %d mm that pyfao56 computes', (expected, weather) => {
    expect(calculateReferenceEvapotranspiration({ ...location, ...weather })).toBeCloseTo(
      expected,
      2,
    );
  });

  it('is never negative, even in the polar night', () => {
    const weather = { minTempC: -30, maxTempC: -20, minRhPct: 100, maxRhPct: 100, windKmh: 0 };
    expect(calculateReferenceEvapotranspiration({ ...location, ...weather, latitudeDeg: 80 })).toBe(
      0,
    );
  });
});
