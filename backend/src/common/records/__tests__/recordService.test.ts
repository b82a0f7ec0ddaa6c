import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createFarm,
  createTestServer,
  FARM_BODY,
  listItems,
  START_TIME,
} from '../../../__tests__/support';

let api;
let farmer;
let path;

beforeEach(async () => {
  api = await createTestServer();
  farmer = await api.createUser();
  path = `/farms/${randomUUID()}`;
});

describe('last write wins', () => {
  it('stores one record when a write is repeated', async () => {
    await Promise.all([farmer.put(path, FARM_BODY), farmer.put(path, FARM_BODY)]);
    expect(await listItems(farmer, '/farms')).toHaveLength(1);
  });

  it('returns the stored record to an older write', async () => {
    await farmer.put(path, { ...FARM_BODY, name: 'Later', updatedAt: '2026-07-15T09:05:00+05:30' });
    const response = await farmer.put(path, {
      ...FARM_BODY,
      name: 'Earlier',
      updatedAt: '2026-07-15T03:30:00Z',
    });
    expect(response).toMatchObject({ status: 200, body: { name: 'Later' } });
  });

  it('keeps the latest of concurrent writes', async () => {
    const minutes = [13, 19, 11, 17, 12, 18];
    await Promise.all(
      minutes.map((minute) =>
        farmer.put(path, {
          ...FARM_BODY,
          name: `Minute ${minute}`,
          updatedAt: `2026-07-15T04:${minute}:00Z`,
        }),
      ),
    );
    expect((await farmer.get(path)).body.name).toBe('Minute 19');
  });

  it('clamps a future updatedAt to the server time', async () => {
    const farm = await createFarm(farmer, { updatedAt: '2030-01-01T00:00:00Z' });
    expect(farm.updatedAt).toBe(START_TIME);
  });
});

describe('deletion', () => {
  beforeEach(async () => {
    await farmer.put(path, FARM_BODY);
    await farmer.delete(path);
  });

  it('returns 410 to a later write', async () => {
    expect((await farmer.put(path, FARM_BODY)).status).toBe(410);
  });

  it("returns 404 to another user's write of the deleted id", async () => {
    const otherFarmer = await api.createUser();

    expect((await otherFarmer.put(path, FARM_BODY)).status).toBe(404);
  });

  it('accepts a repeated deletion', async () => {
    expect((await farmer.delete(path)).status).toBe(204);
  });
});

describe('ownership', () => {
  it.each([['get'], ['put', FARM_BODY], ['delete']])(
    "returns 404 to %s of another user's record",
    async (method, body) => {
      await farmer.put(path, FARM_BODY);
      const otherFarmer = await api.createUser();
      expect((await otherFarmer[method](path, body)).status).toBe(404);
    },
  );
});
