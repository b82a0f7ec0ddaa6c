import { describe, expect, it } from 'vitest';
import { prepareDatabase } from '..';
import { SEED_CROPS } from '../../seeds';
import { connectDatabase, createEmptyDatabase } from './support';

describe('prepareDatabase', () => {
  it('migrates and seeds once when two servers start together', async () => {
    const databaseUrl = await createEmptyDatabase();
    const databases = [connectDatabase(databaseUrl), connectDatabase(databaseUrl)];

    await Promise.all(databases.map((database) => prepareDatabase(database, new Date())));

    const crops = await databases[0].selectFrom('crops').select('id').execute();
    expect(crops).toHaveLength(SEED_CROPS.length);
  });
});
