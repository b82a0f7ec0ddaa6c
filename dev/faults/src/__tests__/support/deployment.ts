import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createMysqlDatabase, systemClock } from '@ritumitra/backend';
import { FixedForecastFeed } from '@ritumitra/dev-server';
import { expect, onTestFinished } from 'vitest';
import { createClient } from './clients';
import { createTemporaryDirectory, startHttpStub, startMysql, startServer } from './services';

const ADMIN_CLI_PATH = fileURLToPath(
  new URL('../../../../../backend/dist/admin.js', import.meta.url),
);
const ADMIN_PHONE = '9000000000';

const FARM_BODY = { name: 'Wadi farm', lat: 20.01, lon: 73.79, areaAcres: 40 };

async function sendFixedForecast(response) {
  response.end(
    JSON.stringify(await new FixedForecastFeed(systemClock).fetchForecasts([FARM_BODY])),
  );
}

/** Starts MySQL, an SMS gateway, a forecast server and the built server, for the current test. */
export async function startDeployment(extraSettings = {}) {
  const mysql = await startMysql();
  const smsGateway = await startHttpStub((response) => response.end());
  const forecastFeed = await startHttpStub(sendFixedForecast);
  const settings = {
    DATABASE_URL: mysql.url,
    SMS_GATEWAY_URL: `${smsGateway.origin}/send?to={phone}&text={text}`,
    FORECAST_FEED_URL: forecastFeed.origin,
    PHOTO_DIRECTORY: await createTemporaryDirectory(),
    ...extraSettings,
  };
  const server = await startServer(settings);
  const database = createMysqlDatabase(mysql.url);
  onTestFinished(() => database.destroy());

  function runAdminCommand(...args) {
    return promisify(execFile)(process.execPath, [ADMIN_CLI_PATH, ...args], { env: settings });
  }

  async function requestCode(phone) {
    await createClient(server).post('/auth/request-code', { phone });
    return smsGateway.requestUrls.at(-1).searchParams.get('text').match(/\d{6}/)[0];
  }

  async function signIn(phone) {
    const code = await requestCode(phone);
    const { token, user } = (await createClient(server).post('/auth/verify', { phone, code })).body;
    return { ...createClient(server, token), user };
  }

  let farmerCount = 0;

  return {
    mysql,
    smsGateway,
    forecastFeed,
    server,
    settings,
    database,
    requestCode,
    runAdminCommand,

    async createAdmin() {
      await runAdminCommand('create-user', `--phone=${ADMIN_PHONE}`, '--name=Asha', '--role=admin');
      return signIn(ADMIN_PHONE);
    },

    /** Returns the client of a new farmer who has one farm. */
    async createFarmer() {
      farmerCount += 1;
      const farmer = await signIn(String(9_100_000_000 + farmerCount));
      const farm = (await farmer.put(`/farms/${randomUUID()}`, FARM_BODY)).body;
      return { ...farmer, farm };
    },

    /** Makes the job due, and resolves when a server has finished it. */
    async runJob(name) {
      const dueAt = new Date();
      await database.updateTable('jobs').set({ dueAt }).where('name', '=', name).execute();
      const finishedJobs = database
        .selectFrom('jobs')
        .selectAll()
        .where('name', '=', name)
        .where('dueAt', '>', dueAt);
      await expect.poll(() => finishedJobs.execute()).toHaveLength(1);
    },
  };
}

/** Links a new station to the farmer's farm, and returns a function that posts its reading. */
export async function linkStation(server, admin, farmer) {
  const serial = `RM-${farmer.user.phone.slice(-4)}`;
  const { stationKey } = (await admin.post('/admin/stations', { serial })).body;
  await farmer.put(`/farms/${farmer.farm.id}/station`, { serial });
  return (reading) =>
    createClient(server, stationKey).post(`/stations/${serial}/readings`, reading);
}
