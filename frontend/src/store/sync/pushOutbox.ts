import { closesPlot } from '@ritumitra/domain';
import { selectCrops } from '../cropsApi';
import type { OutboxEntry } from '../outbox/outboxEntry';
import { removeEntries, storeEntry } from '../outbox/outboxThunks';
import { deleteRecord, isOutdated, putRecord } from '../records/recordMutations';
import type { AppThunk } from '../thunk';
import { commitRecords } from './commitRecords';
import { isTransient, sendWriteRequest } from './sendWriteRequest';

/** Sends each unblocked entry once, in order. Resolves to false when one must be retried. */
export function pushOutbox(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const deferredSequences = new Set<number>();
    const findNextEntry = () => findSendableEntry(getState().outbox.entries, deferredSequences);
    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      const isAnswered = await dispatch(pushEntry(entry));
      if (!isAnswered) deferredSequences.add(entry.sequence);
    }
    return deferredSequences.size === 0;
  };
}

function findSendableEntry(
  entries: OutboxEntry[],
  deferredSequences: Set<number>,
): OutboxEntry | undefined {
  return entries.find(
    (entry, index) =>
      entry.refusalCode === null &&
      !deferredSequences.has(entry.sequence) &&
      !entries.slice(0, index).some((earlierEntry) => isBlockedBy(entry, earlierEntry)),
  );
}

function isBlockedBy(entry: OutboxEntry, earlierEntry: OutboxEntry): boolean {
  return (
    earlierEntry.recordId === entry.recordId ||
    earlierEntry.recordId === entry.parentId ||
    // A harvest also writes its plot, so reopening that plot must not overtake it.
    findHarvestedPlotId(earlierEntry) === entry.recordId
  );
}

function findHarvestedPlotId({ localChange, refusalCode }: OutboxEntry): string | null {
  if (refusalCode !== null || localChange.type !== 'put') return null;
  const { record } = localChange;
  return 'isFinalHarvest' in record && closesPlot(record) ? record.plotId : null;
}

/** Resolves to true when the server accepted or refused `entry`. */
function pushEntry(entry: OutboxEntry): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, context) => {
    const { entity, recordId, localChange } = entry;
    const result = await sendWriteRequest(entry.request, context);

    if ('failure' in result) {
      if (isTransient(result.failure)) return false;
      const isAlreadyAbsent = localChange.type === 'delete' && result.failure.code === 'not_found';
      if (!isAlreadyAbsent) {
        await dispatch(storeEntry({ ...entry, refusalCode: result.failure.code }));
        return true;
      }
    }

    // The reply is stored first, so a crash in between repeats the write instead of hiding it.
    await dispatch(
      commitRecords((tables) => {
        if (localChange.type === 'delete') {
          deleteRecord(tables, entity, recordId);
        } else if ('reply' in result && !isOutdated(tables, entity, result.reply)) {
          putRecord(tables, entity, result.reply, selectCrops(getState()));
        }
      }),
    );
    await dispatch(removeEntries([entry]));
    return true;
  };
}
