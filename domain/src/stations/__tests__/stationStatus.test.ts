import { describe, expect, it } from 'vitest';
import { getStationStatus } from '..';
import { MINUTE_MS } from '../../dates';

const now = new Date('2026-07-15T06:00:00Z');

describe('getStationStatus', () => {
  it.each([
    [29, 'online'],
    [30, 'stale'],
    [360, 'stale'],
    [361, 'offline'],
  ])('reports a station last seen %d minutes ago as %s', (ageMinutes, expected) => {
    const lastSeen = new Date(now.getTime() - ageMinutes * MINUTE_MS);
    expect(getStationStatus(lastSeen, now)).toBe(expected);
  });

  it('reports a station without readings as offline', () => {
    expect(getStationStatus(null, now)).toBe('offline');
  });
});
