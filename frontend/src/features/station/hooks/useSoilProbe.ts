import max from 'lodash/max';
import { useAppSelector } from '../../../hooks';
import { selectTables } from '../../../store';
import { useIrrigationStatus } from '../../irrigation';
import { useLiveRefetch } from './useLiveRefetch';

/**
 * Returns whether the farm's soil probe is faulty, and the highest refill point among the plots
 * that use it: drying soil reaches that one first.
 */
export function useSoilProbe(farmId: string) {
  const plots = useAppSelector((state) => selectTables(state).plots);
  const query = useIrrigationStatus(farmId);
  useLiveRefetch(farmId, query);
  const statuses = (query.currentData?.items ?? []).filter(
    ({ plotId }) => plots[plotId]?.usesSoilMoistureSensor,
  );

  return {
    hasFault: statuses.some((status) => status.hasProbeFault),
    refillPointPct: max(statuses.map((status) => status.refillPointPct)),
  };
}
