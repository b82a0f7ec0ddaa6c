import { describe, expect, it } from 'vitest';
import { buildSampleAlert } from '..';
import {
  CROP,
  NOW,
  NUTRITION_RULE,
  TODAY,
  buildCanopyReadings,
  buildPestRule,
  buildRule,
} from '../../irrigation/__tests__/fixtures';
import { buildHours } from '../../weather/__tests__/fixtures';
import { addDaysToNow, createAlertStore } from './alertStore';

const RUST = buildPestRule('rust');
const BLIGHT = buildPestRule('blight', { minTempC: 10, maxTempC: 20 });
const THRIPS = buildPestRule('thrips', { trigger: 'stage_start' });
const HUMID_FORECAST = { last24Hours: buildHours(10, () => ({ rhPct: 95 })) };
const HEAVY_RAIN = { kind: 'heavy_rain', date: '2026-07-16', value: 80 };

const listPestKeys = (alert) => alert.calculationInputs.threats.map(({ pestKey }) => pestKey);

describe('pest alerts', () => {
  it("adds a second disease to the day's alert", () => {
    const { alerts, runRules } = createAlertStore('pest', { rules: [BLIGHT, RUST] });
    runRules({ canopyReadings: buildCanopyReadings(7, { airTempC: 18 }) });
    runRules({ canopyReadings: buildCanopyReadings(7, { airTempC: 22 }) });
    expect(alerts.map(listPestKeys)).toEqual([['blight', 'rust']]);
  });

  it('replaces forecast evidence with sensor evidence', () => {
    const { alerts, runRules } = createAlertStore('pest', {
      rules: [RUST],
      forecast: HUMID_FORECAST,
    });
    runRules();
    runRules({ canopyReadings: buildCanopyReadings(7) });
    expect(alerts).toMatchObject([{ dataSource: 'sensor' }]);
  });

  it('repeats a forecast-based disease every 5 days', () => {
    const { alerts, runRules } = createAlertStore('pest', {
      rules: [RUST],
      forecast: HUMID_FORECAST,
    });
    for (const dayCount of [0, 1, 4, 5, 6]) runRules({ now: addDaysToNow(dayCount) });
    expect(alerts).toMatchObject([
      { date: TODAY, isResolved: true },
      { date: '2026-07-20', isResolved: false },
    ]);
  });

  it('raises no forecast-based repeat for a risk that ends within quiet hours', () => {
    const { runRules } = createAlertStore('pest', { rules: [RUST], forecast: HUMID_FORECAST });
    runRules();
    runRules({ now: new Date('2026-07-20T00:15+05:30') });
    runRules({ now: new Date('2026-07-20T05:15+05:30'), forecast: {} });
    expect(runRules({ now: addDaysToNow(6) })).toMatchObject({
      date: '2026-07-21',
      isResolved: false,
    });
  });

  it.each([
    ['15T10:00', 1],
    ['16T02:00', 2],
  ])('after Done, a wet run that ended at %s makes %i alerts', (endTime, expectedCount) => {
    const { alerts, runRules } = createAlertStore('pest', { rules: [RUST] });
    runRules({ canopyReadings: buildCanopyReadings(7) }).state = 'done';
    const now = new Date('2026-07-16T02:30+05:30');
    const wetReadings = buildCanopyReadings(7, {}, new Date(`2026-07-${endTime}+05:30`));
    runRules({
      now,
      canopyReadings: [...wetReadings, ...buildCanopyReadings(0, { leafWetness: 0 }, now)],
    });
    expect(alerts).toHaveLength(expectedCount);
  });

  it('does not notify the second wet night in a row after Done', () => {
    const { alerts, deliveryTimes, runRules } = createAlertStore('pest', { rules: [RUST] });
    runRules({ canopyReadings: buildCanopyReadings(7) }).state = 'done';
    runRules({ now: addDaysToNow(0.9) });
    runRules({ now: addDaysToNow(1), canopyReadings: buildCanopyReadings(7, {}, addDaysToNow(1)) });
    expect(alerts).toHaveLength(2);
    expect(deliveryTimes).toEqual([NOW]);
  });

  it('raises one info alert for an insect at the start of its stage', () => {
    const { alerts, runRules } = createAlertStore('pest', { rules: [THRIPS], cropDay: 0 });
    for (const dayCount of [0, 1, 6]) runRules({ now: addDaysToNow(dayCount) });
    expect(alerts).toMatchObject([{ severity: 'info', dataSource: 'calendar', isResolved: false }]);
  });

  it('keeps an insect alert active beside a later disease alert', () => {
    const { alerts, runRules } = createAlertStore('pest', { rules: [THRIPS, RUST], cropDay: 0 });
    runRules();
    runRules({ now: addDaysToNow(1), forecast: HUMID_FORECAST });
    expect(alerts.filter(({ isResolved }) => !isResolved).map(listPestKeys)).toEqual([
      ['thrips'],
      ['rust'],
    ]);
  });

  it('ignores the rules of another stage', () => {
    expect(
      createAlertStore('pest').runRules({ rules: [RUST], cropDay: 50, forecast: HUMID_FORECAST }),
    ).toBeUndefined();
  });
});

