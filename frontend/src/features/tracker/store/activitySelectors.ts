import { createSelector } from '@reduxjs/toolkit';
import { type Activity, type CalendarTask, getAlertActivityId, getYear } from '@ritumitra/domain';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';
import { type RootState, selectTables } from '../../../store';
import { selectDefaultPlot, selectDoseAlerts } from '../../calendar';

/** Newest first. */
export const selectActivities = createSelector(
  (state: RootState) => selectTables(state).activities,
  (activities) => orderBy(Object.values(activities), ['date', 'updatedAt'], ['desc', 'desc']),
);

/** Newest first. */
export const selectActivityYears = createSelector(selectActivities, (activities) =>
  uniq(activities.map((activity) => getYear(activity.date))),
);

/** The plot of a new activity: the one last written to, if it is active and on the current farm. */
export const selectSuggestedPlot = createSelector(
  [selectActivities, (state: RootState) => selectTables(state).plots, selectDefaultPlot],
  (activities, plotsById, defaultPlot) => {
    const latestActivity = maxBy(activities, 'updatedAt');
    const plot = latestActivity && plotsById[latestActivity.plotId];
    return plot?.status === 'active' && plot.farmId === defaultPlot?.farmId ? plot : defaultPlot;
  },
);

/** The activity that was logged by completing the alert for the dose of `task`. */
export function selectDoseActivity(state: RootState, task: CalendarTask): Activity | undefined {
  const activityIds = selectDoseAlerts(state, task).map(({ id }) => getAlertActivityId(id));
  return selectActivities(state).find(({ id }) => activityIds.includes(id));
}
