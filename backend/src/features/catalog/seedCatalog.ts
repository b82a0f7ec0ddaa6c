import { randomUUID } from 'node:crypto';
import { LANGUAGES } from '@ritumitra/domain';
import { SEED_CROPS, SEED_GUIDANCE } from '../../../seeds';
import { type Database, isDuplicateKeyError, runTransaction } from '../../common/database';
import { indexRecords } from '../../common/searchIndex';
import { toContentEntry } from '../../common/searchTerms';
import { upsertCatalogCrop } from './repository';

/** Loads the seeds once per database, so a restart never overwrites an admin's edits. */
export function seedCatalog(database: Database, now: Date): Promise<void> {
  return runTransaction(database, async (transaction) => {
    if (!(await insertFirstVersion(transaction))) return;
    for (const crop of SEED_CROPS) await upsertCatalogCrop(transaction, crop);
    await insertGuidance(transaction, now);
  });
}

/** Returns false when the database is seeded, or another process is seeding it. */
async function insertFirstVersion(transaction: Database): Promise<boolean> {
  try {
    await transaction
      .insertInto('configValues')
      .values({ name: 'catalogVersion', value: randomUUID() })
      .execute();
    return true;
  } catch (error) {
    if (isDuplicateKeyError(error)) return false;
    throw error;
  }
}

async function insertGuidance(transaction: Database, publishedAt: Date): Promise<void> {
  const items = SEED_GUIDANCE.flatMap((guidance, index) =>
    LANGUAGES.map((lang) => ({
      id: randomUUID(),
      kind: 'guidance' as const,
      translationGroupId: guidance.id,
      lang,
      cropIds: guidance.cropIds,
      title: guidance.titles[lang],
      body: guidance.bodies[lang],
      publishedAt,
      // The admin's list is newest first, so descending times keep the order of the seeds.
      createdAtMs: publishedAt.getTime() - index,
    })),
  );
  const rows = items.map((item) => ({ ...item, cropIds: JSON.stringify(item.cropIds) }));
  await transaction.insertInto('contentItems').values(rows).execute();
  await indexRecords(transaction, 'contentItems', items.map(toContentEntry));
}
