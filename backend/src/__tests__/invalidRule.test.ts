import { describe, expect, it } from 'vitest';
import { getCrop, runCatalogEdit, upsertCatalogCrop } from '../features/catalog';
import { createPlot } from './support';
import { createStationFarm } from './support/stationFarm';

describe('a stored rule whose formula is invalid', () => {
  it("does not stop the alert of another crop's plot", async () => {
    const api = await createStationFarm({ editsCatalog: true });
    const maizePlot = await createPlot(api.farmer, { ...api.plot, cropId: 'maize' });
    await runCatalogEdit(api.database, async (transaction) => {
      const cotton = await getCrop(transaction, 'cotton');
      const rules = cotton.rules.map((rule) => ({ ...rule, quantityFormula: '1 +' }));
      await upsertCatalogCrop(transaction, { ...cotton, rules });
    });

    await api.postReadings({ soilMoistureVwc: 18 });

    expect(await api.listAlerts()).toMatchObject([{ plotId: maizePlot.id }]);
    expect(api.logLines.join('')).toContain('rule evaluation failed');
  });
});
