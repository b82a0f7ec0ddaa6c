import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@ritumitra/domain';
import { describe, expect, it } from 'vitest';
import { deliverNotifications, queueExpertReplyNotification } from '..';
import { connectSocket, createPlot, listItems, waitForEvent } from '../../../__tests__/support';
import {
  buildWetLeafReadings,
  createStationFarm,
  getTimeAt,
} from '../../../__tests__/support/stationFarm';

const DRY_READING = { soilMoistureVwc: 18 };
const NIGHT = '2026-07-15T22:00+05:30';
const MORNING = '2026-07-16T06:00+05:30';

async function createNightAlert() {
  const api = await createStationFarm();
  api.clock.setTime(NIGHT);
  await api.postReadings(DRY_READING);

  async function runMorningDelivery() {
    api.clock.setTime(MORNING);
    await api.runJob('deliver-notifications');
  }
  return { ...api, runMorningDelivery };
}

describe('alert notifications', () => {
  it.each([
    ['irrigation', {}, DRY_READING],
    ['pest', {}, buildWetLeafReadings()],
    ['nutrition', { plot: { sowingDate: '2026-07-15' } }, []],
    ['weather', { getRainMm: () => 3 }, []],
  ])('open the %s alert that they announce', async (type, options, readings) => {
    const { postReadings, listAlerts, listPushes } = await createStationFarm(options);
    await postReadings(readings);
    const [{ id }] = await listAlerts(type);
    expect(listPushes().filter(({ target }) => target.id === id)).toMatchObject([
      { target: { kind: 'alert' } },
    ]);
  });

  it("reach an open app in the user's language", async () => {
    const { postReadings, farmer, server } = await createStationFarm();
    await farmer.patch('/me', { language: 'hi' });
    const event = waitForEvent(await connectSocket(server, farmer.token), 'notification:new');
    await postReadings(DRY_READING);
    expect((await event).title).toBe('2,06,397 लीटर पानी दें');
  });

  it('are muted by a toggle, while the alert stays in the list', async () => {
    const { postReadings, farmer, listAlerts, listPushes } = await createStationFarm();
    await farmer.patch('/me', { alertToggles: { irrigation: false } });
    await postReadings(DRY_READING);
    expect(await listAlerts()).toHaveLength(1);
    expect(listPushes()).toEqual([]);
  });

  it('announce weather once per farm', async () => {
    const { farmer, farm, listAlerts, listPushes, clock, runJob } = await createStationFarm({
      getRainMm: (hour) => (hour === 60.5 ? 80 : 0),
    });
    await createPlot(farmer, { farmId: farm.id, lastIrrigationDate: '2026-07-15' });
    clock.advanceTime(DAY_MS);
    await runJob('evaluate-farms');
    expect(await listAlerts('weather')).toHaveLength(2);
    expect(listPushes()).toHaveLength(1);
  });

  it('repeat a continuing cause every third day', async () => {
    const { postReadings, listPushes, clock } = await createStationFarm();
    for (const hourOffset of [0, 24, 48, 72, 96]) {
      clock.setTime(getTimeAt(hourOffset));
      await postReadings(DRY_READING);
    }
    expect(listPushes().map(({ sentAt }) => sentAt)).toEqual([getTimeAt(0), getTimeAt(72)]);
  });
});

describe('quiet hours', () => {
  it('defer a warning until 06:00', async () => {
    const { listPushes, runJob, runMorningDelivery } = await createNightAlert();

    await runJob('deliver-notifications');
    await runMorningDelivery();

    expect(listPushes()).toMatchObject([{ sentAt: new Date(MORNING).toISOString() }]);
  });

  it('send a deferred warning once when delivery jobs run concurrently', async () => {
    const { listPushes, runMorningDelivery } = await createNightAlert();

    await Promise.all([runMorningDelivery(), runMorningDelivery()]);

    expect(listPushes()).toHaveLength(1);
  });

  it('send a rise to critical at once, in place of the waiting warning', async () => {
    const { postReadings, listPushes, clock, runMorningDelivery } = await createNightAlert();
    clock.advanceTime(HOUR_MS);
    await postReadings({ soilMoistureVwc: 12 });
    await runMorningDelivery();
    expect(listPushes()).toMatchObject([{ sentAt: getTimeAt(13) }]);
  });

  it('drop a notification whose alert is answered by morning', async () => {
    const { farmer, listAlerts, listPushes, runMorningDelivery } = await createNightAlert();
    await farmer.patch(`/alerts/${(await listAlerts())[0].id}`, { state: 'dismissed' });
    await runMorningDelivery();
    expect(listPushes()).toEqual([]);
  });

  it('announce the alert that replaced the waiting one after midnight', async () => {
    const { postReadings, listAlerts, listPushes, clock, runMorningDelivery } =
      await createNightAlert();
    clock.advanceTime(3 * HOUR_MS);
    await postReadings(DRY_READING);
    await runMorningDelivery();
    expect(listPushes()).toMatchObject([{ target: { id: (await listAlerts())[0].id } }]);
  });

  it("keep the farm's weather notification when its first plot is harvested", async () => {
    const { farmer, farm, plot, listPushes, clock, runJob } = await createStationFarm({
      getRainMm: (hour) => (hour === 60.5 ? 80 : 0),
    });
    clock.setTime('2026-07-16T01:00+05:30');
    await runJob('evaluate-farms');
    await createPlot(farmer, { farmId: farm.id, lastIrrigationDate: '2026-07-15' });
    await farmer.put(`/plots/${plot.id}`, { ...plot, status: 'harvested' });
    clock.setTime(MORNING);
    await runJob('deliver-notifications');
    expect(listPushes()).toMatchObject([{ title: 'Heavy rain is coming' }]);
  });

  it("do not delay an expert's reply, which notifies once", async () => {
    const { context, clock, farmer, listPushes } = await createStationFarm();
    const reply = {
      userId: farmer.user.id,
      questionId: randomUUID(),
      messageId: randomUUID(),
      text: 'Likely low magnesium.',
    };
    clock.setTime(NIGHT);
    for (let attempt = 0; attempt < 2; attempt += 1) {
      await queueExpertReplyNotification(context.database, reply, clock.now());
      await deliverNotifications(context, [reply.userId]);
    }
    expect(listPushes()).toMatchObject([
      { body: reply.text, target: { kind: 'question', id: reply.questionId } },
    ]);
  });
});

