import { describe, expect, it } from 'vitest';
import { createFarm } from '../../../__tests__/support';
import { createStationFarm } from '../../../__tests__/support/stationFarm';

describe('moving a plot to another farm', () => {
  it('clears lastFieldCapacityDate', async () => {
    const { farmer, plot, postReadings } = await createStationFarm();
    await postReadings({ soilMoistureVwc: 34 });
    const { id: farmId } = await createFarm(farmer);
    const { body } = await farmer.put(`/plots/${plot.id}`, { ...plot, farmId });
    expect(body.lastFieldCapacityDate).toBeNull();
  });

  it('syncs its alerts with the new farmId', async () => {
    const { farmer, plot } = await createStationFarm({ plot: { sowingDate: '2026-07-15' } });
    const { id: farmId } = await createFarm(farmer);
    const { cursor } = (await farmer.get('/sync')).body;
    await farmer.put(`/plots/${plot.id}`, { ...plot, farmId });
    expect((await farmer.get(`/sync?cursor=${cursor}`)).body.alerts).toMatchObject([{ farmId }]);
  });
});
