import { createSelector } from '@reduxjs/toolkit';
import type { Farm, PublishedCrop, User } from '@ritumitra/domain';
import orderBy from 'lodash/orderBy';
import { selectCrops } from './cropsApi';
import { applyOutbox } from './outbox/applyOutbox';
import type { RootState } from './rootReducer';

export const selectOutboxEntries = (state: RootState) => state.outbox.entries;

/** The synced records with the outbox applied on top: what every screen shows. */
export const selectTables = createSelector(
  [(state: RootState) => state.records.tables, selectOutboxEntries, selectCrops],
  applyOutbox,
);

/** Undefined while nobody is signed in. */
export function selectOptionalUser(state: RootState): User | undefined {
  return Object.values(selectTables(state).users)[0];
}

export function selectUser(state: RootState): User {
  const user = selectOptionalUser(state);
  if (!user) throw new Error('selectUser requires a session');
  return user;
}

export const selectFarms = createSelector(
  (state: RootState) => selectTables(state).farms,
  (farms) => orderBy(Object.values(farms), ['name', 'id']),
);

/** The farm that Home and Weather show; undefined when the user has none. */
export function selectCurrentFarm(state: RootState): Farm | undefined {
  const farms = selectFarms(state);
  return farms.find((farm) => farm.id === state.preferences.selectedFarmId) ?? farms[0];
}

/** Active plots first, then the most recently sown. */
export const selectPlots = createSelector(
  (state: RootState) => selectTables(state).plots,
  (plots) => orderBy(Object.values(plots), ['status', 'sowingDate', 'id'], ['asc', 'desc', 'asc']),
);

export const selectFarmPlots = createSelector(
  [selectPlots, (_state: RootState, farmId: string) => farmId],
  (plots, farmId) => plots.filter((plot) => plot.farmId === farmId),
);

export function selectCrop(
  state: RootState,
  cropId: string | undefined,
): PublishedCrop | undefined {
  return selectCrops(state).find((crop) => crop.id === cropId);
}

export function selectWriteStatus(
  state: RootState,
  recordId: string,
): 'synced' | 'pending' | 'refused' {
  const entries = selectOutboxEntries(state).filter((entry) => entry.recordId === recordId);
  if (entries.length === 0) return 'synced';
  return entries.some((entry) => entry.refusalCode !== null) ? 'refused' : 'pending';
}

/** True when the API did not answer the latest sync round. */
export function selectIsOffline(state: RootState): boolean {
  return state.connection.syncFailureCode === 'network_unavailable';
}

/** Returns the current time by the server's clock. */
export function getCorrectedTime(state: RootState): Date {
  return new Date(Date.now() + state.records.checkpoint.clockOffsetMs);
}
