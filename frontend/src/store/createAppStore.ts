import { configureStore } from '@reduxjs/toolkit';
import type { User } from '@ritumitra/domain';
import { baseApi } from './baseApi';
import { createOutboxState } from './outbox/outboxSlice';
import { loadPreferences } from './persistence/deviceStorage';
import { createPersistenceMiddleware } from './persistence/persistenceMiddleware';
import { isOutdated } from './records/recordMutations';
import { setRecord } from './records/recordTables';
import { rootReducer } from './rootReducer';
import type { ThunkContext } from './thunk';

/** Returns a store filled from the phone's storage. It makes no request. */
export async function createAppStore(context: ThunkContext, sessionUser: User | undefined) {
  const { services, userStorage } = context;
  const [preferences, records, outboxEntries, queries] = await Promise.all([
    loadPreferences(services.storage),
    userStorage.loadRecords(),
    userStorage.loadOutboxEntries(),
    userStorage.loadCachedQueries(),
  ]);
  if (sessionUser && !isOutdated(records.tables, 'users', sessionUser)) {
    setRecord(records.tables, 'users', sessionUser);
  }

  const emptyApiState = baseApi.reducer(undefined, baseApi.util.resetApiState());
  return configureStore({
    reducer: rootReducer,
    preloadedState: {
      preferences,
      records,
      outbox: createOutboxState(outboxEntries),
      api: { ...emptyApiState, queries },
    },
    middleware: (getDefaultMiddleware) =>
      // Both development checks walk the whole state, thousands of records, on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, createPersistenceMiddleware(context)),
  });
}

export type AppStore = Awaited<ReturnType<typeof createAppStore>>;
