import { describe, expect, it } from 'vitest';
import {
  DAY_MS,
  HOUR_MS,
  buildFarmWeather,
  getSprayOutlook,
  isForecastShort,
  getHourlyCondition,
  isForecastOutdated,
  toIndiaHour,
} from '../..';
import { NOW, TODAY, buildHours } from './fixtures';

const buildWeather = (hourly, now = NOW) =>
  buildFarmWeather({ fetchedAt: NOW.toISOString(), attribution: 'Test data', hourly }, now);
const buildToday = (getOverrides) => buildWeather(buildHours(24, getOverrides)).daily[0];
const listWindowHours = (getOverrides) =>
  buildToday(getOverrides).sprayWindows.map(({ start, end }) =>
    [start, end].map((time) => toIndiaHour(new Date(time))),
  );

describe('buildFarmWeather', () => {
  it('lists 7 days from today', () => {
    const { daily } = buildWeather(buildHours(240));
    expect(daily).toHaveLength(7);
    expect(daily[0].date).toBe(TODAY);
  });

  it('takes the current values from the nearest hour', () => {
    const hourly = buildHours(24, (index) => ({ tempC: index }));
    expect(buildWeather(hourly, new Date('2026-07-15T10:10+05:30')).current.tempC).toBe(10);
  });

  it('counts only the rain that has fallen as rain so far', () => {
    expect(buildWeather(buildHours(24, () => ({ precipMm: 0.1 }))).current.rainTodayMm).toBe(1);
  });

  it('has no current values after the forecast has ended', () => {
    expect(buildWeather(buildHours(5)).current).toBeNull();
  });

  it('starts a two-day-old response at the present day and keeps its update time', () => {
    const cached = buildWeather(buildHours(168, (index) => ({ tempC: index < 48 ? 20 : 30 })));
    const weather = buildFarmWeather(cached, new Date(NOW.getTime() + 2 * DAY_MS));
    expect(weather).toMatchObject({ fetchedAt: cached.fetchedAt, current: { tempC: 30 } });
    expect(weather.daily[0].date).toBe('2026-07-17');
  });

  it.each([
    [17, null],
    [18, 28],
  ])('gives a day of %i hours the maximum %s', (hourCount, expected) => {
    expect(buildWeather(buildHours(hourCount)).daily[0].maxTempC).toBe(expected);
  });

  it('keeps an unknown probability null and offers no spray window', () => {
    const day = buildToday((index) => ({ precipProbPct: null, precipMm: index === 0 ? 20 : 0 }));
    expect(day).toMatchObject({ precipMm: 20, precipProbPct: null, sprayWindows: [] });
  });

  it.each([
    [12, false],
    [12.1, true],
  ])('calls a forecast of %d hours outdated: %s', (ageHours, expected) => {
    expect(
      isForecastOutdated(NOW.toISOString(), new Date(NOW.getTime() + ageHours * HOUR_MS)),
    ).toBe(expected);
  });
});

describe('spray advisory', () => {
  it.each([
    [{ precipProbPct: 59 }, []],
    [{ precipProbPct: 60 }, ['rain']],
    [{ windKmh: 15 }, []],
    [{ windKmh: 15.1 }, ['wind']],
  ])('gives one hour of %o the reasons %j', (overrides, expected) => {
    expect(buildToday((index) => index === 14 && overrides)).toMatchObject({
      hasSprayAdvisory: expected.length > 0,
      sprayAdvisoryReasons: expected,
    });
  });

  it('limits windows to 06:00-18:00', () => {
    expect(listWindowHours()).toEqual([[6, 18]]);
  });

  it('drops a window shorter than 2 hours', () => {
    expect(listWindowHours((index) => ({ windKmh: [6, 7, 12].includes(index) ? 5 : 25 }))).toEqual([
      [6, 8],
    ]);
  });

  it.each([
    [0.49, 18],
    [0.5, 14],
  ])('with %d mm at 18:30 ends the window at %i:00', (precipMm, endHour) => {
    expect(listWindowHours((index) => index === 18 && { precipMm })).toEqual([[6, endHour]]);
  });
});

describe('getHourlyCondition', () => {
  it.each([
    ['sunny', 12, {}],
    ['clear_night', 22, {}],
    ['partly_cloudy', 12, { cloudCoverPct: 50 }],
    ['cloudy', 12, { cloudCoverPct: 90 }],
    ['windy', 12, { windKmh: 22 }],
    ['light_rain', 12, { precipMm: 0.5 }],
    ['rain', 12, { precipMm: 3 }],
    ['heavy_rain', 12, { precipMm: 12 }],
    [null, 12, { cloudCoverPct: null }],
  ])('returns %s at hour %i with %o', (expected, hourIndex, overrides) => {
    expect(getHourlyCondition(buildHours(24, () => overrides)[hourIndex])).toBe(expected);
  });
});

describe('isForecastShort', () => {
  it.each([
    [6 * 24, true],
    [6 * 24 + 5, true],
    [7 * 24, false],
  ])('for %d hours is %s', (hourCount, expected) => {
    expect(isForecastShort(buildFarmWeather({ hourly: buildHours(hourCount) }, NOW))).toBe(
      expected,
    );
  });
});

describe('getSprayOutlook', () => {
  const evening = new Date('2026-07-15T13:00:00Z');

  it.each([
    ['suitable', {}, NOW],
    ['windows_ended', {}, evening],
    ['do_not_spray', { windKmh: 16 }, NOW],
    ['rain_chance_unknown', { precipProbPct: null }, NOW],
    ['no_window', { precipMm: 0.2 }, NOW],
  ])('is %s for hours with %o', (expected, values, now) => {
    const [today] = buildFarmWeather({ hourly: buildHours(24, () => values) }, now).daily;
    expect(getSprayOutlook(today, now).verdict).toBe(expected);
  });
});
