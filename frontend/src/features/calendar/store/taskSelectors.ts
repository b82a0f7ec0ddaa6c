import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import { type RootState, selectTables } from '../../../store';

export const selectTasksByPlotId = createSelector(
  (state: RootState) => selectTables(state).tasks,
  (tasks) => groupBy(Object.values(tasks), 'plotId'),
);
