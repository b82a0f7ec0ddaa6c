import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getCellCenter, getCellId, listNearbyCellIds, listServedCellIds } from '..';

describe('the forecast grid', () => {
  it.each([
    [
      { lat: 20.04, lon: 73.76 },
      { lat: 20, lon: 73.8 },
    ],
    [
      { lat: -0.06, lon: -179.99 },
      { lat: -0.1, lon: -180 },
    ],
  ])('puts %o in the cell centred on %o', (location, expectedCenter) => {
    expect(getCellCenter(getCellId(location))).toEqual(expectedCenter);
  });

  it("lists a location's own cell first", () => {
    const location = { lat: 20.04, lon: 73.76 };
    expect(listNearbyCellIds(location)[0]).toBe(getCellId(location));
  });

  it.each([
    [20.22, true],
    [20.23, false],
  ])('from latitude %d, a cell at latitude 20 is within 25 km: %s', (lat, expected) => {
    expect(listNearbyCellIds({ lat, lon: 74 }).includes(getCellId({ lat: 20, lon: 74 }))).toBe(
      expected,
    );
  });

  it('counts a farm anywhere in India as served by each cell that it can use', () => {
    const locationInIndia = fc.record({
      lat: fc.integer({ min: 6000, max: 37_500 }).map((value) => value / 1000),
      lon: fc.integer({ min: 68_000, max: 97_500 }).map((value) => value / 1000),
    });
    const property = fc.property(locationInIndia, (farm) => {
      for (const cellId of listNearbyCellIds(farm)) {
        expect(listServedCellIds(cellId)).toContain(getCellId(farm));
      }
    });
    fc.assert(property, { seed: 1 });
  });
});
