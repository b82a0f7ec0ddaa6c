import { SYNCED_ENTITIES, type SyncedEntity, type SyncPage, type User } from '@ritumitra/domain';

/** `users` holds one record: the profile of the signed-in user. */
export const ENTITY_NAMES = ['users', ...SYNCED_ENTITIES] as const;
export type EntityName = (typeof ENTITY_NAMES)[number];

export type RecordTypes = { [Name in SyncedEntity]: SyncPage[Name][number] } & { users: User };

/** The records of each entity, by id. */
export type RecordTables = { [Name in EntityName]: Record<string, RecordTypes[Name]> };

export function createEmptyTables(): RecordTables {
  return {
    users: {},
    farms: {},
    plots: {},
    tasks: {},
    activities: {},
    alerts: {},
    questions: {},
    messages: {},
  };
}

export function setRecord<Name extends EntityName>(
  tables: RecordTables,
  entity: Name,
  record: RecordTypes[Name],
): void {
  const table: Record<string, RecordTypes[Name]> = tables[entity];
  table[record.id] = record;
}
