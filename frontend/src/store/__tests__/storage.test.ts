import times from 'lodash/times';
import { beforeEach, describe, expect, it } from 'vitest';
import { createPlot, createTestServer } from '../../../../backend/src/__tests__/support';
import { buildActivity } from '../../__tests__/support/recordBuilders';
import { setRecord } from '../records/recordTables';
import { commitRecords } from '../sync/commitRecords';
import formatVersion1 from './formatVersion1.json';
import { TestDevice } from './testDevice';

let farmer;
let plot;
let device;
let storage;

beforeEach(async () => {
  const api = await createTestServer();
  farmer = await api.createUser();
  plot = await createPlot(farmer);
  device = await TestDevice.signIn(api.server, farmer);
  ({ storage } = device.services);
});

/** Makes each write fail for which `shouldFail(key)` is true. */
function failWrites(shouldFail) {
  const { multiSet } = storage;
  storage.multiSet = (entries) =>
    entries.some(([key]) => shouldFail(key))
      ? Promise.reject(new Error('database or disk is full'))
      : multiSet(entries);
}

describe('full storage', () => {
  it('evicts the cache to save a write', async () => {
    device.disconnect();
    await device.runtime.userStorage.saveCachedQueries({ weather: { data: 'forecast' } });
    failWrites(() => [...storage.values.keys()].some((key) => key.endsWith('/cache/weather')));
    await device.save('activities', buildActivity(plot));
    await device.restart();
    expect(device.listOutbox()).toHaveLength(1);
  });

  it('rejects a write that does not fit, and does not show it', async () => {
    failWrites(() => true);
    await expect(device.save('activities', buildActivity(plot))).rejects.toMatchObject({
      code: 'storage_full',
    });
    expect(device.listRecords('activities')).toEqual([]);
  });

  it('pulls records again when they could not be saved', async () => {
    let isFull = true;
    failWrites((key) => isFull && key.includes('/records/'));
    await createPlot(farmer);
    await device.sync();
    isFull = false;
    await device.restart();
    await device.sync();
    expect(device.listRecords('plots')).toHaveLength(2);
  });
});

describe('5,000 activities with the longest Indic notes', () => {
  it("stay under Android's limits of 1 MB a value and 64 MB in all", async () => {
    const activities = times(5000, () => buildActivity(plot, { notes: 'ಕ'.repeat(500) }));
    await device.dispatch(
      commitRecords((tables) =>
        activities.forEach((activity) => setRecord(tables, 'activities', activity)),
      ),
    );
    await device.restart();

    const byteCounts = [...storage.values].map(([key, value]) => Buffer.byteLength(key + value));
    expect(device.listRecords('activities')).toHaveLength(5000);
    expect(Math.max(...byteCounts)).toBeLessThan(1e6);
    expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThan(64e6);
  });
});

// The fixture is what release 1.0.0 stores. It never changes: later releases must open it.
describe('storage format version 1', () => {
  it('opens with its records, outbox and preferences', async () => {
    device.disconnect();
    await storage.multiSet(
      Object.entries(formatVersion1.storage).map(([key, value]) => [key, JSON.stringify(value)]),
    );
    await device.services.secureStorage.setItem(
      'v1.session',
      JSON.stringify(formatVersion1.session),
    );
    await device.restart();

    expect(device.listRecords('farms')).toMatchObject([{ name: 'वाडीचे शेत' }]);
    expect(device.listRecords('plots')).toMatchObject([{ cropId: 'cotton' }]);
    expect(device.listRecords('activities')).toMatchObject([{ cost: 500 }]);
    expect(device.runtime.store.getState()).toMatchObject({
      preferences: { language: 'mr' },
      records: { checkpoint: { cursor: '3' } },
    });
  });
});
