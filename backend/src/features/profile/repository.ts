import { randomUUID } from 'node:crypto';
import type { AlertToggles, User } from '@ritumitra/domain';
import type { Database, Row, UserWrite } from '../../common/database';
import { indexRecords } from '../../common/searchIndex';
import { toUserEntry } from '../../common/searchTerms';

const DEFAULT_ALERT_TOGGLES: AlertToggles = {
  irrigation: true,
  pest: true,
  nutrition: true,
  weather: true,
};

export type UserChanges = Partial<
  Pick<User, 'name' | 'district' | 'language' | 'role' | 'alertToggles'>
>;

export function toUser({ createdAt, latestRevision, ...columns }: Row<'users'>): User {
  return { ...columns, createdAt: createdAt.toISOString() };
}

export async function getUser(database: Database, id: string): Promise<User> {
  return toUser(
    await database.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
  );
}

export async function findUserByPhone(
  database: Database,
  phone: string,
): Promise<User | undefined> {
  const row = await database
    .selectFrom('users')
    .selectAll()
    .where('phone', '=', phone)
    .executeTakeFirst();
  return row && toUser(row);
}

export async function insertUser(
  transaction: Database,
  fields: Pick<User, 'phone' | 'name' | 'language' | 'role'>,
  createdAt: Date,
): Promise<User> {
  const id = randomUUID();
  const alertToggles = JSON.stringify(DEFAULT_ALERT_TOGGLES);
  await transaction
    .insertInto('users')
    .values({ ...fields, id, alertToggles, createdAt, revision: 1, latestRevision: 1 })
    .execute();
  await indexRecords(transaction, 'users', [toUserEntry({ ...fields, id })]);
  return getUser(transaction, id);
}

export async function updateUser(
  { transaction, userId, revision }: UserWrite,
  { alertToggles, ...changes }: UserChanges,
): Promise<User> {
  await transaction
    .updateTable('users')
    .set({ ...changes, alertToggles: alertToggles && JSON.stringify(alertToggles), revision })
    .where('id', '=', userId)
    .execute();
  const user = await getUser(transaction, userId);
  if (changes.name !== undefined) await indexRecords(transaction, 'users', [toUserEntry(user)]);
  return user;
}

/** The locks serialise concurrent demotions and deletions of admins. */
export async function lockAdminIds(transaction: Database): Promise<string[]> {
  const rows = await transaction
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'admin')
    .orderBy('id')
    .forUpdate()
    .execute();
  return rows.map((row) => row.id);
}
