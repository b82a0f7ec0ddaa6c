import { assignInsertedValues, type Database, type Row, runTransaction } from '../database';

/** Creates the row of each job in `jobNames` that has none, due at `now`. */
export async function insertMissingJobs(
  database: Database,
  jobNames: string[],
  now: Date,
): Promise<void> {
  await database
    .insertInto('jobs')
    .values(jobNames.map((name) => ({ name, dueAt: now, leaseExpiresAt: now })))
    .onDuplicateKeyUpdate(assignInsertedValues(['name']))
    .execute();
}

export function listJobs(database: Database): Promise<Row<'jobs'>[]> {
  return database.selectFrom('jobs').selectAll().execute();
}

/** Commits a lease on job `name`. Returns false when it is not due or another process has it. */
export function acquireLease(
  database: Database,
  name: string,
  now: Date,
  leaseExpiresAt: Date,
): Promise<boolean> {
  return runTransaction(database, async (transaction) => {
    const dueJob = await transaction
      .selectFrom('jobs')
      .select('name')
      .where('name', '=', name)
      .where('dueAt', '<=', now)
      .where('leaseExpiresAt', '<=', now)
      .forUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (dueJob) await updateJob(transaction, name, { leaseExpiresAt });
    return dueJob !== undefined;
  });
}

export async function updateJob(
  database: Database,
  name: string,
  changes: { leaseExpiresAt: Date; dueAt?: Date },
): Promise<void> {
  await database.updateTable('jobs').set(changes).where('name', '=', name).execute();
}
