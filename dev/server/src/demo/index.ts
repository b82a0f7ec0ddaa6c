import type { BuiltServer, Database } from '@ritumitra/backend';
import { toIndiaDate } from '@ritumitra/domain';
import { createApiClient } from '../apiClient';
import { buildDemoContent } from './content';
import { DEMO_ACCOUNTS, DEMO_SERIALS } from './demoIdentities';
import { createDemoQuestions } from './demoQuestions';
import { createDemoSeason } from './demoSeason';

export * from './demoIdentities';

/** Throws when `database` has users but no demo account, as a production database would. */
export async function assertDemoDatabase(database: Database): Promise<void> {
  const tables = await database.introspection.getTables();
  if (!tables.some((table) => table.name === 'users')) return;

  const anyUser = await database.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (anyUser && !(await hasDemoAccount(database))) {
    throw new Error(
      'DATABASE_URL names a database that has users but no demo account. Give the dev server a database of its own.',
    );
  }
}

/** Loads the demo through the API, unless it is loaded. */
export async function loadDemoData(api: BuiltServer, mediaBaseUrl: string): Promise<void> {
  const { database, clock } = api.context;
  const contentItems = buildDemoContent(mediaBaseUrl, clock.now());
  if (await hasDemoAccount(database)) return updateMediaUrls(database, mediaBaseUrl);

  const farmer = await createApiClient(api, DEMO_ACCOUNTS.farmer);
  const expert = await createApiClient(api, DEMO_ACCOUNTS.expert);
  const admin = await createApiClient(api, DEMO_ACCOUNTS.admin);
  for (const client of [farmer, expert, admin]) {
    await client.request('PATCH', '/me', { district: 'Nashik' });
  }

  await admin.request('PUT', '/admin/config', { customerCareNumber: '1800 000 0000' });
  for (const item of contentItems) await admin.request('POST', '/admin/content', item);
  for (const serial of Object.values(DEMO_SERIALS)) {
    await admin.request('POST', '/admin/stations', { serial });
  }

  const cottonPlot = await createDemoSeason(farmer, toIndiaDate(clock.now()));
  await farmer.request('PUT', `/farms/${cottonPlot.farmId}/station`, {
    serial: DEMO_SERIALS.linked,
  });
  await createDemoQuestions(farmer, expert, cottonPlot);
}

async function hasDemoAccount(database: Database): Promise<boolean> {
  const phones = Object.values(DEMO_ACCOUNTS).map(({ phone }) => phone);
  const rows = await database
    .selectFrom('users')
    .select('id')
    .where('phone', 'in', phones)
    .execute();
  return rows.length > 0;
}

/** The machine's network address can change between runs. */
async function updateMediaUrls(database: Database, mediaBaseUrl: string): Promise<void> {
  const rebaseUrl = (url: string | null) => url?.replace(/^.*\/dev\/media/, mediaBaseUrl);
  const videos = await database
    .selectFrom('contentItems')
    .selectAll()
    .where('kind', '=', 'video')
    .execute();
  for (const { id, url, thumbnailUrl } of videos) {
    await database
      .updateTable('contentItems')
      .set({ url: rebaseUrl(url), thumbnailUrl: rebaseUrl(thumbnailUrl) })
      .where('id', '=', id)
      .execute();
  }
}
