import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createFarm,
  createPlot,
  createTestServer,
  listItems,
  PLOT_BODY,
} from '../../../__tests__/support';

let api;
let farmer;

beforeEach(async () => {
  api = await createTestServer();
  farmer = await api.createUser();
});

describe('PUT /plots/:id', () => {
  const putPlot = (overrides) =>
    farmer.put(`/plots/${randomUUID()}`, { ...PLOT_BODY, ...overrides });

  it('applies the defaults of the optional fields', async () => {
    expect(await createPlot(farmer)).toMatchObject({
      year: 2026,
      status: 'active',
      soilType: null,
      pumpFlowLpm: null,
      usesSoilMoistureSensor: true,
    });
  });

  it('applies the default of an optional field that is null', async () => {
    expect(
      await createPlot(farmer, { usesSoilMoistureSensor: null, year: null, updatedAt: null }),
    ).toMatchObject({ usesSoilMoistureSensor: true, year: 2026 });
  });

  it('names a required field that is null', async () => {
    expect((await putPlot({ farmId: null })).body.message).toMatch(/^farmId: /);
  });

  it('returns the same record on a later read', async () => {
    const plot = await createPlot(farmer, {
      irrigation: 'drip',
      wettedAreaPct: 40,
      lastIrrigationDate: '2026-07-10',
      soilRatings: { nitrogen: 'low' },
    });
    expect((await farmer.get(`/plots/${plot.id}`)).body).toEqual(plot);
  });

  it('names cropId for an unknown crop and saves nothing', async () => {
    const response = await putPlot({ farmId: (await createFarm(farmer)).id, cropId: 'saffron' });
    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('cropId') },
    });
    expect(await listItems(farmer, '/plots')).toEqual([]);
  });

  it('names sowingDate for a day that does not exist', async () => {
    const response = await putPlot({ farmId: randomUUID(), sowingDate: '2026-02-30' });
    expect(response.body.message).toContain('sowingDate');
  });

  it('returns 410 under a deleted farm', async () => {
    const farm = await createFarm(farmer);
    await farmer.delete(`/farms/${farm.id}`);
    expect((await putPlot({ farmId: farm.id })).status).toBe(410);
  });
});

describe('GET /plots', () => {
  it('filters by farm', async () => {
    const plot = await createPlot(farmer);
    await createPlot(farmer);
    expect(await listItems(farmer, `/plots?farmId=${plot.farmId}`)).toEqual([plot]);
  });
});
