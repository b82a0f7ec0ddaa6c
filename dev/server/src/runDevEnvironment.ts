import { type Database, SCHEDULED_JOBS, startScheduler } from '@ritumitra/backend';
import { z } from 'zod';
import { buildDevServer } from './buildDevServer';
import { assertDemoDatabase, DEMO_ACCOUNTS, DEMO_SERIALS, loadDemoData } from './demo';
import { API_HOST, API_PORT, EXPO_PORT, getLanAddress } from './devSettings';
import { RecordingSmsSender } from './fakes/recordingSmsSender';
import { createStationSimulator, scenarioNameSchema } from './simulator';
import { startExpo } from './startExpo';

const READING_INTERVAL_MS = 20_000;

/** Runs the API with demo data on `database`, the station simulator and Expo, until interrupted. */
export async function runDevEnvironment(database: Database): Promise<void> {
  await assertDemoDatabase(database);
  const lanAddress = getLanAddress();
  const api = await buildDevServer(
    database,
    new RecordingSmsSender(({ phone, text }) => console.log(`SMS to ${phone}: ${text}`)),
  );
  const { server, context } = api;

  server.post(
    '/dev/scenario',
    { schema: { body: z.object({ name: scenarioNameSchema }) } },
    async ({ body }) => {
      await simulator.startScenario(body.name);
      return body;
    },
  );

  await loadDemoData(api, `http://${lanAddress}:${API_PORT}/dev/media`);
  await server.listen({ host: API_HOST, port: API_PORT });
  const simulator = await createStationSimulator(api);
  await simulator.startScenario('dry');
  setInterval(() => void simulator.postCurrentReadings().catch(console.error), READING_INTERVAL_MS);
  await startScheduler(context, SCHEDULED_JOBS);

  printInstructions(lanAddress);
  const expo = startExpo(lanAddress);
  expo.on('exit', (exitCode) => process.exit(exitCode));
  process.on('SIGINT', () => expo.kill()).on('SIGTERM', () => expo.kill());
}

function printInstructions(lanAddress: string): void {
  const { farmer, expert, admin } = DEMO_ACCOUNTS;
  console.log(`
Ritumitra is running.

  Phone (Expo Go)   exp://${lanAddress}:${EXPO_PORT}
  Browser preview   http://localhost:${EXPO_PORT}
  API reference     http://localhost:${API_PORT}/docs

  Test logins       farmer ${farmer.phone}, expert ${expert.phone}, admin ${admin.phone}
                    Any other number is a new farmer. The code appears here and in the app.
  Stations          ${DEMO_SERIALS.linked} (the farmer's), ${DEMO_SERIALS.spare} (spare, to link)
`);
}
