import { DAY_MS } from '@ritumitra/domain';
import { describe, expect, it } from 'vitest';
import { listItems } from '../../../__tests__/support';
import { createStationFarm, SERIAL } from '../../../__tests__/support/stationFarm';

describe('/admin/stations', () => {
  it('stores only a hash of the key that it returns', async () => {
    const { admin, database } = await createStationFarm();
    const { stationKey } = (await admin.post('/admin/stations', { serial: 'RM-2' })).body;
    const rows = await database.selectFrom('stations').selectAll().execute();
    expect(stationKey).toHaveLength(43);
    expect(JSON.stringify(rows)).not.toContain(stationKey);
  });

  it('refuses a serial that exists in another case', async () => {
    const { admin } = await createStationFarm();
    expect((await admin.post('/admin/stations', { serial: 'rm-20418' })).body.code).toBe(
      'already_exists',
    );
  });

  it('accepts only the new key after a rotation', async () => {
    const { admin, postReadings, createClient } = await createStationFarm();
    const { stationKey } = (await admin.post(`/admin/stations/${SERIAL}/key`)).body;
    expect((await postReadings({ rhPct: 50 })).status).toBe(401);
    expect(
      (await createClient(stationKey).post(`/stations/${SERIAL}/readings`, { rhPct: 50 })).status,
    ).toBe(200);
  });

  it('finds a station by part of its serial, with its status and farm', async () => {
    const { admin, postReadings, registerStation } = await createStationFarm();
    await registerStation('RM-999');
    await postReadings({ rhPct: 50 });
    expect(await listItems(admin, '/admin/stations?search=m-20')).toMatchObject([
      { serial: SERIAL, status: 'online', farmName: 'Wadi farm' },
    ]);
  });

  it('unlinks a station from its farm', async () => {
    const { admin, farmer, stationUrl } = await createStationFarm();
    await admin.delete(`/admin/stations/${SERIAL}/link`);
    expect((await farmer.get(stationUrl)).body.code).toBe('station_not_linked');
  });

  it('prunes discarded values after 30 days', async () => {
    const { admin, postReadings, clock, runJob } = await createStationFarm();
    await postReadings({ rhPct: 500 });
    clock.advanceTime(31 * DAY_MS);
    await runJob('prune-discarded-values');
    expect(await listItems(admin, `/admin/stations/${SERIAL}/discarded-values`)).toEqual([]);
  });
});
