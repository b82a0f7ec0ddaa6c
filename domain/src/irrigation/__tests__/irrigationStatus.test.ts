import { describe, expect, it } from 'vitest';
import {
  buildIrrigationStatus,
  calculateDrumFlowLpm,
  classifySoilMoisture,
  sortStatusesByUrgency,
} from '..';
import { NOW, TODAY, buildConditions, buildIrrigation } from './fixtures';

const getStatus = (options, probeMeans = new Map()) =>
  buildIrrigationStatus(buildConditions(options), probeMeans, NOW);

describe('with a probe', () => {
  it('asks for 206,397 L on one acre at 18%', () => {
    expect(getStatus({ vwcPct: 18 })).toMatchObject({
      status: 'water_now',
      dataSource: 'sensor',
      dose: { litres: 206_397, depthMm: 51, pumpMinutes: null },
    });
  });

  it('uses the default thresholds in a stage without a rule', () => {
    expect(getStatus({ vwcPct: 18, rules: [] }).dose.litres).toBe(206_397);
  });

  it.each([
    [21.9, 'water_now'],
    [22, 'next_watering'],
  ])('at VWC %d says %s', (vwcPct, expected) => {
    expect(getStatus({ vwcPct }).status).toBe(expected);
  });

  it.each([
    [4.99, 'water_now'],
    [5, 'wait_for_rain'],
    [null, 'water_now'],
  ])('with %s mm ahead says %s', (rainNext48hMm, expected) => {
    expect(getStatus({ vwcPct: 18, forecast: { rainNext48hMm } }).status).toBe(expected);
  });

  it('shows dry soil and the rain that the alert waits for', () => {
    expect(getStatus({ vwcPct: 14, forecast: { rainNext48hMm: 12 } })).toMatchObject({
      status: 'wait_for_rain',
      cause: 'soil_dry',
      vwcPct: 14,
      rainNext48hMm: 12,
    });
  });

  it.each([
    [1.99, 'sensor'],
    [2, 'forecast'],
  ])('with a value %d hours old uses the %s', (probeAgeHours, expected) => {
    expect(getStatus({ vwcPct: 18, probeAgeHours }).dataSource).toBe(expected);
  });

  it.each([
    [1.9, true, 'forecast'],
    [2, false, 'sensor'],
  ])('at VWC %d reports a fault: %s', (vwcPct, hasProbeFault, dataSource) => {
    expect(getStatus({ vwcPct })).toMatchObject({ hasProbeFault, dataSource });
  });

  it('ignores the probe on a plot that it does not describe', () => {
    expect(getStatus({ vwcPct: 18, plot: { usesSoilMoistureSensor: false } }).dataSource).toBe(
      'forecast',
    );
  });

  it.each([
    ['black', 29],
    ['loam', 22],
    ['red', 17],
    ['sandy', 10.75],
  ])('gives %s soil the refill point %d', (soilType, expected) => {
    expect(getStatus({ vwcPct: 18, plot: { soilType } }).refillPointPct).toBe(expected);
  });

  it('scales a drip dose by the wetted share', () => {
    expect(
      getStatus({ vwcPct: 18, plot: { irrigation: 'drip', wettedAreaPct: 40 } }).dose.litres,
    ).toBe(82_559);
  });

  it('adds 50 mm of standing water for a ponded crop', () => {
    expect(getStatus({ vwcPct: 18, waterUse: { isPonded: true } }).dose.depthMm).toBe(101);
  });

  it.each([
    [0, 'watered_probe_dry'],
    [-1, 'watered_probe_dry'],
    [-2, 'soil_dry'],
    [1, 'soil_dry'],
  ])('with an irrigation on day %i gives the cause %s', (dayOffset, expected) => {
    expect(getStatus({ vwcPct: 18, irrigations: [buildIrrigation(dayOffset)] }).cause).toBe(
      expected,
    );
  });

  it.each([
    [31.9, 'moist'],
    [32, 'at_field_capacity'],
  ])('classifies VWC %d as %s', (vwcPct, expected) => {
    expect(classifySoilMoisture(buildConditions({ vwcPct }), TODAY, NOW)).toBe(expected);
  });

  it('does not predict the next watering without weather', () => {
    expect(getStatus({ vwcPct: 25, weatherDays: new Map() }).cause).toBe('no_forecast');
  });
});

