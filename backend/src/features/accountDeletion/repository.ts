import type { User } from '@ritumitra/domain';
import type { Database } from '../../common/database';

/** Foreign keys remove the user's sessions and records, and unlink their stations. */
export async function deleteUser(transaction: Database, { id, phone }: User): Promise<void> {
  await transaction.deleteFrom('signInCodes').where('phone', '=', phone).execute();
  await transaction.deleteFrom('users').where('id', '=', id).execute();
}

export async function hasUser(database: Database, id: string): Promise<boolean> {
  const row = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  return row !== undefined;
}
