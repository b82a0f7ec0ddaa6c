import { HOUR_MS } from '@ritumitra/domain';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { runRaiseRevisions } from '../cli/raiseRevisions';
import { createFarm, createTestServer } from './support';

let api;
let farmer;

beforeEach(async () => {
  api = await createTestServer();
  farmer = await api.createUser();
  const consoleLog = vi.spyOn(console, 'log').mockReturnValue();
  onTestFinished(() => consoleLog.mockRestore());
});

/** Syncs a new farm, restores a backup that lacks it, and returns the cursor that the phone holds. */
async function syncThenRestore() {
  await createFarm(farmer);
  const { cursor } = (await farmer.get('/sync')).body;
  await api.database.deleteFrom('farms').execute();
  await api.database.updateTable('users').set({ latestRevision: 1 }).execute();
  await runRaiseRevisions(api.context);
  return cursor;
}

describe('raise-revisions', () => {
  it('lets a phone that is ahead of the backup pull the next write', async () => {
    const cursor = await syncThenRestore();
    const farm = await createFarm(farmer);
    expect((await farmer.get(`/sync?cursor=${cursor}`)).body.farms).toEqual([farm]);
  });

  it('repeats no revision when one backup is restored twice', async () => {
    await syncThenRestore();
    api.clock.advanceTime(HOUR_MS);
    const cursor = await syncThenRestore();
    expect((await createFarm(farmer)).revision).toBeGreaterThan(Number(cursor));
  });
});
