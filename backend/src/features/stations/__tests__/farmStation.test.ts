import { HOUR_MS } from '@ritumitra/domain';
import { describe, expect, it } from 'vitest';
import { createFarm, listItems } from '../../../__tests__/support';
import { createStationFarm, getTimeAt, SERIAL } from '../../../__tests__/support/stationFarm';

async function createOtherFarmer(createUser) {
  const otherFarmer = await createUser();
  return { otherFarmer, otherStationUrl: `/farms/${(await createFarm(otherFarmer)).id}/station` };
}

describe('linking a station', () => {
  it('returns 409 when the serial is linked to another farm', async () => {
    const { otherFarmer, otherStationUrl } = await createOtherFarmer(
      (await createStationFarm()).createUser,
    );
    expect(await otherFarmer.put(otherStationUrl, { serial: SERIAL })).toMatchObject({
      status: 409,
      body: { code: 'station_in_use', message: 'Station already in use' },
    });
  });

  it('ignores the case and surrounding spaces of the serial', async () => {
    const { farmer, stationUrl } = await createStationFarm();
    expect((await farmer.put(stationUrl, { serial: ' rm-20418 ' })).body.serial).toBe(SERIAL);
  });

  it('gives a station to one of two farms that link it at once', async () => {
    const { farmer, stationUrl, registerStation, createUser } = await createStationFarm();
    const { otherFarmer, otherStationUrl } = await createOtherFarmer(createUser);
    await registerStation('RM-2');
    const responses = await Promise.all([
      farmer.put(stationUrl, { serial: 'RM-2' }),
      otherFarmer.put(otherStationUrl, { serial: 'RM-2' }),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('refuses attempts for an hour after 10 failures', async () => {
    const { farmer, stationUrl, clock } = await createStationFarm();
    for (let attempt = 0; attempt < 10; attempt += 1) {
      expect((await farmer.put(stationUrl, { serial: 'RM-0' })).body.code).toBe(
        'station_not_found',
      );
    }
    expect((await farmer.put(stationUrl, { serial: SERIAL })).body.code).toBe(
      'too_many_link_attempts',
    );
    clock.advanceTime(HOUR_MS);
    expect((await farmer.put(stationUrl, { serial: SERIAL })).status).toBe(200);
  });

  it('syncs the unlinked farm', async () => {
    const { farmer, stationUrl } = await createStationFarm();
    const { cursor } = (await farmer.get('/sync')).body;
    await farmer.delete(stationUrl);
    expect((await farmer.get(`/sync?cursor=${cursor}`)).body.farms).toMatchObject([
      { stationId: null },
    ]);
  });

  it("hides an earlier owner's readings from a new owner", async () => {
    const { farmer, stationUrl, postReadings, createUser } = await createStationFarm();
    const { otherFarmer, otherStationUrl } = await createOtherFarmer(createUser);
    await postReadings({ rainMm: 4 });
    await farmer.delete(stationUrl);
    const { body } = await otherFarmer.put(otherStationUrl, { serial: SERIAL });
    expect(body).toMatchObject({ lastSeen: null, latestReading: null, rainTodayMm: null });
    expect(await listItems(otherFarmer, `${otherStationUrl}/readings`)).not.toContainEqual(
      expect.objectContaining({ rainMm: 4 }),
    );
  });

  it('keeps the readings of a farm that links its station again', async () => {
    const { farmer, stationUrl, postReadings } = await createStationFarm();
    await postReadings({ rainMm: 4 });
    await farmer.delete(stationUrl);
    expect((await farmer.put(stationUrl, { serial: SERIAL })).body.rainTodayMm).toBe(4);
  });
});

describe('GET /farms/:id/station/readings', () => {
  it('sums rain and averages the other sensors in each interval', async () => {
    const { farmer, stationUrl, postReadings } = await createStationFarm();
    await postReadings([
      { ts: getTimeAt(-49), rainMm: 1, rhPct: 50 },
      { ts: getTimeAt(-47), rainMm: 2, rhPct: 61 },
    ]);
    expect(await listItems(farmer, `${stationUrl}/readings?range=7d`)).toContainEqual(
      expect.objectContaining({ ts: getTimeAt(-49), rainMm: 3, rhPct: 55.5 }),
    );
  });

  it('leaves a gap for a discarded value', async () => {
    const { farmer, stationUrl, postReadings } = await createStationFarm();
    await postReadings(
      [24, -9999, 26].map((airTempC, index) => ({ ts: getTimeAt(index - 2), airTempC })),
    );
    const items = await listItems(farmer, `${stationUrl}/readings?range=24h`);
    expect(items.slice(-3).map(({ airTempC }) => airTempC)).toEqual([24, null, 26]);
  });
});
