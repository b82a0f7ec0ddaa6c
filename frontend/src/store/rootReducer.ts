import { combineSlices } from '@reduxjs/toolkit';
import { baseApi } from './baseApi';
import { connectionSlice } from './connectionSlice';
import { outboxSlice } from './outbox/outboxSlice';
import { preferencesSlice } from './preferencesSlice';
import { recordsSlice } from './records/recordsSlice';

export const rootReducer = combineSlices(
  baseApi,
  connectionSlice,
  outboxSlice,
  preferencesSlice,
  recordsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
