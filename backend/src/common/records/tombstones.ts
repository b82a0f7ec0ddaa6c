import type { SyncedEntity } from '@ritumitra/domain';
import { sql } from 'kysely';
import type { UserWrite } from '../database';

/** Replaces the rows of `entity` whose `columnName` is in `ids` with tombstones. */
export async function deleteWithTombstones(
  { transaction, revision }: UserWrite,
  entity: SyncedEntity,
  columnName: 'id' | 'plotId',
  ids: string[],
): Promise<void> {
  const tombstoneRows = transaction
    .selectFrom(entity)
    .select(['id', 'userId', sql.lit(entity).as('entity'), sql.lit(revision).as('revision')])
    .where(sql.ref(columnName), 'in', ids);
  await transaction
    .insertInto('tombstones')
    .columns(['id', 'userId', 'entity', 'revision'])
    .expression(tombstoneRows)
    .execute();
  await transaction.deleteFrom(entity).where(sql.ref(columnName), 'in', ids).execute();
}
