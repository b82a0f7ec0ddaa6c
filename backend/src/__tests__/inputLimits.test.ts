import { randomUUID } from 'node:crypto';
import times from 'lodash/times.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { createFarm, createPlot, createTestServer, PLOT_BODY } from './support';

let api;
let farmer;

beforeEach(async () => {
  api = await createTestServer();
  farmer = await api.createUser();
});

function expectRefusal(response, status, limitText) {
  expect(response).toMatchObject({ status, body: { message: expect.stringContaining(limitText) } });
}

describe('the refusal names the limit', () => {
  it('for the 201st plot of a farm', async () => {
    const plot = await createPlot(farmer);
    const row = await api.database.selectFrom('plots').selectAll().executeTakeFirst();
    const copies = times(199, () => ({ ...row, id: randomUUID() }));
    await api.database.insertInto('plots').values(copies).execute();
    expectRefusal(await farmer.put(`/plots/${randomUUID()}`, plot), 409, '200 plots');
  });

  it('for an area under 0.01 acres', async () => {
    const body = { ...PLOT_BODY, farmId: (await createFarm(farmer)).id, areaAcres: 0.009 };
    expectRefusal(await farmer.put(`/plots/${randomUUID()}`, body), 400, '0.01');
  });

  it('for a page of 501 items', async () => {
    expectRefusal(await farmer.get('/farms?limit=501'), 400, '500');
  });

  it('for a body over 1 MB', async () => {
    expectRefusal(await farmer.patch('/me', { name: 'a'.repeat(1024 * 1024) }), 413, '1048576');
  });
});
