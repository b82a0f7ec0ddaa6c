import { describe, expect, it } from 'vitest';
import { calculateReferenceEvapotranspiration, mergeHourlyWeather, summarizeDays } from '..';
import { TODAY, buildHours } from './fixtures';

describe('mergeHourlyWeather', () => {
  it('takes incoming values but keeps a stored value over a null', () => {
    const [hour] = mergeHourlyWeather(
      buildHours(1),
      buildHours(1, () => ({ tempC: null, rhPct: 90 })),
    );
    expect(hour).toMatchObject({ tempC: 28, rhPct: 90 });
  });

  it('returns the hours of both series in order', () => {
    const hours = buildHours(5);
    expect(mergeHourlyWeather(hours.slice(2), hours.slice(0, 3))).toEqual(hours);
  });
});

describe('summarizeDays', () => {
  it('gives ET0 only to a day with 18 hours of data', () => {
    const hourly = buildHours(24 + 17, (index) => ({ tempC: 20 + index / 2, precipMm: 1 }));
    expect(summarizeDays({ lat: 20, elevationM: 560, hourly })).toEqual([
      { date: TODAY, minTempC: 20, maxTempC: 31.5, precipMm: 24, et0Mm: expect.any(Number) },
      { date: '2026-07-16', minTempC: null, maxTempC: null, precipMm: 17, et0Mm: null },
    ]);
  });
});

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
