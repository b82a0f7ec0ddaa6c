import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import type { OutboxEntry } from './outboxEntry';

export interface OutboxState {
  entries: OutboxEntry[];
  lastSequence: number;
}

export function createOutboxState(storedEntries: OutboxEntry[]): OutboxState {
  const entries = sortBy(storedEntries, 'sequence');
  return { entries, lastSequence: entries.at(-1)?.sequence ?? 0 };
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: createOutboxState([]),
  reducers: {
    sequenceReserved(state) {
      state.lastSequence += 1;
    },
    entryStored(state, { payload: entry }: PayloadAction<OutboxEntry>) {
      const otherEntries = state.entries.filter(({ sequence }) => sequence !== entry.sequence);
      state.entries = sortBy([...otherEntries, entry], 'sequence');
    },
    entriesRemoved(state, { payload: sequences }: PayloadAction<number[]>) {
      state.entries = state.entries.filter(({ sequence }) => !sequences.includes(sequence));
    },
  },
});

export const { sequenceReserved, entryStored, entriesRemoved } = outboxSlice.actions;
