import { beforeEach, describe, expect, it } from 'vitest';
import { deferPastQuietHours } from '..';
import { NOW, buildIrrigation } from '../../irrigation/__tests__/fixtures';
import { addDaysToNow, createAlertStore } from './alertStore';

let alerts, deliveryTimes, runRules;
beforeEach(() => {
  ({ alerts, deliveryTimes, runRules } = createAlertStore('irrigation'));
});

describe('irrigation alerts', () => {
  it.each([
    ['2026-07-15T18:29Z', '2026-07-15T18:31Z', 2],
    ['2026-07-15T23:59Z', '2026-07-16T00:01Z', 1],
  ])('counts runs at %s and %s as %i days', (firstTime, secondTime, expectedCount) => {
    runRules({ vwcPct: 18, now: new Date(firstTime) });
    runRules({ vwcPct: 18, now: new Date(secondTime) });
    expect(alerts).toHaveLength(expectedCount);
  });

  it.each([
    [15.6, 'warn'],
    [15.5, 'critical'],
  ])('rates VWC %d as %s', (vwcPct, expected) => {
    expect(runRules({ vwcPct }).severity).toBe(expected);
  });

  it('rates a forecast-based alert critical only from its second day', () => {
    runRules({ cropDay: 25 });
    runRules({ cropDay: 25, now: addDaysToNow(1) });
    expect(alerts.map(({ severity }) => severity)).toEqual(['warn', 'critical']);
  });

  it.each([
    [17.2, 18],
    [17.1, 17.1],
  ])('after a further reading of VWC %d shows VWC %d', (vwcPct, expected) => {
    runRules({ vwcPct: 18 });
    expect(runRules({ vwcPct }).calculationInputs.vwcPct).toBe(expected);
  });

  it('recomputes when a plot setting changes, whatever the quantity does', () => {
    runRules({ vwcPct: 18, plot: { irrigation: 'drip' } });
    expect(
      runRules({ vwcPct: 18, plot: { irrigation: 'drip', wettedAreaPct: 100 } }).calculationInputs
        .wettedAreaPct,
    ).toBe(100);
  });

  it('replaces a forecast-based result with a sensor result in place', () => {
    runRules();
    runRules({ vwcPct: 18 });
    expect(alerts).toMatchObject([{ dataSource: 'sensor', quantity: 206_397 }]);
  });

  it('resolves a sensor alert when the station is silent and the balance needs no water', () => {
    runRules({ vwcPct: 18, cropDay: 1 });
    expect(runRules({ vwcPct: 18, cropDay: 1, probeAgeHours: 3 }).isResolved).toBe(true);
  });

  it('resolves just above the refill point once rain is forecast', () => {
    runRules({ vwcPct: 21.9 });
    expect(runRules({ vwcPct: 22.5, forecast: { rainNext48hMm: 80 } }).isResolved).toBe(true);
  });

  it('gains the rain figure when a forecast arrives', () => {
    runRules({ vwcPct: 18, forecast: null });
    expect(runRules({ vwcPct: 18 }).calculationInputs.rainNext48hMm).toBe(0);
  });

  it.each([
    [null, [18, 30], 'soil_sensor'],
    [null, [18, 23], 'probe_check'],
    ['loam', [18, 23], 'soil_sensor'],
    ['loam', [25, 21], 'probe_check'],
  ])(
    "on %s soil, %j on the day of yesterday's irrigation gives %s",
    (soilType, values, expected) => {
      const recentProbeValues = values.map((vwcPct, index) => ({
        vwcPct,
        timeMs: addDaysToNow(-1).getTime() + index,
      }));
      const alert = runRules({
        vwcPct: 18,
        plot: { soilType },
        irrigations: [buildIrrigation(-1)],
        recentProbeValues,
      });
      expect(alert.calculationInputs.kind).toBe(expected);
    },
  );

  it.each([
    [23.9, false],
    [24, true],
  ])('at VWC %d is resolved: %s', (vwcPct, expected) => {
    runRules({ vwcPct: 18 });
    expect(runRules({ vwcPct }).isResolved).toBe(expected);
  });

  it('keeps the value and time that it was raised with when resolved', () => {
    runRules({ vwcPct: 18 });
    expect(runRules({ vwcPct: 30, now: addDaysToNow(0.1) }).calculationInputs).toMatchObject({
      vwcPct: 18,
      readingTs: NOW.toISOString(),
    });
  });

  it.each([
    ['rain is forecast', { forecast: { rainNext48hMm: 20 } }],
    ['the plot is harvested', { plot: { status: 'harvested' } }],
    ["the next day's alert replaces it", { now: addDaysToNow(1) }],
  ])('resolves when %s', (_name, options) => {
    runRules({ vwcPct: 18 });
    runRules({ vwcPct: 18, ...options });
    expect(alerts[0].isResolved).toBe(true);
  });

  it.each([
    ['read', false],
    ['dismissed', true],
    ['done', true],
  ])('when the cause returns, a %s alert stays resolved: %s', (state, expected) => {
    runRules({ vwcPct: 18 }).state = state;
    runRules({ vwcPct: 30 });
    expect(runRules({ vwcPct: 18 }).isResolved).toBe(expected);
  });

  it('asks to check a dry probe after watering, without a notification', () => {
    const alert = runRules({ vwcPct: 12, irrigations: [buildIrrigation(-1)] });
    expect(alert).toMatchObject({ quantity: null, calculationInputs: { kind: 'probe_check' } });
    expect(deliveryTimes).toEqual([]);
  });
});

