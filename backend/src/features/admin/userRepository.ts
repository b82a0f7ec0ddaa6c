import {
  type Page,
  parsePhoneInput,
  removeDigitSeparators,
  type User,
  type UserQuery,
} from '@ritumitra/domain';
import type { Database } from '../../common/database';
import { fetchPageById } from '../../common/pagination';
import { findRarestTerm, selectTermIds } from '../../common/searchIndex';
import { toUser } from '../profile';

/** `search` is a whole phone number, or a part of a number or a name. */
export async function searchUsers(
  database: Database,
  { role, search, ...page }: UserQuery,
): Promise<Page<User>> {
  let users = database.selectFrom('users').selectAll('users');
  if (role) users = users.where('role', '=', role);
  if (!search) return fetchPageById(users, 'users.id', page, toUser);

  const phone = parsePhoneInput(search);
  if (phone) return fetchPageById(users.where('phone', '=', phone), 'users.id', page, toUser);

  const digits = removeDigitSeparators(search);
  const text = /^\+?\d+$/.test(digits) ? digits : search;
  const matches = users.where((eb) =>
    eb.or([
      eb(eb.fn('instr', [eb.fn('lower', ['name']), eb.val(text)]), '>', 0),
      eb(eb.fn('instr', ['phone', eb.val(text)]), '>', 0),
    ]),
  );
  const rarest = await findRarestTerm(database, 'users', text);
  if (!rarest) return fetchPageById(matches, 'users.id', page, toUser);

  const candidates = selectTermIds('users', rarest.term).as('candidates');
  const indexedMatches = matches.innerJoin(candidates, 'candidates.id', 'users.id');
  return fetchPageById(indexedMatches, 'candidates.id', page, toUser);
}
