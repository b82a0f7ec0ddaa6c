import { describe, expect, it } from 'vitest';
import { connectSocket, listItems, waitForEvent } from '../../../__tests__/support';
import { createStationFarm, getTimeAt, SERIAL } from '../../../__tests__/support/stationFarm';

describe('POST /stations/:serial/readings', () => {
  it('stores one reading with its rain floored and absent sensors null', async () => {
    const { postReadings, farmer, stationUrl } = await createStationFarm();
    const response = await postReadings({ rainMm: 0.6, airTempC: 31 });
    expect(response.body).toEqual({ acceptedCount: 1, discardedValues: [] });
    expect((await farmer.get(stationUrl)).body).toMatchObject({
      status: 'online',
      lastSeen: getTimeAt(0),
      latestReading: { rainMm: 0.5, airTempC: 31, soilMoistureVwc: null },
    });
  });

  it('discards and logs impossible rain, and still alerts on the VWC', async () => {
    const { postReadings, listAlerts, logLines } = await createStationFarm();
    const response = await postReadings({ rainMm: 1400, soilMoistureVwc: 18 });
    expect(response.body.discardedValues).toEqual([
      { ts: getTimeAt(0), field: 'rainMm', value: 1400 },
    ]);
    expect(logLines.join()).toContain('"value":1400');
    expect(await listAlerts()).toHaveLength(1);
  });

  it('changes nothing on a repeated ts', async () => {
    const { postReadings, listAlerts, farmer, stationUrl } = await createStationFarm();
    await postReadings({ rainMm: 1 });
    await postReadings({ rainMm: 2, soilMoistureVwc: 18 });
    expect((await farmer.get(stationUrl)).body.rainTodayMm).toBe(1);
    expect(await listAlerts()).toEqual([]);
  });

  it('does not let backfill replace the newest values', async () => {
    const { postReadings, listAlerts, farmer, stationUrl } = await createStationFarm();
    await postReadings({ soilMoistureVwc: 30 });
    await postReadings({ ts: getTimeAt(-1), soilMoistureVwc: 18 });
    expect((await farmer.get(stationUrl)).body.lastSeen).toBe(getTimeAt(0));
    expect(await listAlerts()).toEqual([]);
  });

  it.each([
    [2500, 200],
    [2501, 400],
  ])('answers %i readings with %i', async (readingCount, expectedStatus) => {
    const { postReadings } = await createStationFarm();
    const readings = Array.from({ length: readingCount }, (_, index) => ({
      ts: getTimeAt(-index),
      rhPct: 50,
    }));
    expect((await postReadings(readings)).status).toBe(expectedStatus);
  });

  it('refuses a malformed batch whole, naming the field', async () => {
    const { postReadings, farmer, stationUrl } = await createStationFarm();
    const response = await postReadings([{ rhPct: 50 }, { rhPct: 'high' }]);
    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('1.rhPct') },
    });
    expect((await farmer.get(stationUrl)).body.lastSeen).toBeNull();
  });

  it.each([
    [SERIAL, undefined],
    [SERIAL, 'wrong-key'],
    ['RM-0', 'wrong-key'],
  ])('returns 401 for %s with the key %s', async (serial, stationKey) => {
    const { createClient } = await createStationFarm();
    const response = await createClient(stationKey).post(`/stations/${serial}/readings`, {
      rhPct: 50,
    });
    expect(response.status).toBe(401);
  });

  it('accepts readings from a station that is not linked', async () => {
    const { registerStation } = await createStationFarm();
    const postReadings = await registerStation('RM-2');
    expect((await postReadings({ soilMoistureVwc: 18 })).body.acceptedCount).toBe(1);
  });

  it("emits station:reading to the farm's owner", async () => {
    const { postReadings, server, farmer, farm } = await createStationFarm();
    const event = waitForEvent(await connectSocket(server, farmer.token), 'station:reading');
    await postReadings([
      { ts: getTimeAt(0), rhPct: 61 },
      { ts: getTimeAt(-1), rhPct: 50 },
    ]);
    expect(await event).toMatchObject({ farmId: farm.id, serial: SERIAL, reading: { rhPct: 61 } });
  });

  it('commits the other requests of a group when one cannot be stored', async () => {
    const { postReadings, registerStation, admin, listAlerts, database, clock } =
      await createStationFarm();
    const postFailingReadings = await registerStation('RM-2');
    const stationId = Number((await admin.get('/admin/stations/RM-2')).body.id);
    // A row newer than the station's lastSeen is not recognised as a repeat, so the insert fails.
    await database
      .insertInto('readings')
      .values({ stationId, timeMs: clock.now().getTime() })
      .execute();

    const responses = await Promise.all([
      postFailingReadings({ rhPct: 50 }),
      postReadings({ soilMoistureVwc: 18 }),
    ]);
    expect(responses.map(({ status }) => status === 200)).toEqual([false, true]);
    expect(await listAlerts()).toHaveLength(1);
  });

  it('lists a discarded value for the admin once, however often it is sent', async () => {
    const { postReadings, admin } = await createStationFarm();
    await postReadings({ airTempC: -9999 });
    await postReadings([{ airTempC: -9999 }, { ts: getTimeAt(1) }]);
    expect(await listItems(admin, `/admin/stations/${SERIAL}/discarded-values`)).toEqual([
      { ts: getTimeAt(1), field: 'ts', value: getTimeAt(1) },
      { ts: getTimeAt(0), field: 'airTempC', value: -9999 },
    ]);
  });
});
