import { beforeEach, describe, expect, it } from 'vitest';
import { createActivity, createPlot, createTestServer } from '../../../__tests__/support';

let api;
let farmer;
let plot;

beforeEach(async () => {
  api = await createTestServer();
  farmer = await api.createUser();
  plot = await createPlot(farmer, { updatedAt: '2026-07-14T00:00:00.000Z' });
});

const getPlot = async () => (await farmer.get(`/plots/${plot.id}`)).body;
const selectActivityRow = () =>
  api.database.selectFrom('activities').selectAll().executeTakeFirst();

describe('PUT /activities/:id', () => {
  it('stores the cost as integer paise', async () => {
    await createActivity(farmer, plot.id, { cost: 19.99 });
    expect((await selectActivityRow()).costPaise).toBe(1999);
  });

  it('keeps 1 January when saved at 00:10 in India', async () => {
    api.clock.setTime('2026-01-01T00:10:00+05:30');
    await createActivity(farmer, plot.id, { date: '2026-01-01' });
    expect((await selectActivityRow()).date).toBe('2026-01-01');
  });
});

describe('a harvest activity', () => {
  it("marks the plot harvested without changing the plot's updatedAt", async () => {
    await createActivity(farmer, plot.id, { type: 'harvesting' });
    expect(await getPlot()).toMatchObject({ status: 'harvested', updatedAt: plot.updatedAt });
  });

  it('leaves the plot active when isFinalHarvest is false', async () => {
    await createActivity(farmer, plot.id, { type: 'harvesting', isFinalHarvest: false });
    expect((await getPlot()).status).toBe('active');
  });

  it('leaves a reopened plot active when its cost is edited', async () => {
    const harvest = await createActivity(farmer, plot.id, { type: 'harvesting' });
    await farmer.put(`/plots/${plot.id}`, { ...plot, status: 'active' });
    await farmer.put(`/activities/${harvest.id}`, { ...harvest, cost: 900 });
    expect((await getPlot()).status).toBe('active');
  });
});
