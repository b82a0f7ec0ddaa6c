import { describe, expect, it } from 'vitest';
import { createPlot } from '../../../__tests__/support';
import { buildWetLeafReadings, createStationFarm } from '../../../__tests__/support/stationFarm';

const listTexts = (database) => database.selectFrom('alertTexts').selectAll().execute();

describe("an alert's texts", () => {
  it('are not stored again for the same alert on a second plot', async () => {
    const { database, postReadings, listAlerts, farmer, farm } = await createStationFarm();
    await postReadings(buildWetLeafReadings());
    const firstTexts = await listTexts(database);

    await createPlot(farmer, { farmId: farm.id, lastIrrigationDate: '2026-07-15' });

    expect(await listAlerts('pest')).toHaveLength(2);
    expect(await listTexts(database)).toEqual(firstTexts);
  });

  it("are absent from the alert's own row", async () => {
    const { database, postReadings, listAlerts } = await createStationFarm();
    await postReadings(buildWetLeafReadings());
    const [{ calculationInputs }] = await listAlerts('pest');

    const rows = await database.selectFrom('alerts').select('calculationInputs').execute();

    expect(JSON.stringify(rows)).not.toContain(calculationInputs.threats[0].symptoms.mr);
  });

  it('do not change when the catalogue does', async () => {
    const { admin, postReadings, listAlerts } = await createStationFarm({ editsCatalog: true });
    await postReadings({ soilMoistureVwc: 18 });

    await admin.patch('/admin/crops/cotton', { names: { en: 'Kapas' } });

    expect((await listAlerts())[0].calculationInputs.cropNames.en).toBe('Cotton');
  });

  it('are read from a row that holds them itself, as release 1.0.0 stored it', async () => {
    const { database, postReadings, listAlerts } = await createStationFarm();
    await postReadings(buildWetLeafReadings());
    const [alert] = await listAlerts('pest');

    await database
      .updateTable('alerts')
      .set({ calculationInputs: JSON.stringify(alert.calculationInputs) })
      .where('id', '=', alert.id)
      .execute();

    expect(await listAlerts('pest')).toEqual([alert]);
  });
});
