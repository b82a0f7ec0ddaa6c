import { randomUUID } from 'node:crypto';
import { buildDatabaseUrl, createMissingDatabase, dropDatabase } from '@ritumitra/dev-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createMysqlDatabase, prepareDatabase } from '..';
import { SEED_CROPS } from '../../seeds';
import { getTestDatabaseUrl } from './support';

describe.runIf(getTestDatabaseUrl())('prepareDatabase', () => {
  it('migrates and seeds once when two servers start together', async () => {
    const databaseUrl = buildDatabaseUrl(`ritumitra_test_${randomUUID().slice(0, 8)}`);
    await createMissingDatabase(databaseUrl);
    const databases = [createMysqlDatabase(databaseUrl), createMysqlDatabase(databaseUrl)];
    onTestFinished(async () => {
      await Promise.all(databases.map((database) => database.destroy()));
      await dropDatabase(databaseUrl);
    });

    await Promise.all(databases.map((database) => prepareDatabase(database, new Date())));

    const crops = await databases[0].selectFrom('crops').select('id').execute();
    expect(crops).toHaveLength(SEED_CROPS.length);
  });
});
