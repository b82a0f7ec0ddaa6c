import { useAppSelector, useAutoRefetch } from '../../../hooks';
import { irrigationApi } from '../store/irrigationApi';

/** Returns the cached status query of the farm's active plots, and keeps it current. */
export function useIrrigationStatus(farmId: string, { skip = false } = {}) {
  const isFarmOnServer = useAppSelector((state) => farmId in state.records.tables.farms);
  const query = irrigationApi.useGetIrrigationStatusQuery(farmId, {
    skip: skip || !isFarmOnServer,
  });
  useAutoRefetch(query, { dependsOnRecords: true });
  return query;
}
