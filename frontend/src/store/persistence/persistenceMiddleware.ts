import type { Middleware } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query/react';
import get from 'lodash/get';
import pickBy from 'lodash/pickBy';
import type { RootState } from '../rootReducer';
import type { ThunkContext } from '../thunk';
import { savePreferences } from './deviceStorage';

/** Android cannot read back a value over about 2 MB, and an Indic character takes 3 bytes. */
const MAX_CACHED_QUERY_LENGTH = 600_000;

/** Saves preferences and cached reads after they change. Records and writes are saved before. */
export function createPersistenceMiddleware({
  services,
  userStorage,
}: ThunkContext): Middleware<object, RootState> {
  return (store) => (next) => (action) => {
    const previous = store.getState();
    const result = next(action);
    const { preferences, api } = store.getState();

    if (preferences !== previous.preferences) {
      savePreferences(services.storage, preferences).catch(console.warn);
    }
    if (api.queries !== previous.api.queries) {
      const changedQueries = pickBy(
        api.queries,
        (query, cacheKey) =>
          query?.status === QueryStatus.fulfilled &&
          !isSearch(query.originalArgs) &&
          query !== previous.api.queries[cacheKey] &&
          JSON.stringify(query).length <= MAX_CACHED_QUERY_LENGTH,
      );
      const removedKeys = Object.keys(previous.api.queries).filter((key) => !(key in api.queries));
      userStorage.saveCachedQueries(changedQueries).catch(console.warn);
      userStorage.deleteCachedQueries(removedKeys).catch(console.warn);
    }
    return result;
  };
}

function isSearch(queryArgs: unknown): boolean {
  return typeof queryArgs === 'object' && Boolean(get(queryArgs, 'search'));
}
