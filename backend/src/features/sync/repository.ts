import type { Tombstone } from '@ritumitra/domain';
import { sql } from 'kysely';
import type { Database } from '../../common/database';
import { CHANGE_TABLES, type ChangeKey } from './cursor';

interface ChangeRange {
  userId: string;
  after: ChangeKey;
  maxRevision: number;
  limit: number;
}

/** Returns the keys of the first `limit` changes after `after`, in order, from indexes alone. */
export function findChangeKeys(
  database: Database,
  { userId, after, maxRevision, limit }: ChangeRange,
): Promise<ChangeKey[]> {
  const tableQueries = CHANGE_TABLES.map((tableName, tableIndex) => {
    const tableKeys = database
      .selectFrom(tableName)
      .select(['revision', sql.lit(tableIndex).as('tableIndex'), 'id'])
      .where('userId', '=', userId)
      .where('revision', '<=', maxRevision)
      .where('revision', tableIndex < after.tableIndex ? '>' : '>=', after.revision)
      .$if(tableIndex === after.tableIndex, (query) =>
        query.where((eb) => eb('revision', '>', after.revision).or('id', '>', after.id)),
      )
      .orderBy('revision')
      .orderBy('id')
      .limit(limit);
    return database.selectFrom(tableKeys.as('tableKeys')).selectAll();
  });

  return tableQueries
    .reduce((union, query) => union.unionAll(query))
    .orderBy('revision')
    .orderBy('tableIndex')
    .orderBy('id')
    .limit(limit)
    .execute();
}

export function findTombstones(
  database: Database,
  userId: string,
  ids: string[],
): Promise<Tombstone[]> {
  return database
    .selectFrom('tombstones')
    .select(['entity', 'id', 'revision'])
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .execute();
}
