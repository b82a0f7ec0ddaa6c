import { HOUR_MS } from '../..';

/** 10:00 on Wednesday 15 July 2026 in India. */
export const NOW = new Date('2026-07-15T04:30:00Z');
export const TODAY = '2026-07-15';

/** 00:30 today in India, so hour index 9 is 09:30 and index 24 starts tomorrow. */
const FIRST_HOUR_MS = Date.parse('2026-07-14T19:00:00Z');

/** Returns calm, dry hours from the start of today, changed by `getOverrides(index)`. */
export function buildHours(hourCount, getOverrides = () => ({})) {
  return Array.from({ length: hourCount }, (_, index) => ({
    time: new Date(FIRST_HOUR_MS + index * HOUR_MS).toISOString(),
    tempC: 28,
    rhPct: 60,
    precipMm: 0,
    precipProbPct: 10,
    windKmh: 8,
    cloudCoverPct: 10,
    ...getOverrides(index),
  }));
}
