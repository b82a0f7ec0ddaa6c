import { describe, expect, it } from 'vitest';
import { HOUR_MS, findInfectionRisk } from '../..';
import { NOW, buildCanopyReadings, buildPestRule } from '../../irrigation/__tests__/fixtures';
import { buildHours } from '../../weather/__tests__/fixtures';

const { condition } = buildPestRule('rust');
const findSource = (readings, forecastHours = []) =>
  findInfectionRisk(condition, readings, forecastHours, NOW)?.source ?? null;
const subtractHours = (hourCount) => new Date(NOW.getTime() - hourCount * HOUR_MS);

describe('findInfectionRisk', () => {
  it.each([
    [6, {}, 'sensor'],
    [5.5, {}, null],
    [6, { leafWetness: 8 }, null],
    [6, { leafWetness: 8.1 }, 'sensor'],
    [6, { airTempC: 19.9 }, null],
    [6, { airTempC: 20 }, 'sensor'],
    [6, { airTempC: 30 }, 'sensor'],
    [6, { airTempC: 30.1 }, null],
    [7, { leafWetness: null }, null],
    [7, { airTempC: null }, null],
  ])('gives %d wet hours with %o the source %s', (durationHours, values, expected) => {
    expect(findSource(buildCanopyReadings(durationHours, values))).toBe(expected);
  });

  it.each([
    [1, 'sensor'],
    [1.02, null],
  ])('gives a run with a gap of %d hours the source %s', (gapHours, expected) => {
    expect(
      findSource([
        ...buildCanopyReadings(3, {}, subtractHours(3 + gapHours)),
        ...buildCanopyReadings(3),
      ]),
    ).toBe(expected);
  });

  it('ends a run at one dry reading', () => {
    const readings = buildCanopyReadings(10);
    readings[10].leafWetness = 2;
    expect(findSource(readings)).toBeNull();
  });

  it.each([
    [18, 'sensor'],
    [18.5, null],
  ])('gives a 6-hour run that ended %d hours ago the source %s', (ageHours, expected) => {
    const dryReadings = buildCanopyReadings(17, { leafWetness: 0 });
    expect(
      findSource([...buildCanopyReadings(6, {}, subtractHours(ageHours)), ...dryReadings]),
    ).toBe(expected);
  });

  it('does not use readings whose newest is 2 hours old', () => {
    expect(findSource(buildCanopyReadings(8, {}, subtractHours(2)))).toBeNull();
  });

  it.each([
    [6, { rhPct: 90 }, 'forecast'],
    [6, { precipMm: 0.1 }, 'forecast'],
    [6, { rhPct: 89 }, null],
    [5, { rhPct: 90 }, null],
  ])('gives %i forecast hours of %o the source %s', (hourCount, overrides, expected) => {
    expect(
      findSource(
        [],
        buildHours(10, (index) => index < hourCount && overrides),
      ),
    ).toBe(expected);
  });

  it('prefers fresh dry leaves to a humid forecast', () => {
    expect(
      findSource(
        buildCanopyReadings(8, { leafWetness: 1 }),
        buildHours(10, () => ({ rhPct: 95 })),
      ),
    ).toBeNull();
  });
});
