import { gunzipSync } from 'node:zlib';
import { DAY_MS, farmWeatherSchema, HOUR_MS } from '@ritumitra/domain';
import { describe, expect, it } from 'vitest';
import { logForecastStatus } from '..';
import { createFarm, createTestServer, START_TIME } from '../../../__tests__/support';

async function createWeatherFarm() {
  const api = await createTestServer();
  api.forecastFeed.getOverrides = ({ hour }) => ({ tempC: hour, precipMm: 0.5 });
  const farmer = await api.createUser();
  const farm = await createFarm(farmer);
  const url = `/farms/${farm.id}/weather`;
  return { ...api, farmer, farm, url, getWeather: async () => (await farmer.get(url)).body };
}

describe('GET /farms/:id/weather', () => {
  it('returns current values and 7 days as soon as the farm is saved', async () => {
    const { getWeather } = await createWeatherFarm();
    const weather = await getWeather();
    expect(weather.current).toMatchObject({ tempC: 10, rainTodayMm: 5 });
    expect(weather.daily).toHaveLength(7);
  });

  it('returns exactly the fields of its documented schema', async () => {
    const weather = await (await createWeatherFarm()).getWeather();
    expect(farmWeatherSchema.parse(weather)).toEqual(weather);
  });

  it('follows the clock between refreshes', async () => {
    const { getWeather, clock } = await createWeatherFarm();
    await getWeather();
    clock.advanceTime(HOUR_MS);
    expect(await getWeather()).toMatchObject({ fetchedAt: START_TIME, current: { tempC: 11 } });
  });

  it("returns the new location's weather after the farm is moved", async () => {
    const { getWeather, farmer, farm, forecastFeed, clock } = await createWeatherFarm();
    await getWeather();
    forecastFeed.getOverrides = () => ({ tempC: 40 });
    clock.advanceTime(1000);
    await farmer.put(`/farms/${farm.id}`, { ...farm, lat: 26, updatedAt: clock.now() });
    expect((await getWeather()).current.tempC).toBe(40);
  });

  it('sends the same weather in under 4 kB to a client that accepts gzip', async () => {
    const { server, farmer, url, getWeather } = await createWeatherFarm();
    const headers = { authorization: `Bearer ${farmer.token}`, 'accept-encoding': 'br, gzip' };
    const { rawPayload } = await server.inject({ url, headers });
    expect(JSON.parse(gunzipSync(rawPayload))).toEqual(await getWeather());
    expect(rawPayload.length).toBeLessThan(4000);
  });

  it("returns 404 for another user's farm, even when the reply is cached", async () => {
    const { getWeather, createUser, url } = await createWeatherFarm();
    await getWeather();
    expect((await (await createUser()).get(url)).status).toBe(404);
  });

  it('returns 503 after the stored forecast has ended', async () => {
    const { farmer, url, clock } = await createWeatherFarm();
    clock.advanceTime(8 * DAY_MS);
    expect(await farmer.get(url)).toMatchObject({
      status: 503,
      body: { code: 'forecast_unavailable' },
    });
  });
});

describe('the forecast status', () => {
  it.each([
    [12, { state: 'current', currentCellCount: 1, outdatedCellCount: 0 }],
    [13, { state: 'outdated', currentCellCount: 1, outdatedCellCount: 1 }],
    [8 * 24, { state: 'missing', currentCellCount: 0, outdatedCellCount: 0 }],
  ])('%d hours after a fetch is %o', async (elapsedHourCount, expected) => {
    const { clock, createUser } = await createWeatherFarm();
    clock.advanceTime(elapsedHourCount * HOUR_MS);
    const { body } = await (await createUser('admin')).get('/admin/forecast-status');
    expect(body).toEqual({
      isFeedConfigured: true,
      newestFetchedAt: START_TIME,
      storedCellCount: 1,
      ...expected,
    });
  });

  it('logs the remedy when there is neither a feed nor a forecast', async () => {
    const { context, logLines } = await createTestServer({ forecastFeed: null });
    await logForecastStatus(context);
    expect(logLines.at(-1)).toContain('set FORECAST_FEED_URL or run import-forecast');
  });
});
