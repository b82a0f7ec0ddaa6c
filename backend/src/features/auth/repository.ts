import type { Updateable } from 'kysely';
import { assignInsertedValues, type Database, type Row, type Tables } from '../../common/database';

/** Creates the code row of `phone` unless it exists, so that there is a row to lock. */
export async function insertMissingCodeRow(
  transaction: Database,
  phone: string,
  now: Date,
): Promise<void> {
  await transaction
    .insertInto('signInCodes')
    .values({ phone, language: 'en', attemptCount: 0, expiresAt: now, requestTimesMs: '[]' })
    .onDuplicateKeyUpdate(assignInsertedValues(['phone']))
    .execute();
}

export function lockCodeRow(
  transaction: Database,
  phone: string,
): Promise<Row<'signInCodes'> | undefined> {
  return transaction
    .selectFrom('signInCodes')
    .selectAll()
    .where('phone', '=', phone)
    .forUpdate()
    .executeTakeFirst();
}

export async function updateCodeRow(
  database: Database,
  phone: string,
  changes: Updateable<Tables['signInCodes']>,
): Promise<void> {
  await database.updateTable('signInCodes').set(changes).where('phone', '=', phone).execute();
}

export async function deleteCodesExpiredBefore(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('signInCodes').where('expiresAt', '<', cutoff).execute();
}

export async function insertSession(database: Database, session: Row<'sessions'>): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

export function findSessionUsers(
  database: Database,
  tokenHashes: readonly string[],
): Promise<(Row<'users'> & Pick<Row<'sessions'>, 'tokenHash' | 'lastUsedAt'>)[]> {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(['sessions.tokenHash', 'sessions.lastUsedAt'])
    .where('sessions.tokenHash', 'in', tokenHashes)
    .execute();
}

export async function updateSessionUse(
  database: Database,
  tokenHash: string,
  lastUsedAt: Date,
): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ lastUsedAt })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export async function deleteSessionsUnusedSince(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('sessions').where('lastUsedAt', '<', cutoff).execute();
}
