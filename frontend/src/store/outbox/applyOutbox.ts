import { createNextState } from '@reduxjs/toolkit';
import type { PublishedCrop } from '@ritumitra/domain';
import { deleteRecord, putRecord } from '../records/recordMutations';
import type { EntityName, RecordTables, RecordTypes } from '../records/recordTables';
import type { QueuedWrite } from './outboxEntry';

/** Returns `tables` as they will be once the server has accepted `writes`. */
export function applyOutbox(
  tables: RecordTables,
  writes: QueuedWrite[],
  crops: PublishedCrop[],
): RecordTables {
  return createNextState(tables, (draft) => {
    for (const write of writes) applyWrite(draft, write, crops);
  });
}

function applyWrite<Name extends EntityName>(
  tables: RecordTables,
  { entity, recordId, localChange }: QueuedWrite<Name>,
  crops: PublishedCrop[],
): void {
  const record: RecordTypes[Name] | undefined = tables[entity][recordId];
  switch (localChange.type) {
    case 'put':
      putRecord(tables, entity, localChange.record, crops);
      break;
    case 'patch':
      if (record) putRecord(tables, entity, { ...record, ...localChange.fields }, crops);
      break;
    case 'delete':
      deleteRecord(tables, entity, recordId);
      break;
  }
}
