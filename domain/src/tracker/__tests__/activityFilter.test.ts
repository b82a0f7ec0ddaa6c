import { describe, expect, it } from 'vitest';
import { filterActivities } from '..';

const ACTIVITIES = [
  { id: 1, plotId: 'north', type: 'weeding', date: '2026-12-31' },
  { id: 2, plotId: 'north', type: 'sowing', date: '2027-01-01' },
  { id: 3, plotId: 'south', type: 'weeding', date: '2027-01-02' },
];

describe('filterActivities', () => {
  it.each([
    [{}, [1, 2, 3]],
    [{ plotId: 'north' }, [1, 2]],
    [{ type: 'weeding' }, [1, 3]],
    [{ year: 2027 }, [2, 3]],
    [{ type: 'weeding', year: 2027 }, [3]],
  ])('with %j keeps %j', (filter, expectedIds) => {
    expect(filterActivities(ACTIVITIES, filter).map(({ id }) => id)).toEqual(expectedIds);
  });
});
