import { describe, expect, it } from 'vitest';
import { digestForecast } from '..';
import { NOW, buildHours } from './fixtures';

const listHazardKinds = (hourIndex, overrides) =>
  digestForecast(
    buildHours(96, (index) => index === hourIndex && overrides),
    NOW,
  ).hazards.map(({ kind }) => kind);

describe('digestForecast', () => {
  it('sums rain after now and up to exactly 48 hours later', () => {
    const hourly = buildHours(72, (index) => ({
      precipMm: { 10: 1, 11: 2, 58: 4, 59: 8 }[index] ?? 0,
    }));
    expect(digestForecast(hourly, new Date(hourly[10].time)).rainNext48hMm).toBe(6);
  });

  it('rounds the rain sum to 0.01 mm', () => {
    expect(
      digestForecast(
        buildHours(72, () => ({ precipMm: 0.1 })),
        NOW,
      ).rainNext48hMm,
    ).toBe(4.8);
  });

  it('does not report two dry days from a forecast that ends within a day', () => {
    expect(digestForecast(buildHours(24), NOW).rainNext48hMm).toBeNull();
  });

  it('does not report a trace of rain from a forecast that ends within a day', () => {
    expect(
      digestForecast(
        buildHours(24, () => ({ precipMm: 0.1 })),
        NOW,
      ).rainNext48hMm,
    ).toBeNull();
  });

  it("reports tomorrow's heavy rain, not today's that has fallen but for a trace", () => {
    const hourly = buildHours(72, (index) => ({
      precipMm: { 4: 70, 22: 0.1, 36: 200 }[index] ?? 0,
    }));
    expect(digestForecast(hourly, NOW).hazards).toEqual([
      { kind: 'heavy_rain', date: '2026-07-16', value: 200 },
    ]);
  });

  it('reports unknown rain as null', () => {
    expect(
      digestForecast(
        buildHours(72, () => ({ precipMm: null })),
        NOW,
      ).rainNext48hMm,
    ).toBeNull();
  });

  it.each([
    [{ precipMm: 64.4 }, []],
    [{ precipMm: 64.5 }, ['heavy_rain']],
    [{ tempC: 44.9 }, []],
    [{ tempC: 45 }, ['heat']],
    [{ tempC: 4.1 }, []],
    [{ tempC: 4 }, ['cold']],
    [{ windKmh: 40.9 }, []],
    [{ windKmh: 41 }, ['wind']],
  ])('gives %o tomorrow the hazards %j', (overrides, expected) => {
    expect(listHazardKinds(36, overrides)).toEqual(expected);
  });

  it.each([
    ['has passed', 2],
    ['is over 48 hours away', 60],
  ])('ignores weather that %s', (_name, hourIndex) => {
    expect(listHazardKinds(hourIndex, { precipMm: 80, windKmh: 50 })).toEqual([]);
  });
});