describe('notification policy', () => {
  const NIGHT = new Date('2026-07-15T22:00+05:30');

  it('notifies a continuing cause every third day', () => {
    for (const dayCount of [0, 1, 2, 3, 4]) runRules({ vwcPct: 18, now: addDaysToNow(dayCount) });
    expect(deliveryTimes).toEqual([NOW, addDaysToNow(3)]);
  });

  it('notifies again when soil that was watered dries by the next day', () => {
    runRules({ vwcPct: 18 }).state = 'done';
    runRules({ vwcPct: 30 });
    runRules({ vwcPct: 18, now: addDaysToNow(1) });
    expect(deliveryTimes).toHaveLength(2);
  });

  it('notifies a rise to critical at night', () => {
    runRules({ vwcPct: 18 });
    runRules({ vwcPct: 12, now: NIGHT });
    expect(deliveryTimes).toEqual([NOW, NIGHT]);
  });

  it('defers a forecast-based rise to critical until morning', () => {
    runRules({ cropDay: 25 });
    runRules({ cropDay: 25, now: new Date('2026-07-16T00:15+05:30') });
    expect(deliveryTimes).toEqual([NOW, new Date('2026-07-16T06:00+05:30')]);
  });

  it('defers the critical alert that follows a probe check until morning', () => {
    const options = { vwcPct: 12, irrigations: [buildIrrigation(-1)] };
    runRules(options);
    runRules({ ...options, now: new Date('2026-07-16T00:15+05:30') });
    expect(deliveryTimes).toEqual([new Date('2026-07-16T06:00+05:30')]);
  });

  it('defers a warning at night until morning', () => {
    runRules({ vwcPct: 18, now: NIGHT });
    expect(deliveryTimes).toEqual([new Date('2026-07-16T06:00+05:30')]);
  });

  it.each([
    ['15T20:59', '15T20:59'],
    ['15T21:00', '16T06:00'],
    ['16T05:59', '16T06:00'],
    ['16T06:01', '16T06:01'],
  ])('defers %s to %s', (time, expected) => {
    expect(deferPastQuietHours(new Date(`2026-07-${time}+05:30`))).toEqual(
      new Date(`2026-07-${expected}+05:30`),
    );
  });
});