describe('nutrition alerts', () => {
  const createStore = () => createAlertStore('nutrition', { rules: [NUTRITION_RULE], cropDay: 0 });

  it.each([
    [-1, 0],
    [0, 1],
    [7, 1],
    [8, 0],
  ])('on day %i of the stage raises %i', (cropDay, expectedCount) => {
    const { alerts, runRules } = createStore();
    runRules({ cropDay });
    expect(alerts).toHaveLength(expectedCount);
  });

  it("does not repeat the stage's alert when its dose changes", () => {
    const { alerts, deliveryTimes, runRules } = createStore();
    for (const dayCount of [0, 1, 5]) {
      runRules({ now: addDaysToNow(dayCount), plot: { areaAcres: 1 + dayCount } });
    }
    expect(alerts).toHaveLength(1);
    expect(deliveryTimes).toEqual([NOW]);
  });

  it('says to wait only until the heavy rain has passed', () => {
    const { runRules } = createStore();
    expect(
      runRules({ forecast: { hazards: [HEAVY_RAIN] } }).calculationInputs.isHeavyRainAhead,
    ).toBe(true);
    expect(runRules({ now: addDaysToNow(3) }).calculationInputs.isHeavyRainAhead).toBe(false);
  });

  it('notifies once when the wait for heavy rain ends', () => {
    const { deliveryTimes, runRules } = createStore();
    runRules({ forecast: { hazards: [HEAVY_RAIN] } });
    for (const dayCount of [2, 3]) runRules({ now: addDaysToNow(dayCount) });
    expect(deliveryTimes).toEqual([NOW, addDaysToNow(2)]);
  });

  it.each([
    [7, 1],
    [20, 2],
  ])('with the sowing date moved %i days later raises %i in all', (dayCount, expectedCount) => {
    const { alerts, runRules } = createStore();
    runRules().state = 'dismissed';
    runRules({ cropDay: -dayCount, now: addDaysToNow(dayCount) });
    expect(alerts).toHaveLength(expectedCount);
  });

  it('resolves when the stage ends', () => {
    const { runRules } = createStore();
    runRules();
    expect(runRules({ now: addDaysToNow(50) }).isResolved).toBe(true);
  });
});

describe('weather alerts', () => {
  it('notifies a new kind of hazard while another continues', () => {
    const { deliveryTimes, runRules } = createAlertStore('weather');
    runRules({ forecast: { hazards: [HEAVY_RAIN] } });
    runRules({
      now: addDaysToNow(1),
      forecast: { hazards: [HEAVY_RAIN, { ...HEAVY_RAIN, kind: 'wind' }] },
    });
    expect(deliveryTimes).toHaveLength(2);
  });
});

describe('buildSampleAlert', () => {
  it.each([
    ['soil_sensor', buildRule('irrigation')],
    ['pest', BLIGHT],
    ['pest', THRIPS],
    ['nutrition', NUTRITION_RULE],
  ])('previews a %s alert', (expectedKind, rule) => {
    expect(buildSampleAlert(rule, CROP, NOW).calculationInputs.kind).toBe(expectedKind);
  });

  it('returns null for an invalid rule', () => {
    expect(buildSampleAlert({ ...NUTRITION_RULE, quantityFormula: '1 +' }, CROP, NOW)).toBeNull();
  });
});
