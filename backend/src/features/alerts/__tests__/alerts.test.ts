import { randomUUID } from 'node:crypto';
import { buildAlertActivity, getAlertActivityId } from '@ritumitra/domain';
import { describe, expect, it } from 'vitest';
import { createPlot, listItems } from '../../../__tests__/support';
import {
  buildWetLeafReadings,
  createStationFarm,
  getTimeAt,
} from '../../../__tests__/support/stationFarm';

async function createIrrigationAlert() {
  const api = await createStationFarm();
  await api.postReadings({ soilMoistureVwc: 18 });
  const [alert] = await api.listAlerts();
  return { ...api, alert, setState: (state) => api.farmer.patch(`/alerts/${alert.id}`, { state }) };
}

describe('the alerts table', () => {
  it('refuses a second alert of one plot, type and day', async () => {
    const { database } = await createIrrigationAlert();
    const row = await database.selectFrom('alerts').selectAll().executeTakeFirst();
    const secondRow = { ...row, id: randomUUID(), calculationInputs: '{}', causes: '[]' };

    await expect(database.insertInto('alerts').values(secondRow).execute()).rejects.toHaveProperty(
      'code',
      'ER_DUP_ENTRY',
    );
  });
});

describe('GET /alerts', () => {
  it("words an existing alert in the user's current language", async () => {
    const { farmer, listAlerts } = await createIrrigationAlert();
    await farmer.patch('/me', { language: 'mr' });
    expect((await listAlerts())[0].action).toContain('आज 2,06,397 लिटर');
  });

  it('filters by plot', async () => {
    const { farmer, farm, alert } = await createIrrigationAlert();
    await createPlot(farmer, { farmId: farm.id });
    expect(await listItems(farmer, `/alerts?plotId=${alert.plotId}`)).toEqual([alert]);
  });

  it('pages through alerts created at the same instant', async () => {
    const { farmer, postReadings } = await createStationFarm();
    await postReadings(buildWetLeafReadings({ soilMoistureVwc: 18 }));
    const firstPage = (await farmer.get('/alerts?limit=1')).body;
    const secondPage = (await farmer.get(`/alerts?limit=1&cursor=${firstPage.nextCursor}`)).body;
    expect([...firstPage.items, ...secondPage.items]).toEqual(await listItems(farmer, '/alerts'));
    expect(secondPage.nextCursor).toBeNull();
  });

  it('ignores empty filters', async () => {
    const { farmer, alert } = await createIrrigationAlert();
    expect(await listItems(farmer, '/alerts?plotId=&type=&limit=')).toEqual([alert]);
  });

  it('returns one alert by its id', async () => {
    const { farmer, alert } = await createIrrigationAlert();
    expect((await farmer.get(`/alerts/${alert.id}`)).body).toEqual(alert);
  });

  it('refuses a malformed cursor', async () => {
    const { farmer } = await createStationFarm();
    expect((await farmer.get('/alerts?cursor=yesterday')).status).toBe(400);
  });
});

describe('PATCH /alerts/:id', () => {
  it('never moves the state back', async () => {
    const { setState } = await createIrrigationAlert();
    await setState('dismissed');
    expect((await setState('read')).body.state).toBe('dismissed');
  });

  it('logs the irrigation once when Done is sent twice', async () => {
    const { setState, farmer, alert } = await createIrrigationAlert();
    await Promise.all([setState('done'), setState('done')]);
    expect(await listItems(farmer, '/activities')).toMatchObject([
      {
        id: getAlertActivityId(alert.id),
        type: 'irrigation',
        date: '2026-07-15',
        inputQty: 206_397,
      },
    ]);
  });

  it("lets the app's queued activity replace the one that Done logged", async () => {
    const { setState, farmer, alert } = await createIrrigationAlert();
    const activity = {
      ...buildAlertActivity(alert, '2026-07-15'),
      cost: 300,
      updatedAt: getTimeAt(-1),
    };
    await setState('done');
    await farmer.put(`/activities/${activity.id}`, activity);
    expect(await listItems(farmer, '/activities')).toMatchObject([{ cost: 300 }]);
  });

  it("keeps the alert's litres when the app's activity arrives before Done", async () => {
    const { setState, farmer, alert } = await createIrrigationAlert();
    const activity = buildAlertActivity(alert, '2026-07-15');
    await farmer.put(`/activities/${activity.id}`, activity);
    expect((await setState('done')).body).toMatchObject({ state: 'done', quantity: 206_397 });
  });

  it('logs one dose when an alert and its replacement are both done', async () => {
    const { setState, farmer, clock, postReadings, listAlerts } = await createIrrigationAlert();
    clock.setTime(getTimeAt(24));
    await postReadings({ soilMoistureVwc: 18 });
    await farmer.patch(`/alerts/${(await listAlerts())[0].id}`, { state: 'done' });
    await setState('done');
    expect(await listItems(farmer, '/activities')).toHaveLength(1);
  });

  it('does not restore an activity that the farmer deleted', async () => {
    const { setState, farmer, alert } = await createIrrigationAlert();
    await setState('done');
    await farmer.delete(`/activities/${getAlertActivityId(alert.id)}`);
    await setState('done');
    expect(await listItems(farmer, '/activities')).toEqual([]);
  });

  it('logs fertilising when a nutrition alert is done', async () => {
    const { farmer, listAlerts } = await createStationFarm({ plot: { sowingDate: '2026-07-15' } });
    await farmer.patch(`/alerts/${(await listAlerts('nutrition'))[0].id}`, { state: 'done' });
    expect(await listItems(farmer, '/activities')).toMatchObject([
      { type: 'fertilising', inputUnit: 'kg' },
    ]);
  });

  it("advances all of a farm's weather alerts of that day", async () => {
    const { farmer, farm, listAlerts } = await createStationFarm({ getRainMm: () => 3 });
    await createPlot(farmer, { farmId: farm.id });
    await farmer.patch(`/alerts/${(await listAlerts('weather'))[0].id}`, { state: 'dismissed' });
    expect(await listAlerts('weather')).toMatchObject([
      { state: 'dismissed' },
      { state: 'dismissed' },
    ]);
  });

  it('returns 410 after its plot was deleted', async () => {
    const { setState, farmer, plot } = await createIrrigationAlert();
    await farmer.delete(`/plots/${plot.id}`);
    expect((await setState('done')).status).toBe(410);
  });
});