describe('without a probe', () => {
  it('predicts the day on which the depletion reaches the refill point', () => {
    expect(getStatus({ cropDay: 5 })).toMatchObject({
      status: 'next_watering',
      nextWateringDate: '2026-07-18',
      dose: { depthMm: 20 },
    });
  });

  it('asks for the depletion once it is reached', () => {
    expect(getStatus({ cropDay: 8 })).toMatchObject({
      status: 'water_now',
      dose: { litres: 80_940 },
    });
  });

  it.each([
    [{}, 50],
    [{ plot: { irrigation: 'drip', wettedAreaPct: 70 } }, 35],
    [{ waterUse: { isPonded: true } }, 100],
  ])('caps the dose of %o at %d mm', (options, expected) => {
    expect(getStatus({ cropDay: 100, ...options }).dose.depthMm).toBe(expected);
  });

  it('needs no water this week when rain refills the soil', () => {
    expect(getStatus({ cropDay: 3, rainByDate: { '2026-07-18': 30 } })).toMatchObject({
      status: 'none_needed',
      cause: 'soil_moist',
    });
  });

  it('says that the need is unknown without weather', () => {
    expect(getStatus({ weatherDays: new Map() })).toMatchObject({ cause: 'no_data', vwcPct: null });
  });
});

describe('the crop calendar', () => {
  it.each([
    [-1, 'not_sown'],
    [0, 'soil_dry'],
    [134, 'soil_dry'],
    [135, 'dry_off'],
  ])('gives day %i the cause %s', (cropDay, expected) => {
    expect(getStatus({ vwcPct: 18, cropDay }).cause).toBe(expected);
  });

  it('keeps advising past its end for a crop without a dry-off', () => {
    expect(getStatus({ vwcPct: 18, cropDay: 151, waterUse: { dryOffDays: 0 } })).toMatchObject({
      status: 'water_now',
      isPastCalendar: true,
    });
  });
});

describe('pump', () => {
  it.each([
    ['flood', 1147],
    ['sprinkler', 917],
    ['drip', 764],
    ['rainfed', null],
  ])('runs %s irrigation for %s minutes', (irrigation, expected) => {
    expect(getStatus({ vwcPct: 18, plot: { irrigation, pumpFlowLpm: 300 } }).dose.pumpMinutes).toBe(
      expected,
    );
  });

  it('derives its flow from the time to fill a drum', () => {
    expect(calculateDrumFlowLpm(40)).toBe(300);
  });
});

describe('outlook', () => {
  it('runs from 14 days ago to 7 days ahead', () => {
    const { outlook } = getStatus();
    expect(outlook[0].date).toBe('2026-07-01');
    expect(outlook.at(-1).date).toBe('2026-07-22');
  });

  it("holds each day's probe mean, rain and irrigation", () => {
    const options = {
      vwcPct: 25,
      rainByDate: { '2026-07-12': 3 },
      irrigations: [buildIrrigation(-3, 40_470)],
    };
    expect(getStatus(options, new Map([['2026-07-12', 31]])).outlook).toContainEqual({
      date: '2026-07-12',
      vwcPct: 31,
      rainMm: 3,
      irrigationMm: 10,
    });
  });

  it("counts an irrigation without a quantity as 50 mm in the season's total", () => {
    expect(getStatus({ irrigations: [buildIrrigation(-2)] }).seasonLitres).toBe(202_350);
  });

  it("totals the season's logged litres", () => {
    expect(
      getStatus({ irrigations: [buildIrrigation(-9, 1000), buildIrrigation(-2, 500)] })
        .seasonLitres,
    ).toBe(1500);
  });
});

describe('sortStatusesByUrgency', () => {
  it('puts the driest plot that needs water first', () => {
    const statuses = [35, 20, 24, 12].map((vwcPct) => getStatus({ vwcPct }));
    expect(sortStatusesByUrgency(statuses).map(({ vwcPct }) => vwcPct)).toEqual([12, 20, 24, 35]);
  });
});
