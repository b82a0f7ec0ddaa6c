import { createSelector } from '@reduxjs/toolkit';
import { groupAlerts, isAlertUnread } from '@ritumitra/domain';
import { type RootState, selectTables } from '../../../store';

/** The alerts of every farm, newest first, with one weather alert per farm and day. */
export const selectAlerts = createSelector(
  (state: RootState) => selectTables(state).alerts,
  (alerts) => groupAlerts(Object.values(alerts)),
);

export const selectUnreadAlerts = createSelector(selectAlerts, (alerts) =>
  alerts.filter(isAlertUnread),
);
