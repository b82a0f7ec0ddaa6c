import { HOUR_MS } from '@ritumitra/domain';
import { describe, expect, it, vi } from 'vitest';
import {
  createFarm,
  createPlot,
  createTestServer,
  listItems,
  START_TIME,
} from '../../../__tests__/support';

async function createFeedServer() {
  const api = await createTestServer();
  const farmer = await api.createUser();
  return {
    ...api,
    farmer,
    fetchFixedForecasts: api.forecastFeed.fetchForecasts.bind(api.forecastFeed),
    fetchSpy: vi.spyOn(api.forecastFeed, 'fetchForecasts'),
    runRefresh: () => api.runJob('refresh-forecasts'),
    getWeather: (farm) => farmer.get(`/farms/${farm.id}/weather`),
  };
}

describe('saving a farm', () => {
  it("requests its cell's centre once for all farms in the cell", async () => {
    const { farmer, fetchSpy } = await createFeedServer();
    await createFarm(farmer, { lat: 20.01 });
    await createFarm(farmer, { lat: 19.96 });
    expect(fetchSpy.mock.calls.map(([locations]) => locations)).toEqual([[{ lat: 20, lon: 73.8 }]]);
  });

  it('does not wait for a slow feed, whose reply is stored when it arrives', async () => {
    const { farmer, fetchSpy, fetchFixedForecasts, getWeather } = await createFeedServer();
    let sendReply;
    fetchSpy.mockReturnValue(new Promise((resolve) => (sendReply = resolve)));
    const farm = await createFarm(farmer);
    sendReply(fetchFixedForecasts([farm]));
    await expect.poll(() => getWeather(farm), { timeout: 30_000 }).toMatchObject({ status: 200 });
  });

  it('stores a forecast under the requested cell when the feed snaps its coordinates', async () => {
    const { farmer, fetchSpy, fetchFixedForecasts, getWeather } = await createFeedServer();
    fetchSpy.mockReturnValue(fetchFixedForecasts([{ lat: 20.5, lon: 74 }]));
    expect((await getWeather(await createFarm(farmer))).status).toBe(200);
  });
});

describe('the forecast refresh', () => {
  it('fetches the forecast of a farm that was saved while the feed was down', async () => {
    const { farmer, fetchSpy, runRefresh, getWeather } = await createFeedServer();
    fetchSpy.mockRejectedValueOnce(new Error('connection refused'));
    const farm = await createFarm(farmer);
    expect((await getWeather(farm)).status).toBe(503);
    await runRefresh();
    expect((await getWeather(farm)).status).toBe(200);
  });

  it.each([
    [2.9, START_TIME],
    [3, '2026-07-15T07:30:00.000Z'],
  ])('after %d hours leaves a forecast from %s', async (elapsedHourCount, expected) => {
    const { farmer, clock, runRefresh, getWeather } = await createFeedServer();
    // On the border of four cells, where SQL must round as `getCellId` does.
    const farm = await createFarm(farmer, { lat: 20.25, lon: 73.85 });
    clock.advanceTime(elapsedHourCount * HOUR_MS);
    await runRefresh();
    expect((await getWeather(farm)).body.fetchedAt).toBe(expected);
  });

  it('requests at most 100 cells at once', async () => {
    const { farmer, createUser, fetchSpy, runRefresh } = await createFeedServer();
    fetchSpy.mockRejectedValue(new Error('connection refused'));
    for (let index = 0; index < 100; index += 1) await createFarm(farmer, { lat: 10 + index / 10 });
    await createFarm(await createUser(), { lat: 25 });
    fetchSpy.mockClear();
    await runRefresh();
    expect(fetchSpy.mock.calls.map(([locations]) => locations.length)).toEqual([100, 1]);
  });

  it.each([
    ['is down', () => Promise.reject(new Error('connection refused'))],
    ['returns another format', async () => ({ status: 'ok' })],
    ['returns no locations', async () => []],
  ])('keeps the stored forecast when the feed %s', async (_fault, fetchForecasts) => {
    const { farmer, clock, fetchSpy, runRefresh, getWeather } = await createFeedServer();
    const farm = await createFarm(farmer);
    clock.advanceTime(3 * HOUR_MS);
    const expected = (await getWeather(farm)).body;
    fetchSpy.mockImplementation(fetchForecasts);
    await runRefresh();
    expect((await getWeather(farm)).body).toEqual(expected);
  });

  it('refreshes the rest of a batch in which the feed refuses one location', async () => {
    const { farmer, clock, fetchSpy, fetchFixedForecasts, runRefresh, getWeather } =
      await createFeedServer();
    const farms = await Promise.all([18, 19, 20].map((lat) => createFarm(farmer, { lat })));
    fetchSpy.mockImplementation(async (locations) =>
      locations.some(({ lat }) => lat === 19)
        ? { error: true, reason: 'No data' }
        : fetchFixedForecasts(locations),
    );
    clock.advanceTime(3 * HOUR_MS);
    await runRefresh();
    const responses = await Promise.all(farms.map(getWeather));
    expect(responses.map(({ body }) => body.fetchedAt > START_TIME)).toEqual([true, false, true]);
  });

  it('raises the alerts of the new forecast', async () => {
    const { farmer, clock, forecastFeed, runRefresh } = await createFeedServer();
    await createPlot(farmer);
    expect(await listItems(farmer, '/alerts?type=weather')).toHaveLength(0);
    forecastFeed.getOverrides = ({ dayOffset }) => (dayOffset === 1 ? { precipMm: 3 } : {});
    clock.advanceTime(3 * HOUR_MS);
    await runRefresh();
    expect(await listItems(farmer, '/alerts?type=weather')).toHaveLength(1);
  });
});
