import { Migrator } from 'kysely';
import { MIGRATIONS } from '../migrations';
import type { Database } from './common/database';
import { seedCatalog } from './features/catalog';

/** Applies pending migrations and seeds an empty catalogue. Safe to run from several processes. */
export async function prepareDatabase(database: Database, now: Date): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('migrating the database at DATABASE_URL failed', { cause: error });
  await seedCatalog(database, now);
}
