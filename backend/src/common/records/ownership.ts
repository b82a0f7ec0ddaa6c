import type { SyncedEntity } from '@ritumitra/domain';
import { ApiError } from '../apiError';
import type { Database, UserWrite } from '../database';

export function createNotFoundError(entity: SyncedEntity, id: string): ApiError {
  return new ApiError('not_found', `${entity}/${id} does not exist`);
}

/** Throws `not_found` unless the record exists and belongs to `userId`. */
export async function assertOwnership(
  database: Database,
  userId: string,
  entity: SyncedEntity,
  id: string,
): Promise<void> {
  if ((await findOwnerId(database, entity, id)) !== userId) throw createNotFoundError(entity, id);
}

/** Returns how `id` relates to the writing user. */
export async function getIdStatus(
  { transaction, userId }: UserWrite,
  entity: SyncedEntity,
  id: string,
): Promise<'owned' | 'deleted' | 'foreign' | 'unused'> {
  const ownerId = await findOwnerId(transaction, entity, id);
  if (ownerId !== undefined) return ownerId === userId ? 'owned' : 'foreign';

  const tombstone = await transaction
    .selectFrom('tombstones')
    .select('userId')
    .where('id', '=', id)
    .where('entity', '=', entity)
    .executeTakeFirst();
  if (!tombstone) return 'unused';
  return tombstone.userId === userId ? 'deleted' : 'foreign';
}

/** Throws `not_found` when `id` is another user's, and `record_deleted` when it was deleted. */
export async function assertWritableId(
  write: UserWrite,
  entity: SyncedEntity,
  id: string,
): Promise<void> {
  const status = await getIdStatus(write, entity, id);
  if (status === 'deleted') throw createDeletedError(entity, id);
  if (status === 'foreign') throw createNotFoundError(entity, id);
}

/** Throws unless the writing user owns the record that a child is saved under. */
export async function assertWritableParent(
  write: UserWrite,
  entity: SyncedEntity,
  id: string,
): Promise<void> {
  const status = await getIdStatus(write, entity, id);
  if (status === 'deleted') throw createDeletedError(entity, id);
  if (status !== 'owned') throw createNotFoundError(entity, id);
}

function createDeletedError(entity: SyncedEntity, id: string): ApiError {
  return new ApiError('record_deleted', `${entity}/${id} was deleted`);
}

async function findOwnerId(
  database: Database,
  entity: SyncedEntity,
  id: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom(entity)
    .select('userId')
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.userId;
}
