import { describe, expect, it } from 'vitest';
import { createActivity, createPlot, listItems } from '../../../__tests__/support';
import { createStationFarm, getTimeAt } from '../../../__tests__/support/stationFarm';

const listStatuses = (farmer, farm) => listItems(farmer, `/farms/${farm.id}/irrigation-status`);

describe('GET /farms/:id/irrigation-status', () => {
  it('lists the active plots, the most urgent first', async () => {
    const { postReadings, farmer, farm, plot } = await createStationFarm();
    await createPlot(farmer, { farmId: farm.id, sowingDate: '2026-08-01' });
    await createPlot(farmer, { farmId: farm.id, status: 'harvested' });
    await postReadings({ soilMoistureVwc: 18 });
    expect(await listStatuses(farmer, farm)).toMatchObject([
      { plotId: plot.id, status: 'water_now', dose: { litres: 206_397 } },
      { status: 'none_needed', cause: 'not_sown' },
    ]);
  });

  it('shows dry soil and the rain that the alert waits for', async () => {
    const { postReadings, farmer, farm } = await createStationFarm({ getRainMm: () => 0.25 });
    await postReadings({ soilMoistureVwc: 14 });
    expect(await listStatuses(farmer, farm)).toMatchObject([
      { status: 'wait_for_rain', vwcPct: 14, rainNext48hMm: 12 },
    ]);
  });

  it('dates the next watering of a plot without readings', async () => {
    const { farmer, farm } = await createStationFarm({
      plot: { lastIrrigationDate: '2026-07-12' },
    });
    expect(await listStatuses(farmer, farm)).toMatchObject([
      { status: 'next_watering', dataSource: 'forecast', nextWateringDate: '2026-07-20' },
    ]);
  });

  it("charts the probe's daily mean beside logged irrigation", async () => {
    const { postReadings, farmer, farm, plot } = await createStationFarm();
    await createActivity(farmer, plot.id, {
      type: 'irrigation',
      date: '2026-07-12',
      inputQty: 40_470,
      inputUnit: 'L',
    });
    await postReadings([
      { ts: getTimeAt(-73), soilMoistureVwc: 30 },
      { ts: getTimeAt(-72), soilMoistureVwc: 33 },
      { soilMoistureVwc: 28 },
    ]);
    const [{ outlook }] = await listStatuses(farmer, farm);
    expect(outlook).toContainEqual({
      date: '2026-07-12',
      vwcPct: 31.5,
      rainMm: 0,
      irrigationMm: 10,
    });
  });

  it('leaves a probe fault out of the daily mean', async () => {
    const { postReadings, farmer, farm } = await createStationFarm();
    await postReadings([
      { ts: getTimeAt(-24), soilMoistureVwc: 30 },
      { ts: getTimeAt(-23), soilMoistureVwc: 0 },
      { soilMoistureVwc: 28 },
    ]);
    const [{ outlook }] = await listStatuses(farmer, farm);
    expect(outlook.find(({ date }) => date === '2026-07-14').vwcPct).toBe(30);
  });

  it('names the sync cursor that it is current for', async () => {
    const { farmer, plot } = await createStationFarm();
    const { body } = await farmer.get(`/farms/${plot.farmId}/irrigation-status`);
    expect(body.syncCursor).toBe((await farmer.get('/sync')).body.cursor);
  });
});
