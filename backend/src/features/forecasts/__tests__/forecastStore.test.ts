import { DAY_MS, HOUR_MS } from '@ritumitra/domain';
import range from 'lodash/range.js';
import { describe, expect, it } from 'vitest';
import { findForecasts, storeForecasts } from '..';
import { openCleanDatabase } from '../../../__tests__/support';

const NOW = new Date('2026-07-15T04:00:00Z');
const FARM = { id: 'farm', lat: 20.01, lon: 73.79 };

function buildForecast({ lat = FARM.lat, hourOffsets = range(48), ...values } = {}) {
  const hourly = hourOffsets.map((hourOffset) => ({
    time: new Date(NOW.getTime() + hourOffset * HOUR_MS).toISOString(),
    tempC: 28.5,
    rhPct: 60,
    precipMm: 0.25,
    precipProbPct: 10,
    windKmh: 8,
    cloudCoverPct: null,
    ...values,
  }));
  return { lat, lon: FARM.lon, elevationM: 500, hourly };
}

async function createStore(...forecasts) {
  const database = await openCleanDatabase();
  if (forecasts.length > 0) await storeForecasts(database, forecasts, NOW);
  return {
    database,
    findCell: async () => (await findForecasts(database, [FARM], NOW)).get(FARM.id),
  };
}

describe('the forecast store', () => {
  it('returns the hours that it stored', async () => {
    const { findCell } = await createStore(buildForecast());
    expect((await findCell()).hourly).toEqual(buildForecast().hourly);
  });

  it('gives a farm the nearest cell that is current', async () => {
    const { findCell } = await createStore(
      buildForecast({ hourOffsets: [-2, -1] }),
      buildForecast({ lat: 19.9, tempC: 10 }),
      buildForecast({ lat: 20.1, tempC: 20 }),
    );
    expect((await findCell()).hourly[0].tempC).toBe(20);
  });

  it('gives a farm no cell that is over 25 km away', async () => {
    const { findCell } = await createStore(buildForecast({ lat: 20.3 }));
    expect(await findCell()).toBeUndefined();
  });

  it('returns the same hourly array while a cell is unchanged', async () => {
    const { findCell } = await createStore(buildForecast());
    expect((await findCell()).hourly).toBe((await findCell()).hourly);
  });

  it('returns new values after a cached cell is written', async () => {
    const { database, findCell } = await createStore(buildForecast());
    await findCell();
    await storeForecasts(database, [buildForecast({ tempC: 35 })], NOW);
    expect((await findCell()).hourly[0].tempC).toBe(35);
  });

  it('keeps the hours of every concurrent write to a new cell', async () => {
    const { database, findCell } = await createStore();
    await Promise.all(
      range(10).map((hourOffset) =>
        storeForecasts(database, [buildForecast({ hourOffsets: [hourOffset] })], NOW),
      ),
    );
    expect((await findCell()).hourly).toHaveLength(10);
  });

  it('does not count past hours as a newer forecast', async () => {
    const { database, findCell } = await createStore(buildForecast());
    await storeForecasts(
      database,
      [buildForecast({ hourOffsets: [1] })],
      new Date(NOW.getTime() + DAY_MS),
    );
    expect((await findCell()).fetchedAt).toEqual(NOW);
  });

  it('keeps a summary of each day', async () => {
    const { findCell } = await createStore(buildForecast());
    expect((await findCell()).days).toMatchObject([
      { date: '2026-07-15', maxTempC: null, precipMm: 3.75 },
      { date: '2026-07-16', maxTempC: 28.5, precipMm: 6 },
      { date: '2026-07-17', maxTempC: null, precipMm: 2.25 },
    ]);
  });
});
