import type { Plot } from '@ritumitra/domain';
import { type RootState, selectCurrentFarm, selectPlots } from '../../../store';

/** The plot that a screen starts with: the current farm's first, or else another farm's. */
export function selectDefaultPlot(state: RootState): Plot | undefined {
  const plots = selectPlots(state);
  const farmId = selectCurrentFarm(state)?.id;
  return plots.find((plot) => plot.farmId === farmId) ?? plots[0];
}
