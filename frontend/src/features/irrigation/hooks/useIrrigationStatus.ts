import { useAppSelector, useAutoRefetch } from '../../../hooks';
import { irrigationApi } from '../store/irrigationApi';

/** Returns the cached status query of the farm's active plots, and keeps it current. */
export function useIrrigationStatus(farmId: string, { skip = false } = {}) {
  const isFarmOnServer = useAppSelector((state) => farmId in state.records.tables.farms);
  const cursor = useAppSelector((state) => state.records.checkpoint.cursor);
  const query = irrigationApi.useGetIrrigationStatusQuery(farmId, {
    skip: skip || !isFarmOnServer,
  });
  // A status that was calculated at `cursor` already includes the synced records.
  useAutoRefetch(query, { dependsOnRecords: query.currentData?.syncCursor !== cursor });
  return query;
}
