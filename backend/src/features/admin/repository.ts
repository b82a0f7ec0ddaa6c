import {
  type Page,
  parsePhoneInput,
  removeDigitSeparators,
  type User,
  type UserQuery,
} from '@ritumitra/domain';
import type { Database } from '../../common/database';
import { fetchPageById } from '../../common/pagination';
import { toUser } from '../profile';

export async function isCropInUse(database: Database, cropId: string): Promise<boolean> {
  for (const tableName of ['plots', 'questions'] as const) {
    const query = database.selectFrom(tableName).select('id').where('cropId', '=', cropId);
    if (await query.limit(1).executeTakeFirst()) return true;
  }
  return false;
}

export async function findDefinitionCropId(
  database: Database,
  tableName: 'templates' | 'rules',
  id: string,
): Promise<string | undefined> {
  const query = database.selectFrom(tableName).select('cropId').where('id', '=', id);
  return (await query.executeTakeFirst())?.cropId;
}

export function searchUsers(
  database: Database,
  { role, search, ...page }: UserQuery,
): Promise<Page<User>> {
  let query = database.selectFrom('users').selectAll();
  if (role) query = query.where('role', '=', role);
  const phone = search && parsePhoneInput(search);
  if (phone) {
    query = query.where('phone', '=', phone);
  } else if (search) {
    const phonePart = removeDigitSeparators(search) || search;
    query = query.where((eb) =>
      eb.or([
        eb(eb.fn('instr', [eb.fn('lower', ['name']), eb.val(search)]), '>', 0),
        eb(eb.fn('instr', ['phone', eb.val(phonePart)]), '>', 0),
      ]),
    );
  }
  return fetchPageById(query, 'users.id', page, toUser);
}
