import { FixedForecastFeed, ManualClock } from '@ritumitra/dev-server';
import { HOUR_MS, toIndiaHour } from '@ritumitra/domain';
import { createFarm, createPlot, listItems } from './records';
import { createTestServer, START_TIME } from './testServer';

export const SERIAL = 'RM-20418';

/** Returns the time `hourOffset` hours after `START_TIME`. */
export function getTimeAt(hourOffset) {
  return new Date(Date.parse(START_TIME) + hourOffset * HOUR_MS).toISOString();
}

/** Returns a feed of warm, calm days whose rain is `getRainMm(hours after START_TIME)`. */
function createForecastFeed(getRainMm) {
  const clock = new ManualClock(START_TIME);
  const feed = new FixedForecastFeed(clock);
  feed.getOverrides = ({ dayOffset, hour }) => ({
    tempC: hour >= 10 && hour < 18 ? 33 : 23,
    rhPct: 55,
    precipMm: getRainMm(dayOffset * 24 + hour + 0.5 - toIndiaHour(clock.now())),
    windKmh: 9,
  });
  return feed;
}

/** Builds a test server with a farmer, one acre of cotton sown 10 days ago and a linked station. */
export async function createStationFarm({
  plot: plotOverrides,
  getRainMm = () => 0,
  ...serverOptions
} = {}) {
  const api = await createTestServer({
    forecastFeed: createForecastFeed(getRainMm),
    ...serverOptions,
  });
  const farmer = await api.createUser();
  const admin = await api.createUser('admin');
  const farm = await createFarm(farmer);
  // Watered today, so that the water balance raises nothing before the first reading.
  const plot = await createPlot(farmer, {
    farmId: farm.id,
    lastIrrigationDate: '2026-07-15',
    ...plotOverrides,
  });

  /** Returns a function that posts readings with the new station's key. */
  async function registerStation(serial) {
    const { stationKey } = (await admin.post('/admin/stations', { serial })).body;
    return (readings) =>
      api.createClient(stationKey).post(`/stations/${serial}/readings`, readings);
  }

  const postReadings = await registerStation(SERIAL);
  const stationUrl = `/farms/${farm.id}/station`;
  await farmer.put(stationUrl, { serial: SERIAL });

  return {
    ...api,
    farmer,
    admin,
    farm,
    plot,
    stationUrl,
    registerStation,
    postReadings,
    listAlerts: (type = 'irrigation') => listItems(farmer, `/alerts?type=${type}`),
    listPushes: () => api.pushSender.sends.map(({ payload }) => payload),
  };
}

/** Returns an hourly reading for each of the 7 hours up to `START_TIME`. */
export function buildWetLeafReadings(values = {}) {
  return [-7, -6, -5, -4, -3, -2, -1, 0].map((hourOffset) => ({
    ts: getTimeAt(hourOffset),
    leafWetness: 12,
    airTempC: 25,
    ...values,
  }));
}
