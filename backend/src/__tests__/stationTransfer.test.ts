import { MINUTE_MS } from '@ritumitra/domain';
import { describe, expect, it } from 'vitest';
import { createPlot, listItems } from './support';
import { buildWetLeafReadings, createStationFarm, SERIAL } from './support/stationFarm';

describe("a station that moves to another user's farm", () => {
  it.each([
    ['irrigation', { soilMoistureVwc: 18 }],
    ['pest', buildWetLeafReadings()],
  ])('raises no %s alert there from its earlier readings', async (type, readings) => {
    const { farmer, stationUrl, postReadings, createUser, clock } = await createStationFarm();
    const newOwner = await createUser();
    const { farmId } = await createPlot(newOwner, { lastIrrigationDate: '2026-07-15' });
    await postReadings(readings);

    clock.advanceTime(MINUTE_MS);
    await farmer.delete(stationUrl);
    await newOwner.put(`/farms/${farmId}/station`, { serial: SERIAL });

    expect(await listItems(newOwner, `/alerts?type=${type}`)).toEqual([]);
  });
});
