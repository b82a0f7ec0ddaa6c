import { describe, expect, it } from 'vitest';
import {
  buildWetLeafReadings,
  createStationFarm,
  getTimeAt,
} from '../../../__tests__/support/stationFarm';

describe('six wet hours', () => {
  it('raise a pest alert when they arrive one reading at a time', async () => {
    const { clock, postReadings, listAlerts } = await createStationFarm();
    for (let hourOffset = 0; hourOffset <= 6.25; hourOffset += 0.25) {
      clock.setTime(getTimeAt(hourOffset));
      await postReadings({ leafWetness: 12, airTempC: 25 });
    }
    expect(await listAlerts('pest')).toHaveLength(1);
  });

  it('raise no pest alert when a dry reading arrives among them', async () => {
    const { clock, postReadings, listAlerts } = await createStationFarm();
    for (let hourOffset = 0; hourOffset <= 7; hourOffset += 0.5) {
      clock.setTime(getTimeAt(hourOffset));
      await postReadings({ leafWetness: hourOffset === 3 ? 0 : 12, airTempC: 25 });
    }
    expect(await listAlerts('pest')).toEqual([]);
  });

  it('raise no pest alert after backfill has interrupted them with a dry reading', async () => {
    const { clock, postReadings, listAlerts } = await createStationFarm();
    const wetValues = { leafWetness: 12, airTempC: 25 };
    await postReadings([
      { ...wetValues, ts: getTimeAt(-5.75) },
      ...buildWetLeafReadings().slice(2),
    ]);
    clock.setTime(getTimeAt(0.1));
    await postReadings(wetValues);
    await postReadings({ ts: getTimeAt(-2.5), leafWetness: 0 });
    clock.setTime(getTimeAt(0.4));
    await postReadings(wetValues);
    expect(await listAlerts('pest')).toEqual([]);
  });
});
