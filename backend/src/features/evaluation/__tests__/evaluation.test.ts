import { DAY_MS, HOUR_MS, parseForecast } from '@ritumitra/domain';
import { describe, expect, it } from 'vitest';
import {
  connectSocket,
  countStatuses,
  createActivity,
  createPlot,
  FARM_BODY,
  listItems,
  waitForEvent,
} from '../../../__tests__/support';
import {
  buildWetLeafReadings,
  createStationFarm,
  getTimeAt,
} from '../../../__tests__/support/stationFarm';
import { storeForecasts } from '../../forecasts';

const DRY_READING = { soilMoistureVwc: 18 };
const NEVER_WATERED = { plot: { lastIrrigationDate: null } };

describe('a reading', () => {
  it('at 18% with no rain ahead raises one alert of 206,397 L', async () => {
    const { postReadings, listAlerts } = await createStationFarm();

    await postReadings(DRY_READING);

    expect(await listAlerts()).toMatchObject([
      {
        quantity: 206_397,
        unit: 'L',
        dataSource: 'sensor',
        calculationInputs: { rainNext48hMm: 0 },
      },
    ]);
  });

  it('that is repeated an hour later changes no alert', async () => {
    const { postReadings, listAlerts, clock, runJob } = await createStationFarm();
    await postReadings(DRY_READING);
    const [expectedAlert] = await listAlerts();

    clock.advanceTime(HOUR_MS);
    await postReadings(DRY_READING);
    await runJob('evaluate-farms');

    expect(await listAlerts()).toEqual([expectedAlert]);
  });

  it('raises no alert when 5 mm of rain is forecast', async () => {
    const { postReadings, listAlerts } = await createStationFarm({
      getRainMm: (hour) => (hour === 30.5 ? 5 : 0),
    });
    await postReadings(DRY_READING);
    expect(await listAlerts()).toEqual([]);
  });

  it('uses a forecast that was stored after the previous reading', async () => {
    let rainMm = 0;
    const { postReadings, listAlerts, database, forecastFeed, farm, clock } =
      await createStationFarm({ getRainMm: () => rainMm });
    await postReadings({ ts: getTimeAt(-0.25), leafWetness: 12 });
    rainMm = 1;
    const forecasts = parseForecast(await forecastFeed.fetchForecasts([farm]));
    await storeForecasts(database, forecasts, clock.now());

    await postReadings({ soilMoistureVwc: 18 });

    expect(await listAlerts()).toEqual([]);
  });

  it('says that rain could not be checked when there is no forecast', async () => {
    const { postReadings, listAlerts } = await createStationFarm({ forecastFeed: null });
    await postReadings(DRY_READING);
    expect((await listAlerts())[0].reason).toContain('Rain could not be checked');
  });

  it('does not read a null VWC as dry', async () => {
    const { postReadings, listAlerts } = await createStationFarm();
    await postReadings({ soilMoistureVwc: null, rhPct: 50 });
    expect(await listAlerts()).toEqual([]);
  });

  it('sent 50 times at once makes one alert and one notification', async () => {
    const { postReadings, listAlerts, listPushes } = await createStationFarm();

    const statusCounts = await countStatuses(50, (index) =>
      postReadings({ ...DRY_READING, ts: getTimeAt(-index / 60) }),
    );

    expect(statusCounts).toEqual({ 200: 50 });
    expect(await listAlerts()).toHaveLength(1);
    expect(listPushes()).toHaveLength(1);
  });

  it('at 30% resolves the alert, which still shows 18% and its time', async () => {
    const { postReadings, clock, farmer } = await createStationFarm();
    await postReadings(DRY_READING);
    const { cursor } = (await farmer.get('/sync')).body;
    clock.advanceTime(HOUR_MS);
    await postReadings({ soilMoistureVwc: 30 });
    expect((await farmer.get(`/sync?cursor=${cursor}`)).body.alerts).toMatchObject([
      { resolvedAt: getTimeAt(1), calculationInputs: { vwcPct: 18, readingTs: getTimeAt(0) } },
    ]);
  });

  it('near field capacity dates the plot without changing its updatedAt', async () => {
    const { postReadings, farmer, plot, clock } = await createStationFarm();
    const { cursor } = (await farmer.get('/sync')).body;
    clock.advanceTime(HOUR_MS);
    await postReadings({ soilMoistureVwc: 32 });
    expect((await farmer.get(`/sync?cursor=${cursor}`)).body.plots).toMatchObject([
      { lastFieldCapacityDate: '2026-07-15', updatedAt: plot.updatedAt },
    ]);
  });

  it('that completes 6 wet hours raises a disease alert', async () => {
    const { postReadings, listAlerts } = await createStationFarm();
    const readings = buildWetLeafReadings().slice(1);
    await postReadings(readings.slice(0, -1));
    expect(await listAlerts('pest')).toEqual([]);
    await postReadings(readings.at(-1));
    expect(await listAlerts('pest')).toMatchObject([{ dataSource: 'sensor', severity: 'warn' }]);
  });

  it("that favours a second disease adds it to the day's alert", async () => {
    const { postReadings, listAlerts, clock } = await createStationFarm({
      plot: { cropId: 'tomato' },
    });
    await postReadings(buildWetLeafReadings({ airTempC: 20.5 }));
    clock.advanceTime(HOUR_MS);
    await postReadings({ leafWetness: 12, airTempC: 12 });
    const [alert] = await listAlerts('pest');
    expect(alert.calculationInputs.threats).toHaveLength(2);
  });

  it('with a leaf wetness of 255 for 7 hours raises no disease alert', async () => {
    const { postReadings, listAlerts } = await createStationFarm();
    await postReadings(buildWetLeafReadings({ leafWetness: 255 }));
    expect(await listAlerts('pest')).toEqual([]);
  });

  it('that raises an alert tells the open app to sync', async () => {
    const { postReadings, listAlerts, server, farmer } = await createStationFarm();
    const event = waitForEvent(await connectSocket(server, farmer.token), 'sync:available');
    await postReadings(DRY_READING);
    expect(await event).toEqual({ revision: (await listAlerts())[0].revision });
  });
});

