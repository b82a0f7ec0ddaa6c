import { getCorrectedTime, selectTables } from '../selectors';
import type { AppThunk } from '../thunk';
import type { EntityName } from '../records/recordTables';
import type { OutboxEntry, QueuedWrite } from './outboxEntry';
import { entriesRemoved, entryStored, sequenceReserved } from './outboxSlice';

/**
 * Saves `write` on the phone, shows it and starts sending it. Rejects with the code `storage_full`
 * when it could not be saved.
 */
export function enqueueWrite<Name extends EntityName>(
  write: QueuedWrite<Name>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { requestSync }) => {
    dispatch(sequenceReserved());
    const { entries, lastSequence } = getState().outbox;
    const [refusedEntry, ...blockedEntries] = findCorrectedEntries(entries, write);

    // A correction takes the position of the refused entry, ahead of the record's descendants.
    const sequence = refusedEntry?.sequence ?? lastSequence;
    const queuedAt = getCorrectedTime(getState()).toISOString();
    await dispatch(storeEntry({ ...write, sequence, queuedAt, refusalCode: null }));
    await dispatch(removeEntries(blockedEntries));
    void requestSync();
  };
}

/** Sends a refused entry again, unchanged. */
export function retryEntry(entry: OutboxEntry): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { requestSync }) => {
    await dispatch(storeEntry({ ...entry, refusalCode: null }));
    await requestSync();
  };
}

/**
 * Drops a refused entry, with the patches of a record that exists only in that entry. The record's
 * children stay, to be moved or discarded on their own.
 */
export function discardEntry(entry: OutboxEntry): AppThunk<Promise<void>> {
  return async (dispatch, getState, { requestSync }) => {
    await dispatch(removeEntries([entry]));
    const { entity, recordId } = entry;
    if (!(recordId in selectTables(getState())[entity])) {
      const orphanedPatches = getState().outbox.entries.filter(
        (other) => other.recordId === recordId && other.localChange.type === 'patch',
      );
      await dispatch(removeEntries(orphanedPatches));
    }
    void requestSync();
  };
}

export function storeEntry(entry: OutboxEntry): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { userStorage }) => {
    await userStorage.saveOutboxEntry(entry);
    dispatch(entryStored(entry));
  };
}

export function removeEntries(entries: OutboxEntry[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { userStorage, services }) => {
    if (entries.length === 0) return;
    const sequences = entries.map((entry) => entry.sequence);
    await userStorage.deleteOutboxEntries(sequences);
    dispatch(entriesRemoved(sequences));
    for (const { request } of entries) {
      if (request.photo) services.photoFiles.delete(request.photo.uri);
    }
  };
}

/** Returns the entries that `write` replaces: its record's refused version and those behind it. */
function findCorrectedEntries(entries: OutboxEntry[], write: QueuedWrite): OutboxEntry[] {
  if (write.localChange.type === 'patch') return [];
  const versions = entries.filter(
    (entry) => entry.recordId === write.recordId && entry.localChange.type === 'put',
  );
  return versions[0]?.refusalCode ? versions : [];
}