describe('GET /notifications', () => {
  it('returns a notification that was queued before the cursor and delivered after it', async () => {
    const { farmer, listPushes, runMorningDelivery } = await createNightAlert();
    const { cursor } = (await farmer.get('/notifications')).body;

    await runMorningDelivery();

    expect(await listItems(farmer, `/notifications?cursor=${cursor}`)).toEqual([listPushes()[0]]);
  });

  it('omits a notification that is not due yet', async () => {
    const { farmer } = await createNightAlert();

    expect(await listItems(farmer, '/notifications')).toEqual([]);
  });

  it('omits a notification that was delivered before the cursor', async () => {
    const { farmer, postReadings } = await createStationFarm();
    await postReadings(DRY_READING);
    const { cursor } = (await farmer.get('/notifications')).body;

    expect(await listItems(farmer, `/notifications?cursor=${cursor}`)).toEqual([]);
  });

  it('pages through notifications delivered together', async () => {
    const { farmer, postReadings } = await createStationFarm();
    await postReadings(buildWetLeafReadings(DRY_READING));
    const firstPage = (await farmer.get('/notifications?limit=1')).body;
    const laterItems = await listItems(farmer, `/notifications?cursor=${firstPage.nextCursor}`);
    expect([...firstPage.items, ...laterItems]).toEqual(await listItems(farmer, '/notifications'));
  });

  it('gives the present litres of a rewritten alert, once', async () => {
    const { farmer, postReadings } = await createStationFarm();
    await postReadings({ ts: getTimeAt(-1), soilMoistureVwc: 21 });
    await postReadings({ soilMoistureVwc: 15 });
    expect(await listItems(farmer, '/notifications')).toMatchObject([
      { title: expect.stringContaining('2,42,820') },
    ]);
  });

  it('omits a notification whose alert is resolved', async () => {
    const { farmer, postReadings } = await createStationFarm();
    await postReadings({ ...DRY_READING, ts: getTimeAt(-1) });
    await postReadings({ soilMoistureVwc: 33 });
    expect(await listItems(farmer, '/notifications')).toEqual([]);
  });

  it('omits a notification whose alert is answered', async () => {
    const { farmer, postReadings, listAlerts } = await createStationFarm();
    await postReadings(DRY_READING);
    await farmer.patch(`/alerts/${(await listAlerts())[0].id}`, { state: 'dismissed' });
    expect(await listItems(farmer, '/notifications')).toEqual([]);
  });

  it("opens the next day's alert when that continues the notified one", async () => {
    const { farmer, postReadings, listAlerts, clock } = await createStationFarm();
    await postReadings(DRY_READING);
    clock.setTime(MORNING);
    await postReadings(DRY_READING);
    expect(await listItems(farmer, '/notifications')).toMatchObject([
      { target: { id: (await listAlerts())[0].id } },
    ]);
  });

  it('lists a notification whose push failed', async () => {
    const createPushSender = () => ({
      send: () => Promise.reject(new Error('push is unavailable')),
    });
    const { farmer, postReadings } = await createStationFarm({ createPushSender });
    await postReadings(DRY_READING);
    expect(await listItems(farmer, '/notifications')).toHaveLength(1);
  });

  it("omits another user's notifications", async () => {
    const { createUser, postReadings } = await createStationFarm();
    await postReadings(DRY_READING);
    expect(await listItems(await createUser(), '/notifications')).toEqual([]);
  });

  it('omits notifications pruned after a week', async () => {
    const { farmer, postReadings, clock, runJob } = await createStationFarm();
    await postReadings(DRY_READING);
    clock.advanceTime(8 * DAY_MS);
    await runJob('prune-notifications');
    expect(await listItems(farmer, '/notifications')).toEqual([]);
  });
});
