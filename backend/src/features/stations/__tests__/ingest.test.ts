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

  it('logs a discarded value', async () => {
    const { postReadings, logLines } = await createStationFarm();

    await postReadings({ rainMm: 1400 });

    expect(logLines.join()).toContain('"value":1400');
  });

  it('evaluates the valid values of a reading with a discarded one', async () => {
    const { postReadings, listAlerts } = await createStationFarm();

    const { body } = await postReadings({ rainMm: 1400, soilMoistureVwc: 18 });

    expect(body.discardedValues).toEqual([{ ts: getTimeAt(0), field: 'rainMm', value: 1400 }]);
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

  it.each([
    ['rhPct', { rhPct: 'high' }],
    ['ts', { ts: '2026-07-15T10:00:00' }],
    ['ts', [{ rainMm: 1 }, { rainMm: 2 }]],
  ])('names %s when it refuses %j', async (field, body) => {
    const { postReadings } = await createStationFarm();
    expect(await postReadings(body)).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(`${field}: `) },
    });
  });

  it('discards the malformed parts of an array and accepts the rest', async () => {
    const { postReadings } = await createStationFarm();
    const response = await postReadings([
      { ts: 'noon', rhPct: 50 },
      { rhPct: 'NaN', airTempC: 31 },
    ]);
    expect(response.body).toMatchObject({
      acceptedCount: 1,
      discardedValues: [
        { field: 'ts', value: 'noon' },
        { field: 'rhPct', value: 'NaN' },
      ],
    });
  });

  it('lists the text of a malformed value for the admin', async () => {
    const { postReadings, admin } = await createStationFarm();
    await postReadings([{ rhPct: 'NaN' }]);
    expect(await listItems(admin, `/admin/stations/${SERIAL}/discarded-values`)).toMatchObject([
      { value: 'NaN' },
    ]);
  });

  it.each([
    [1.9, 31],
    [2, null],
  ])('shows a value from %d hours before the last reading as %s', async (ageHours, expected) => {
    const { postReadings, farmer, stationUrl } = await createStationFarm();
    await postReadings([
      { ts: getTimeAt(-ageHours), soilMoistureVwc: 31 },
      { soilMoistureVwc: 999 },
    ]);
    expect((await farmer.get(stationUrl)).body.latestReading.soilMoistureVwc).toBe(expected);
  });

  it('records field capacity from a fresh reading that is not the newest', async () => {
    const { postReadings, farmer, plot } = await createStationFarm();
    await postReadings([{ ts: getTimeAt(-1), soilMoistureVwc: 34 }, { soilMoistureVwc: 31 }]);
    expect((await farmer.get(`/plots/${plot.id}`)).body.lastFieldCapacityDate).toBe('2026-07-15');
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

  it("returns 401 to two stations that send each other's key at once", async () => {
    const { admin, createClient } = await createStationFarm();
    const first = (await admin.post('/admin/stations', { serial: 'RM-1' })).body;
    const second = (await admin.post('/admin/stations', { serial: 'RM-2' })).body;

    const responses = await Promise.all([
      createClient(second.stationKey).post('/stations/RM-1/readings', { rhPct: 50 }),
      createClient(first.stationKey).post('/stations/RM-2/readings', { rhPct: 50 }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([401, 401]);
  });

  it('stores nothing of a wrong key that arrives with the right one', async () => {
    const { postReadings, createClient, listAlerts } = await createStationFarm();

    await Promise.all([
      createClient('wrong-key').post(`/stations/${SERIAL}/readings`, { soilMoistureVwc: 18 }),
      postReadings({ ts: getTimeAt(-0.25), rhPct: 50 }),
    ]);

    expect(await listAlerts()).toEqual([]);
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
    expect(await event).toMatchObject({
      farmId: farm.id,
      serial: SERIAL,
      reading: { ts: getTimeAt(0), rhPct: 61 },
    });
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
