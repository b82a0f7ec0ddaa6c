import { randomUUID } from 'node:crypto';
import { addDays, toIndiaDate } from '@ritumitra/domain';
import pRetry, { AbortError } from 'p-retry';
import { describe, expect, it } from 'vitest';
import { linkStation, startDeployment } from './support/deployment';

const FARMER_COUNT = 12;
const PLOTS_PER_FARMER = 15;
const PLOT_COUNT = FARMER_COUNT * PLOTS_PER_FARMER;

const today = toIndiaDate(new Date());
const PLOT_BODY = {
  cropId: 'cotton',
  season: 'kharif',
  sowingDate: addDays(today, -10),
  areaAcres: 1,
  irrigation: 'flood',
};

/** Repeats a request that got no reply or a 503. An acknowledged write is never sent again. */
function sendUntilAcknowledged(sendRequest) {
  return pRetry(
    async () => {
      const { status, body } = await sendRequest().catch(() => ({ status: 503 }));
      if (status === 503) throw new Error('the server is unavailable');
      if (status !== 200) throw new AbortError(`status ${status}: ${body.message}`);
    },
    { retries: 600, minTimeout: 100, factor: 1 },
  );
}

/** Saves plots one by one, each with an expense and a dry reading that raises its alert. */
async function writePlots({ farmer, postReading }) {
  for (let plotIndex = 0; plotIndex < PLOTS_PER_FARMER; plotIndex += 1) {
    const plot = { ...PLOT_BODY, id: randomUUID(), farmId: farmer.farm.id };
    const activity = { id: randomUUID(), plotId: plot.id, date: today, type: 'weeding', cost: 500 };
    const reading = { ts: new Date().toISOString(), soilMoistureVwc: 18 };
    await sendUntilAcknowledged(() => farmer.put(`/plots/${plot.id}`, plot));
    await sendUntilAcknowledged(() => farmer.put(`/activities/${activity.id}`, activity));
    await sendUntilAcknowledged(() => postReading(reading));
  }
}

async function createWriters({ server, createAdmin, createFarmer }) {
  const admin = await createAdmin();
  const writers = [];
  while (writers.length < FARMER_COUNT) {
    const farmer = await createFarmer();
    writers.push({ farmer, postReading: await linkStation(server, admin, farmer) });
  }
  return writers;
}

async function countRows(query) {
  const { rowCount } = await query
    .select((eb) => eb.fn.countAll().as('rowCount'))
    .executeTakeFirst();
  return rowCount;
}

describe('SIGKILL under load', () => {
  it.each(['server', 'mysql'])(
    'of %s loses no write and duplicates no alert',
    async (serviceName) => {
      const deployment = await startDeployment();
      const { database } = deployment;
      const writers = await createWriters(deployment);

      async function killAndRestart() {
        await expect
          .poll(() => countRows(database.selectFrom('readings')))
          .toBeGreaterThan(PLOT_COUNT / 4);
        await deployment[serviceName].stop('SIGKILL');
        await deployment[serviceName].restart();
        expect(await countRows(database.selectFrom('readings'))).toBeLessThan(PLOT_COUNT);
      }
      await Promise.all([...writers.map(writePlots), killAndRestart()]);

      const alerts = database.selectFrom('alerts').where('type', '=', 'irrigation');
      expect(await countRows(database.selectFrom('plots'))).toBe(PLOT_COUNT);
      expect(await countRows(database.selectFrom('activities'))).toBe(PLOT_COUNT);
      expect(await countRows(database.selectFrom('readings'))).toBe(PLOT_COUNT);
      expect(await countRows(alerts)).toBe(PLOT_COUNT);
      expect(await countRows(alerts.innerJoin('notifications', 'targetId', 'alerts.id'))).toBe(
        PLOT_COUNT,
      );
    },
  );
});
