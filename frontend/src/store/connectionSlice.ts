import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FailureCode } from '../services/httpClient';

interface ConnectionState {
  /** Why the latest sync round failed; null when it succeeded. */
  syncFailureCode: FailureCode | null;
  isSocketConnected: boolean;
}

const initialState: ConnectionState = { syncFailureCode: null, isSocketConnected: false };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    syncFinished(state, action: PayloadAction<FailureCode | null>) {
      state.syncFailureCode = action.payload;
    },
    socketStatusChanged(state, action: PayloadAction<boolean>) {
      state.isSocketConnected = action.payload;
    },
  },
});

export const { syncFinished, socketStatusChanged } = connectionSlice.actions;
