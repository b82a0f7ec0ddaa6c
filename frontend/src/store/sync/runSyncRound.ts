import type { SyncPage } from '@ritumitra/domain';
import { toRequestFailure } from '../../services/httpClient';
import { syncFinished } from '../connectionSlice';
import { applySyncPage } from '../records/recordMutations';
import type { AppThunk } from '../thunk';
import { commitRecords } from './commitRecords';
import { pushOutbox } from './pushOutbox';

/** Small enough to arrive within the request timeout on a 2G connection. */
const PULL_PAGE_SIZE = 250;

/** Pushes the outbox, then pulls. Resolves to false when the round must be repeated. */
export function runSyncRound(): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    try {
      const isOutboxAnswered = await dispatch(pushOutbox());
      await dispatch(pullChanges());
      dispatch(syncFinished(null));
      return isOutboxAnswered;
    } catch (error) {
      dispatch(syncFinished(toRequestFailure(error).code));
      return false;
    }
  };
}

function pullChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    let hasMore = true;
    while (hasMore) {
      const { cursor, syncedAt } = getState().records.checkpoint;
      const { data: page } = await http.get<SyncPage>('/sync', {
        params: { cursor, limit: PULL_PAGE_SIZE },
      });
      hasMore = page.hasMore;
      await dispatch(
        commitRecords((tables) => applySyncPage(tables, page), {
          cursor: page.cursor,
          syncedAt: hasMore ? syncedAt : page.serverTime,
          clockOffsetMs: Date.parse(page.serverTime) - Date.now(),
        }),
      );
    }
  };
}
