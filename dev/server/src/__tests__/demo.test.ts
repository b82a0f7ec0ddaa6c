import { randomUUID } from 'node:crypto';
import { toIndiaDate } from '@ritumitra/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  assertDemoDatabase,
  buildDevServer,
  createApiClient,
  createMemoryDatabase,
  createStationSimulator,
  DEMO_ACCOUNTS,
  loadDemoData,
} from '..';

describe('the demo', () => {
  let api;
  let farmer;
  let simulator;
  let cottonPlot;

  beforeAll(async () => {
    api = await buildDevServer(createMemoryDatabase());
    await api.server.listen({ host: '127.0.0.1', port: 0 });
    await loadDemoData(api, `${api.server.listeningOrigin}/dev/media`);
    simulator = await createStationSimulator(api);
    farmer = await createApiClient(api, DEMO_ACCOUNTS.farmer);
    cottonPlot = (await listItems('/plots')).find((plot) => plot.cropId === 'cotton');
  });

  afterAll(() => api.server.close());

  const listItems = async (url) => (await farmer.request('GET', url)).items;
  const getStation = () => farmer.request('GET', `/farms/${cottonPlot.farmId}/station`);

  it('duplicates nothing when it is loaded again', async () => {
    await loadDemoData(api, `${api.server.listeningOrigin}/dev/media`);
    expect(await listItems('/farms')).toHaveLength(2);
  });

  it('lets the browser preview read a 401', async () => {
    expect(await api.server.inject('/me')).toMatchObject({
      statusCode: 401,
      headers: { 'access-control-allow-origin': '*' },
    });
  });

  it('serves its videos', async () => {
    const [video] = await listItems('/content?kind=video');
    const response = await fetch(video.url, { method: 'HEAD' });
    expect(response.headers.get('content-type')).toBe('video/mp4');
  });

  it('raises an irrigation alert in the dry scenario', async () => {
    await simulator.startScenario('dry');
    expect(await listItems(`/alerts?plotId=${cottonPlot.id}&type=irrigation`)).toMatchObject([
      { quantity: 206_397 },
    ]);
  });

  it("has a soil moisture value for every day of the plot's chart", async () => {
    await simulator.startScenario('dry');

    const statuses = await listItems(`/farms/${cottonPlot.farmId}/irrigation-status`);
    const { outlook } = statuses.find(({ plotId }) => plotId === cottonPlot.id);
    expect(outlook.map(({ vwcPct }) => vwcPct)).not.toContain(null);
  });

  it('raises a disease alert in the wet-leaves scenario', async () => {
    await simulator.startScenario('wet-leaves');
    expect(await listItems(`/alerts?plotId=${cottonPlot.id}&type=pest`)).toMatchObject([
      { dataSource: 'sensor' },
    ]);
  });

  it('stays silent in the stale scenario', async () => {
    await simulator.startScenario('stale');
    await simulator.postCurrentReadings();
    expect((await getStation()).status).toBe('stale');
  });

  it('refills the simulated soil after a logged irrigation', async () => {
    await simulator.startScenario('dry');
    await farmer.request('PUT', `/activities/${randomUUID()}`, {
      plotId: cottonPlot.id,
      type: 'irrigation',
      date: toIndiaDate(new Date()),
    });
    await simulator.postCurrentReadings();
    expect((await getStation()).latestReading.soilMoistureVwc).toBe(35);
  });
});

describe('assertDemoDatabase', () => {
  it('refuses a database whose users are not the demo accounts', async () => {
    const database = createMemoryDatabase();
    await createApiClient(await buildDevServer(database), { phone: '9876543210', role: 'farmer' });
    await expect(assertDemoDatabase(database)).rejects.toThrow('no demo account');
  });
});