describe('without a fresh reading', () => {
  it('a station last seen 3 hours ago is stale and the alert is forecast-based', async () => {
    const { postReadings, listAlerts, farmer, stationUrl } = await createStationFarm(NEVER_WATERED);
    await postReadings({ ...DRY_READING, ts: getTimeAt(-3) });
    expect((await farmer.get(stationUrl)).body.status).toBe('stale');
    expect(await listAlerts()).toMatchObject([{ dataSource: 'forecast', unit: 'L' }]);
  });

  it('an irrigation that syncs late resolves the alert', async () => {
    const { listAlerts, farmer, plot } = await createStationFarm(NEVER_WATERED);
    await createActivity(farmer, plot.id, { type: 'irrigation', date: '2026-07-13' });
    expect(await listAlerts()).toMatchObject([{ resolvedAt: getTimeAt(0) }]);
  });

  it('"It did not rain" raises the alert that the rain had prevented', async () => {
    const { listAlerts, farmer, farm } = await createStationFarm({
      ...NEVER_WATERED,
      getRainMm: (hour) => (hour === -23.5 ? 30 : 0),
    });
    expect(await listAlerts()).toEqual([]);
    await farmer.put(`/farms/${farm.id}`, { ...FARM_BODY, rainExclusionDates: ['2026-07-14'] });
    expect(await listAlerts()).toHaveLength(1);
  });
});

describe('a saved plot', () => {
  it('recomputes its alert for a newly given soil type', async () => {
    const { postReadings, listAlerts, farmer, plot } = await createStationFarm();
    await postReadings(DRY_READING);
    await farmer.put(`/plots/${plot.id}`, { ...plot, soilType: 'loam' });
    expect(await listAlerts()).toMatchObject([{ quantity: 133_551 }]);
  });

  it('that is harvested gets no alert', async () => {
    const { postReadings, farmer } = await createStationFarm({ plot: { status: 'harvested' } });
    await postReadings(buildWetLeafReadings(DRY_READING));
    expect(await listItems(farmer, '/alerts')).toEqual([]);
  });

  it('has its alerts resolved by a harvest', async () => {
    const { postReadings, listAlerts, farmer, plot } = await createStationFarm();
    await postReadings(DRY_READING);
    await createActivity(farmer, plot.id, { type: 'harvesting' });
    expect(await listAlerts()).toMatchObject([{ resolvedAt: getTimeAt(0) }]);
  });
});

describe('the hourly job', () => {
  it('evaluates the other farms when one farm holds corrupt data', async () => {
    const { listAlerts, clock, runJob, farmer, plot, database } =
      await createStationFarm(NEVER_WATERED);
    const { farmId } = await createPlot(farmer);
    await database
      .updateTable('farms')
      .set({ rainExclusionDates: '{}' })
      .where('id', '=', farmId)
      .execute();
    clock.advanceTime(DAY_MS);
    await runJob('evaluate-farms');
    expect((await listAlerts()).filter(({ date }) => date === '2026-07-16')).toMatchObject([
      { plotId: plot.id },
    ]);
  });

  it("replaces yesterday's alert with today's", async () => {
    const { listAlerts, clock, runJob } = await createStationFarm(NEVER_WATERED);
    clock.advanceTime(DAY_MS);
    await runJob('evaluate-farms');
    expect(await listAlerts()).toMatchObject([
      { date: '2026-07-16', resolvedAt: null },
      { date: '2026-07-15', resolvedAt: getTimeAt(24) },
    ]);
  });

  it('reaches farms without a station beyond its first batch', async () => {
    const { listAlerts, clock, runJob, farmer } = await createStationFarm(NEVER_WATERED);
    for (let farmCount = 1; farmCount < 52; farmCount += 1) await createPlot(farmer);
    clock.advanceTime(DAY_MS);
    await runJob('evaluate-farms');
    expect((await listAlerts()).filter(({ date }) => date === '2026-07-16')).toHaveLength(52);
  });
});
