import type { Plot } from '@ritumitra/domain';
import { useAppSelector, useRuntime, useToday } from '../../../hooks';
import { selectFarmAdvice } from '../store/adviceSelectors';
import { useIrrigationStatus } from './useIrrigationStatus';

/** Returns today's advice for each of the farm's active plots, the most urgent first. */
export function useFarmAdvice(farmId: string) {
  const { requestSync } = useRuntime();
  const today = useToday();
  const query = useIrrigationStatus(farmId);
  const items = useAppSelector((state) =>
    selectFarmAdvice(state, farmId, today, query.currentData),
  );

  async function refreshAdvice(): Promise<void> {
    await requestSync();
    if (!query.isUninitialized) await query.refetch();
  }

  return { items, query, refreshAdvice };
}

/** `advice` is undefined for a harvested plot. */
export function usePlotAdvice(plot: Plot) {
  const { items, ...farmAdvice } = useFarmAdvice(plot.farmId);
  return { ...farmAdvice, advice: items.find((item) => item.plot.id === plot.id) };
}
