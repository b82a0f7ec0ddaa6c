import type { IsoDate, Plot } from '@ritumitra/domain';
import { type RootState, selectCurrentFarm, selectPlots } from '../../../store';

/** The plot that a screen starts with: preferably one that is growing on the current farm. */
export function selectDefaultPlot(state: RootState, today: IsoDate): Plot | undefined {
  const plots = selectPlots(state);
  const farmId = selectCurrentFarm(state)?.id;
  const activePlots = plots.filter((plot) => plot.farmId === farmId && plot.status === 'active');
  return activePlots.find((plot) => plot.sowingDate <= today) ?? activePlots[0] ?? plots[0];
}
