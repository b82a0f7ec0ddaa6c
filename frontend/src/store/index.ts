export { baseApi } from './baseApi';
export { cropsApi, selectCrops } from './cropsApi';
export type { OutboxEntry } from './outbox/outboxEntry';
export { discardEntry, enqueueWrite, removeEntries, retryEntry } from './outbox/outboxThunks';
export { removeRecord, saveRecord } from './outbox/recordWrites';
export { preferencesChanged } from './preferencesSlice';
export type { RootState } from './rootReducer';
export * from './selectors';
export type { AppThunk } from './thunk';
