import { type RootState, selectFarmPlots, selectTables } from '../../../store';

/** Returns how many records that the user can see are deleted together with a farm or a plot. */
export function selectDescendantCounts(
  state: RootState,
  entity: 'farms' | 'plots',
  recordId: string,
) {
  const { tasks, activities, alerts } = selectTables(state);
  const childPlots = entity === 'farms' ? selectFarmPlots(state, recordId) : [];
  const parentIds = new Set([recordId, ...childPlots.map((plot) => plot.id)]);
  const countChildren = (records: { plotId: string }[]) =>
    records.filter((record) => parentIds.has(record.plotId)).length;

  return {
    plots: childPlots.length,
    tasks: countChildren(Object.values(tasks).filter((task) => !task.isSuperseded)),
    activities: countChildren(Object.values(activities)),
    alerts: countChildren(Object.values(alerts)),
  };
}
