import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform, type PersistConfig, persistReducer } from 'redux-persist';

import type { api } from '@/api';

type ApiState = ReturnType<typeof api.reducer>;
type QueryEntries = ApiState['queries'];

/** Android cannot read an entry over 2 MB, and one UTF-16 code unit takes up to 3 bytes. */
const maxCacheLength = 600_000;

/** Each part of the state has its own storage `key`, so that an unreadable part costs no other. */
export function createPersistedReducer<State>(
  key: string,
  reducer: Reducer<State>,
  options?: Partial<PersistConfig<State>>,
): ReturnType<typeof persistReducer<State>> {
  // After a timeout, redux-persist would continue with the initial state and overwrite the entry.
  return persistReducer(
    { key, version: 1, storage: AsyncStorage, timeout: 0, ...options },
    reducer,
  );
}

/** Keeps the most recently fetched entries that fit into `maxCacheLength`. */
export function selectEntriesToPersist(queries: QueryEntries): QueryEntries {
  const newestFirst = Object.entries(queries).sort(
    ([, first], [, second]) => (second?.fulfilledTimeStamp ?? 0) - (first?.fulfilledTimeStamp ?? 0),
  );
  const entries: QueryEntries = {};
  let remainingLength = maxCacheLength;
  for (const [cacheKey, entry] of newestFirst) {
    if (entry?.fulfilledTimeStamp === undefined) continue;
    const { length } = JSON.stringify(entry);
    if (length > remainingLength) continue;
    remainingLength -= length;
    // An entry that was restored as `pending` would never be fetched again.
    const { data, fulfilledTimeStamp } = entry;
    entries[cacheKey] = {
      ...entry,
      data,
      fulfilledTimeStamp,
      status: QueryStatus.fulfilled,
      error: undefined,
    };
  }
  return entries;
}

export const cachePersistOptions: Partial<PersistConfig<ApiState>> = {
  whitelist: ['queries'],
  transforms: [createTransform(selectEntriesToPersist)],
  throttle: 250,
};
