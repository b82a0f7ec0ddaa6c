import { describe, expect, it } from 'vitest';
import { createActivity } from '../../../__tests__/support';
import { createStationFarm, getTimeAt } from '../../../__tests__/support/stationFarm';

const IRRIGATION = { type: 'irrigation', date: '2026-07-15' };

describe('irrigation advice', () => {
  it('continues from stored weather after the forecast has ended', async () => {
    const { clock, runJob, listAlerts } = await createStationFarm();
    clock.setTime(getTimeAt(10 * 24));
    await runJob('evaluate-farms');
    expect(await listAlerts()).toMatchObject([
      { resolvedAt: null, reason: expect.stringContaining('Rain could not be checked') },
    ]);
  });

  it("asks for water when the soil dries again after yesterday's drip", async () => {
    const { farmer, plot, clock, postReadings, listAlerts } = await createStationFarm({
      plot: { irrigation: 'drip', soilType: 'red' },
    });
    await createActivity(farmer, plot.id, IRRIGATION);
    clock.setTime(getTimeAt(28));
    await postReadings([
      { ts: getTimeAt(0), soilMoistureVwc: 16 },
      { ts: getTimeAt(2), soilMoistureVwc: 19 },
      { soilMoistureVwc: 13.5 },
    ]);
    expect(await listAlerts()).toMatchObject([{ calculationInputs: { kind: 'soil_sensor' } }]);
  });

  it('raises no probe check from a reading before the irrigation', async () => {
    const { farmer, plot, postReadings, listAlerts } = await createStationFarm();
    await postReadings({ ts: getTimeAt(-0.25), soilMoistureVwc: 18 });
    await createActivity(farmer, plot.id, IRRIGATION);
    expect(await listAlerts()).toMatchObject([{ quantity: 206_397, resolvedAt: getTimeAt(0) }]);
  });
});
