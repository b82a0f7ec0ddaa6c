import { describe, expect, it } from 'vitest';
import { addDays, getDayOfYear, getIndiaDayStart, getSeasonYear, toIndiaDate } from '..';

describe('toIndiaDate', () => {
  it.each([
    ['2026-12-31T18:29:00Z', '2026-12-31'],
    ['2026-12-31T18:31:00Z', '2027-01-01'],
    ['2026-12-31T23:59:00Z', '2027-01-01'],
    ['2027-01-01T00:01:00Z', '2027-01-01'],
  ])('maps %s to %s', (instant, expected) => {
    expect(toIndiaDate(new Date(instant))).toBe(expected);
  });
});

describe('day arithmetic', () => {
  it('starts a day at 18:30 UTC of the previous day', () => {
    expect(getIndiaDayStart('2026-07-05').toISOString()).toBe('2026-07-04T18:30:00.000Z');
  });

  it('adds days across a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  it('numbers 31 December of a leap year 366', () => {
    expect(getDayOfYear('2028-12-31')).toBe(366);
  });
});

describe('getSeasonYear', () => {
  it('assigns Rabi sown in January to the previous year', () => {
    expect(getSeasonYear('rabi', '2027-01-05')).toBe(2026);
  });

  it('assigns Zaid to the year of sowing', () => {
    expect(getSeasonYear('zaid', '2027-03-05')).toBe(2027);
  });
});
