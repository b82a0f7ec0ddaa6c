import type { SyncedEntity } from '@ritumitra/domain';
import { sql } from 'kysely';
import pRetry from 'p-retry';
import { ApiError } from '../apiError';
import { isDeadlockError } from './databaseErrors';
import type { Database } from './tables';

/** A transaction that holds the row lock of one user. Records that it changes take `revision`. */
export interface UserWrite {
  transaction: Database;
  userId: string;
  revision: number;
}

/**
 * Runs `operation` in a transaction, and again after a deadlock. `operation` must not start another
 * transaction or call the network.
 */
export function runTransaction<Result>(
  database: Database,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return pRetry(() => database.transaction().execute(operation), {
    retries: 4,
    minTimeout: 10,
    randomize: true,
    shouldRetry: isDeadlockError,
  });
}

/** Runs `operation` under the row lock of `userId`, with that user's next revision. */
export function runUserWrite<Result>(
  database: Database,
  userId: string,
  operation: (write: UserWrite) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    const revision = (await lockUsers(transaction, [userId])).get(userId);
    if (revision === undefined) throw new ApiError('not_found', `user ${userId} does not exist`);
    await incrementRevisions(transaction, [userId]);
    return operation({ transaction, userId, revision });
  });
}

/**
 * Locks users in ascending id order and returns the next revision of each. A caller that writes a
 * record with that revision must also call `incrementRevisions`.
 */
export async function lockUsers(
  transaction: Database,
  userIds: string[],
): Promise<Map<string, number>> {
  const rows = await transaction
    .selectFrom('users')
    .select(['id', 'latestRevision'])
    .where('id', 'in', userIds)
    .orderBy('id')
    .forUpdate()
    .execute();
  return new Map(rows.map((row) => [row.id, row.latestRevision + 1]));
}

export async function incrementRevisions(transaction: Database, userIds: string[]): Promise<void> {
  await transaction
    .updateTable('users')
    .set((eb) => ({ latestRevision: eb('latestRevision', '+', 1) }))
    .where('id', 'in', userIds)
    .execute();
}

/** Returns the subquery for the revision of a row's owner. Use it after `incrementRevisions`. */
export function selectOwnerRevision(tableName: SyncedEntity) {
  return sql<number>`(select latest_revision from users where users.id = ${sql.table(tableName)}.user_id)`;
}
