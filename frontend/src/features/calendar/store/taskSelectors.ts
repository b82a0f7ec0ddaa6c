import { createSelector } from '@reduxjs/toolkit';
import { type Alert, type CalendarTask, isAlertActive, isSameDose } from '@ritumitra/domain';
import groupBy from 'lodash/groupBy';
import { type RootState, selectCrops, selectTables } from '../../../store';

export const selectTasksByPlotId = createSelector(
  (state: RootState) => selectTables(state).tasks,
  (tasks) => groupBy(Object.values(tasks), 'plotId'),
);

/** The alerts, in any state, that ask for the same dose as `task`. */
export const selectDoseAlerts = createSelector(
  [
    (state: RootState) => selectTables(state).alerts,
    (state: RootState) => selectCrops(state),
    (_state: RootState, task: CalendarTask) => task,
  ],
  (alerts, crops, task) => Object.values(alerts).filter((alert) => isSameDose(task, alert, crops)),
);

export function selectActiveDoseAlert(state: RootState, task: CalendarTask): Alert | undefined {
  return selectDoseAlerts(state, task).find(isAlertActive);
}
