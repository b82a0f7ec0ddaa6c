import { describe, expect, it } from 'vitest';
import { DAY_MS, mergeCellWeather } from '../..';
import { NOW, TODAY, buildHours } from './fixtures';

const EMPTY_CELL = { hourly: [], days: [] };

function mergeHours(stored, hourly, elapsedDayCount = 0) {
  const now = new Date(NOW.getTime() + elapsedDayCount * DAY_MS);
  return mergeCellWeather(stored, { lat: 20, lon: 73.8, elevationM: 560, hourly }, now);
}

describe('mergeCellWeather', () => {
  it('takes incoming values but keeps a stored value over a null', () => {
    const stored = mergeHours(EMPTY_CELL, buildHours(1));
    const { hourly } = mergeHours(
      stored,
      buildHours(1, () => ({ tempC: null, rhPct: 90 })),
    );
    expect(hourly).toMatchObject([{ tempC: 28, rhPct: 90 }]);
  });

  it('returns the stored and incoming hours in order', () => {
    const hours = buildHours(5);
    expect(mergeHours(mergeHours(EMPTY_CELL, hours.slice(2)), hours.slice(0, 3)).hourly).toEqual(
      hours,
    );
  });

  it('drops the empty hours after the end of a short model run', () => {
    const emptyValues = { tempC: null, rhPct: null, precipMm: null, windKmh: null };
    const hours = buildHours(48, (index) => (index < 30 ? {} : emptyValues));
    expect(mergeHours(EMPTY_CELL, hours).hourly).toHaveLength(30);
  });

  it('gives ET0 only to a day with 18 hours of data', () => {
    const hours = buildHours(24 + 17, (index) => ({ tempC: 20 + index / 2, precipMm: 1 }));
    expect(mergeHours(EMPTY_CELL, hours).days).toMatchObject([
      { date: TODAY, minTempC: 20, maxTempC: 31.5, precipMm: 24, et0Mm: expect.any(Number) },
      { date: '2026-07-16', minTempC: null, maxTempC: null, precipMm: 17, et0Mm: null },
    ]);
  });

  it('keeps the summary of a whole past day over a partial one', () => {
    const hours = buildHours(24, () => ({ precipMm: 1 }));
    const stored = mergeHours(EMPTY_CELL, hours, 13);
    expect(mergeHours(stored, hours.slice(5), 14).days).toMatchObject([{ precipMm: 24 }]);
  });

  it('replaces the summary of a past day with its revision', () => {
    const stored = mergeHours(
      EMPTY_CELL,
      buildHours(24, () => ({ precipMm: 1 })),
      5,
    );
    expect(mergeHours(stored, buildHours(24), 6).days).toMatchObject([{ precipMm: 0 }]);
  });

  it('keeps hourly values from yesterday on', () => {
    const hours = buildHours(72);
    expect(mergeHours(EMPTY_CELL, hours, 2).hourly).toEqual(hours.slice(24));
  });

  it.each([
    [400, 1],
    [401, 0],
  ])('after %d days holds %d summaries', (elapsedDayCount, expectedCount) => {
    const stored = mergeHours(EMPTY_CELL, buildHours(24));
    expect(mergeHours(stored, [], elapsedDayCount).days).toHaveLength(expectedCount);
  });
});
