import { createNextState } from '@reduxjs/toolkit';
import { recordsStored, type SyncCheckpoint } from '../records/recordsSlice';
import type { RecordTables } from '../records/recordTables';
import type { AppThunk } from '../thunk';

/**
 * Changes the synced records on the phone's storage, then in the store. Only the sync round calls
 * it, and rounds never overlap, so no change can come between the two.
 */
export function commitRecords(
  mutateTables: (tables: RecordTables) => void,
  checkpoint?: SyncCheckpoint,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { userStorage }) => {
    const previous = getState().records;
    const next = {
      tables: createNextState(previous.tables, mutateTables),
      checkpoint: checkpoint ?? previous.checkpoint,
    };
    await userStorage.saveRecords(previous, next);
    dispatch(recordsStored(next));
  };
}
