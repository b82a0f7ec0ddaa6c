import type { ServerContext } from '../common/context';

const REVISION_EPOCH_MS = Date.parse('2025-01-01T00:00:00Z');

/**
 * Raises every user's revision above any that a phone holds from before a database restore.
 * The new value is a count of seconds, which grows faster than any user's revision. A fixed
 * increment would repeat revisions when one backup is restored twice.
 */
export async function runRaiseRevisions({ database, clock }: ServerContext): Promise<void> {
  const latestRevision = Math.floor((clock.now().getTime() - REVISION_EPOCH_MS) / 1000);
  const { numUpdatedRows } = await database
    .updateTable('users')
    .set({ latestRevision })
    .where('latestRevision', '<', latestRevision)
    .executeTakeFirstOrThrow();
  console.log(`Users raised to revision ${latestRevision}: ${numUpdatedRows}.`);
}
