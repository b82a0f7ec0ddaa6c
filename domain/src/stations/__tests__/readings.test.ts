import { describe, expect, it } from 'vitest';
import { buildReadingSeries, cleanReadings, getChartWindow, serialSchema } from '../..';

const NOW = new Date('2026-07-15T10:20+05:30');
const cleanReading = (input) => cleanReadings([input], NOW).readings[0];

describe('cleanReadings', () => {
  it('defaults ts to now', () => {
    expect(cleanReading({}).timeMs).toBe(NOW.getTime());
  });

  it('keeps a null VWC null', () => {
    expect(cleanReading({ soilMoistureVwc: null }).soilMoistureVwc).toBeNull();
  });

  it('discards an impossible value and keeps the others', () => {
    expect(cleanReadings([{ rainMm: 1400, soilMoistureVwc: 18 }], NOW)).toMatchObject({
      readings: [{ rainMm: null, soilMoistureVwc: 18 }],
      discardedValues: [{ ts: NOW.toISOString(), field: 'rainMm', value: 1400 }],
    });
  });

  it.each([
    ['soilMoistureVwc', 0, 100],
    ['rhPct', 0, 100],
    ['leafWetness', 0, 15],
    ['rainMm', 0, 500],
    ['airTempC', -30, 70],
    ['soilTempC', -30, 70],
    ['leafTempC', -30, 70],
  ])('accepts %s from %i to %i', (field, min, max) => {
    const values = [min - 0.1, min, max, max + 0.1].map(
      (value) => cleanReading({ [field]: value })[field],
    );
    expect(values).toEqual([null, min, max, null]);
  });

  it.each([
    [0.24, 0],
    [0.6, 0.5],
    [1.749, 1.5],
    [0.35 - 0.1, 0.25],
    [0.74999994, 0.75],
  ])('floors %d mm of rain to %d', (rainMm, expected) => {
    expect(cleanReading({ rainMm }).rainMm).toBe(expected);
  });

  it.each([
    '2026-07-15T04:30Z',
    '2026-07-15T10:00:00+0530',
    '2026-07-15 09:30:00+05',
    '20260715T043000Z',
  ])('accepts the ts format %s', (ts) => {
    expect(cleanReading({ ts }).timeMs).toBe(Date.parse('2026-07-15T04:30Z'));
  });

  it('accepts a ts 5 minutes ahead, as UTC', () => {
    expect(cleanReading({ ts: '2026-07-15T10:25:00+05:30' }).timeMs).toBe(
      Date.parse('2026-07-15T04:55Z'),
    );
  });

  it.each(['2026-07-15T10:25:01+05:30', '1970-01-01T00:10:00Z'])(
    'discards a reading at %s',
    (ts) => {
      expect(cleanReadings([{ ts, rhPct: 50 }], NOW)).toEqual({
        readings: [],
        discardedValues: [{ ts, field: 'ts', value: ts }],
      });
    },
  );
});

describe('serialSchema', () => {
  it('ignores case, surrounding spaces and the script of digits', () => {
    expect(serialSchema.parse(' rm–२०४१८ ')).toBe('RM-20418');
  });
});

describe('buildReadingSeries', () => {
  it('aligns intervals to the clock in India', () => {
    expect(getChartWindow('24h', NOW).startMs).toBe(Date.parse('2026-07-14T10:00+05:30'));
  });

  it('leaves an interval without readings as a gap', () => {
    const window = getChartWindow('24h', NOW);
    const { items } = buildReadingSeries(window, [{ startMs: window.startMs, rainMm: 0 }]);
    expect(items.map(({ rainMm }) => rainMm)).toEqual([0, ...Array(24).fill(null)]);
  });
});
