import { formatExpertReplyNotification } from '@ritumitra/domain';
import { Migrator } from 'kysely';
import uniq from 'lodash/uniq.js';
import { describe, expect, it } from 'vitest';
import { MIGRATIONS } from '../../migrations';
import { toContentEntry, toStationEntry, toUserEntry } from '../common/searchTerms';
import { listNotifications } from '../features/notifications/service';
import { connectDatabase, createEmptyDatabase } from './support';

const USER = { id: 'user', phone: '+919876543210', name: 'Dr. सुनीता PATIL 🌾' };
const STATION = { id: 7, serial: 'RM-000018' };
const CONTENT = { id: 'content', title: `${'పత్తి '.repeat(33)}ok`, cropIds: ['pigeon_pea'] };

/** Returns a database with the schema of release 1.0.0, and its migrator. */
async function createReleasedDatabase() {
  const database = connectDatabase(await createEmptyDatabase());
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  await migrator.migrateTo('009_discarded_text');

  const rowsByTable = {
    users: {
      ...USER,
      language: 'mr',
      role: 'farmer',
      alertToggles: '{}',
      createdAt: new Date(),
      revision: 1,
      latestRevision: 1,
    },
    stations: { ...STATION, keyHash: 'hash' },
    crops: ['pea', 'pigeon_pea'].map((id) => ({ id, sortOrder: 0, definition: '{}' })),
    contentItems: {
      ...CONTENT,
      cropIds: JSON.stringify(CONTENT.cropIds),
      kind: 'article',
      translationGroupId: 'group',
      lang: 'te',
      createdAtMs: 0,
    },
  };
  for (const [tableName, rows] of Object.entries(rowsByTable)) {
    await database.insertInto(tableName).values(rows).execute();
  }
  return { database, migrator };
}

async function listStoredTerms(database, tableName) {
  const rows = await database.selectFrom(tableName).select('term').execute();
  return rows.map(({ term }) => term).sort();
}

const listExpectedTerms = ({ terms }) => uniq(terms).sort();

describe('the search terms migration', () => {
  it('indexes stored records as the server indexes new ones', async () => {
    const { database, migrator } = await createReleasedDatabase();

    await migrator.migrateToLatest();

    expect({
      user: await listStoredTerms(database, 'userTerms'),
      station: await listStoredTerms(database, 'stationTerms'),
      content: await listStoredTerms(database, 'contentTerms'),
    }).toEqual({
      user: listExpectedTerms(toUserEntry(USER)),
      station: listExpectedTerms(toStationEntry(STATION)),
      content: listExpectedTerms(toContentEntry(CONTENT)),
    });
  });

  it('succeeds after a run that was interrupted before it was recorded', async () => {
    const { database, migrator } = await createReleasedDatabase();
    await MIGRATIONS['010_search_terms'].up(database);

    const { results } = await migrator.migrateTo('010_search_terms');

    expect(results).toMatchObject([{ status: 'Success' }]);
  });
});

describe('the notification title migration', () => {
  it('leaves a sent notification readable with the same text', async () => {
    const { database, migrator } = await createReleasedDatabase();
    const text = formatExpertReplyNotification('Remove the affected leaves.', 'mr');
    const target = { targetKind: 'question', targetId: 'question' };
    const delivery = { deliverAt: new Date(), sentAt: new Date(), sentRevision: 1 };
    await database
      .insertInto('notifications')
      .values({ id: 'reply', userId: USER.id, ...target, ...text, ...delivery })
      .execute();

    const { error } = await migrator.migrateToLatest();

    expect(error).toBeUndefined();
    const page = await listNotifications({ database }, { ...USER, language: 'mr' }, { limit: 10 });
    expect(page.items).toMatchObject([text]);
  });
});
