import { describe, expect, it } from 'vitest';
import {
  addDays,
  buildIrrigationStatus,
  MINUTE_MS,
  resolveCurrentAdvice,
  sortAdviceByUrgency,
} from '../..';
import { buildConditions, buildIrrigation, NOW, TODAY } from './fixtures';

/** Resolves the status that the server calculated today from `server`, `daysLater` days on. */
function resolveAdvice({ server = {}, daysLater = 0, ...appInputs }) {
  const conditions = buildConditions(server);
  const status = { ...buildIrrigationStatus(conditions, new Map(), NOW), date: TODAY };
  return resolveCurrentAdvice(
    { ...conditions, status, alertDose: null, ...appInputs },
    addDays(TODAY, daysLater),
  );
}

function buildIrrigationLoggedAt(minuteOffset) {
  const updatedAt = new Date(NOW.getTime() + minuteOffset * MINUTE_MS).toISOString();
  return { ...buildIrrigation(0), updatedAt };
}

describe("advice from today's status", () => {
  it.each([
    ['water_now', { vwcPct: 18 }],
    ['wait_for_rain', { vwcPct: 14, forecast: { rainNext48hMm: 12 } }],
    ['next_watering', { vwcPct: 26 }],
    ['none_this_week', { vwcPct: 35 }],
    ['none_today', { vwcPct: 30, weatherDays: new Map() }],
    ['no_data', { weatherDays: new Map() }],
    ['not_sown', { cropDay: -3 }],
    ['dry_off', { cropDay: 140 }],
    ['watered_still_dry', { irrigations: [buildIrrigation(0, 1000)] }],
    ['watered_probe_dry', { vwcPct: 18, irrigations: [buildIrrigationLoggedAt(-1)] }],
    ['awaiting_reading', { vwcPct: 18, irrigations: [buildIrrigationLoggedAt(1)] }],
  ])('can be %s', (expectedKind, server) => {
    expect(resolveAdvice({ server }).kind).toBe(expectedKind);
  });

  it("gives the active alert's dose instead of its own", () => {
    const alertDose = { litres: 200_000, depthMm: 49.4, pumpMinutes: null };
    expect(resolveAdvice({ server: { vwcPct: 18 }, alertDose }).dose).toBe(alertDose);
  });

  it('is overridden by a watering that the server has not seen', () => {
    expect(resolveAdvice({ irrigations: [buildIrrigation(-1)] })).toMatchObject({
      kind: 'watered',
      date: addDays(TODAY, -1),
    });
  });

  it('ignores a watering dated in the future', () => {
    expect(resolveAdvice({ irrigations: [buildIrrigation(1)] }).kind).toBe('water_now');
  });
});

describe("advice from an earlier day's status", () => {
  it('never asks for the old dose', () => {
    expect(resolveAdvice({ server: { vwcPct: 18 }, daysLater: 1 })).toEqual({
      kind: 'probably_dry',
      date: TODAY,
      dose: null,
    });
  });

  it.each([
    [2, 'next_watering'],
    [3, 'probably_dry'],
  ])('after %i days turns a watering due in 3 days into %s', (daysLater, kind) => {
    expect(resolveAdvice({ server: { vwcPct: 26 }, daysLater })).toMatchObject({
      kind,
      date: addDays(TODAY, 3),
    });
  });

  it.each([
    [7, 'none_today'],
    [8, 'expired'],
  ])('after %i days turns a moist week into %s', (daysLater, expectedKind) => {
    expect(resolveAdvice({ server: { vwcPct: 35 }, daysLater }).kind).toBe(expectedKind);
  });

  it("is overridden by today's alert", () => {
    const alertDose = { litres: 80_000, depthMm: 19.8, pumpMinutes: null };
    expect(resolveAdvice({ server: { vwcPct: 35 }, daysLater: 2, alertDose }).kind).toBe(
      'water_now',
    );
  });
});

describe('advice without a status', () => {
  it('is unavailable', () => {
    expect(resolveAdvice({ status: null }).kind).toBe('unavailable');
  });
});

describe('sortAdviceByUrgency', () => {
  it('puts a dry plot before one that was just watered', () => {
    const items = ['watered', 'water_now'].map((kind) => ({ kind, date: TODAY }));
    expect(sortAdviceByUrgency(items).map(({ kind }) => kind)).toEqual(['water_now', 'watered']);
  });
});
