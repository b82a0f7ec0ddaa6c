import { randomUUID } from 'node:crypto';
import times from 'lodash/times.js';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createActivity,
  createFarm,
  createPlot,
  createTestServer,
  FARM_BODY,
  listItems,
} from '../../../__tests__/support';

let api;
let farmer;

beforeEach(async () => {
  api = await createTestServer();
  farmer = await api.createUser();
});

describe('PUT /farms/:id', () => {
  it('stores Indic text and emoji unchanged', async () => {
    const name = "वाडीचे शेत 🌾 '; --";
    const farm = await createFarm(farmer, { name });
    expect((await farmer.get(`/farms/${farm.id}`)).body).toEqual({ ...farm, name });
  });

  it.each([
    ['name', ''],
    ['name', 'x'.repeat(61)],
    ['lat', 91],
    ['areaAcres', 0],
    ['areaAcres', 10_001],
  ])('names %s when it is %j', async (field, value) => {
    const response = await farmer.put(`/farms/${randomUUID()}`, { ...FARM_BODY, [field]: value });
    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(field) },
    });
  });

  it('ignores server-owned fields', async () => {
    const farm = await createFarm(farmer, { stationId: '7', userId: randomUUID() });
    expect(farm).toMatchObject({ stationId: null, userId: farmer.user.id });
  });

  it('refuses the 101st farm', async () => {
    await Promise.all(times(100, () => createFarm(farmer)));
    expect((await farmer.put(`/farms/${randomUUID()}`, FARM_BODY)).body.code).toBe(
      'farm_limit_reached',
    );
  });
});

describe('GET /farms', () => {
  it("omits other users' farms", async () => {
    await createFarm(await api.createUser());
    expect(await listItems(farmer, '/farms')).toEqual([]);
  });

  it('continues from nextCursor', async () => {
    const farms = await Promise.all(times(3, () => createFarm(farmer)));
    const firstPage = (await farmer.get('/farms?limit=2')).body;
    const lastPage = (await farmer.get(`/farms?limit=2&cursor=${firstPage.nextCursor}`)).body;
    expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(
      farms.map(({ id }) => id).sort(),
    );
    expect(lastPage.nextCursor).toBeNull();
  });
});

describe('DELETE /farms/:id', () => {
  it.each(['/farms', '/plots', '/tasks', '/activities'])('empties %s', async (path) => {
    const plot = await createPlot(farmer);
    await createActivity(farmer, plot.id);
    await farmer.delete(`/farms/${plot.farmId}`);
    expect(await listItems(farmer, path)).toEqual([]);
  });
});
