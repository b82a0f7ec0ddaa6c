import {
  createApiClient,
  createStationSimulator,
  DEMO_ACCOUNTS,
  loadDemoData,
} from '@ritumitra/dev-server';
import type { TestApi } from '../support/servers';
import { createFarm, createUser, createUserWithProfile } from '../support/testData';
import { createEdgeCaseFarmer } from './edgeCaseFarmer';

export const ACCOUNT_NAMES = [
  'visitor',
  'no-profile',
  'no-farm',
  'no-plot',
  'farmer',
  'edge-case',
  'expert',
  'admin',
] as const;

export type AccountName = (typeof ACCOUNT_NAMES)[number];
export type Accounts = Awaited<ReturnType<typeof createAccounts>>;

/** Loads the demo, and adds farmers who have entered nothing yet. A visitor is signed out. */
export async function createAccounts(api: TestApi) {
  await loadDemoData(api, `${api.server.listeningOrigin}/dev/media`);
  const simulator = await createStationSimulator(api);
  await simulator.startScenario('dry');

  const farmerWithoutPlot = await createUserWithProfile(api, 'farmer');
  await createFarm(farmerWithoutPlot);

  return {
    visitor: null,
    'no-profile': await createUser(api, 'farmer'),
    'no-farm': await createUserWithProfile(api, 'farmer'),
    'no-plot': farmerWithoutPlot,
    farmer: await createApiClient(api, DEMO_ACCOUNTS.farmer),
    'edge-case': await createEdgeCaseFarmer(api),
    expert: await createApiClient(api, DEMO_ACCOUNTS.expert),
    admin: await createApiClient(api, DEMO_ACCOUNTS.admin),
  };
}
