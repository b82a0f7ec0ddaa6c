import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Timestamp } from '@ritumitra/domain';
import { createEmptyTables, type RecordTables } from './recordTables';

export interface SyncCheckpoint {
  cursor: string;
  /** When a pull last reached the final page; null until one has. */
  syncedAt: Timestamp | null;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

/** The records as the server last reported them, without the outbox. */
export interface RecordsState {
  tables: RecordTables;
  checkpoint: SyncCheckpoint;
}

export const INITIAL_CHECKPOINT: SyncCheckpoint = { cursor: '', syncedAt: null, clockOffsetMs: 0 };

export const recordsSlice = createSlice({
  name: 'records',
  initialState: (): RecordsState => ({
    tables: createEmptyTables(),
    checkpoint: INITIAL_CHECKPOINT,
  }),
  reducers: {
    recordsStored: (_state, action: PayloadAction<RecordsState>) => action.payload,
  },
});

export const { recordsStored } = recordsSlice.actions;
