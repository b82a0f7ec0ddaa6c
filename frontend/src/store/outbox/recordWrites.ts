import type { RecordTypes } from '../records/recordTables';
import { getCorrectedTime, selectTables } from '../selectors';
import type { AppThunk } from '../thunk';
import { enqueueWrite } from './outboxThunks';

type EditableEntity = 'farms' | 'plots' | 'tasks' | 'activities';

/** Creates or replaces `record` through the outbox, with `updatedAt` set to now. */
export function saveRecord<Name extends EditableEntity>(
  entity: Name,
  record: RecordTypes[Name],
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    // An edit must win against the version that it was made on, even when the clock went back.
    const editedVersion = selectTables(getState())[entity][record.id];
    const earliestTimeMs = editedVersion ? Date.parse(editedVersion.updatedAt) + 1 : 0;
    const updatedAt = new Date(
      Math.max(getCorrectedTime(getState()).getTime(), earliestTimeMs),
    ).toISOString();
    const savedRecord = { ...record, updatedAt };

    return dispatch(
      enqueueWrite({
        entity,
        recordId: record.id,
        parentId: getParentId(record),
        request: { method: 'PUT', url: `/${entity}/${record.id}`, data: savedRecord },
        localChange: { type: 'put', record: savedRecord },
      }),
    );
  };
}

/** Deletes a record and its descendants through the outbox. */
export function removeRecord(entity: EditableEntity, id: string): AppThunk<Promise<void>> {
  return enqueueWrite({
    entity,
    recordId: id,
    parentId: null,
    request: { method: 'DELETE', url: `/${entity}/${id}` },
    localChange: { type: 'delete' },
  });
}

function getParentId(record: RecordTypes[EditableEntity]): string | null {
  if ('plotId' in record) return record.plotId;
  return 'farmId' in record ? record.farmId : null;
}
