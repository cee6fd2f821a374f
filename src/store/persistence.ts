import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform, type PersistConfig, persistReducer } from 'redux-persist';

import type { api } from '@/api';

type ApiState = ReturnType<typeof api.reducer>;
type QueryEntries = ApiState['queries'];
type QueryEntry = QueryEntries[string];

/** Android cannot read a storage entry over 2 MB. */
const maxCacheBytes = 1_500_000;

/** The endpoints that offline use needs, from the least to the most important. */
const offlineEndpointNames = [
  'getEvent',
  'getGroupStandings',
  'listEventPages',
  'listThreads',
  'getHome',
  'listGroups',
];

/** Each part of the state has its own storage `key`, so that a corrupt entry affects no other. */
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

function getPriority(entry: QueryEntry): number {
  return offlineEndpointNames.indexOf(entry?.endpointName ?? '');
}

/** redux-persist stores each value as a JSON string inside a JSON object. */
function measureStoredBytes(entry: QueryEntry): number {
  return new TextEncoder().encode(JSON.stringify(JSON.stringify(entry))).length;
}

/** Keeps the entries that fit into `maxCacheBytes`, by priority and then newest first. */
function selectEntriesToPersist(queries: QueryEntries): QueryEntries {
  const candidates = Object.entries(queries).sort(
    ([, first], [, second]) =>
      getPriority(second) - getPriority(first) ||
      (second?.fulfilledTimeStamp ?? 0) - (first?.fulfilledTimeStamp ?? 0),
  );
  const entries: QueryEntries = {};
  let remainingBytes = maxCacheBytes;
  for (const [cacheKey, entry] of candidates) {
    if (entry?.fulfilledTimeStamp === undefined) continue;
    const byteCount = measureStoredBytes(entry);
    if (byteCount > remainingBytes) continue;
    remainingBytes -= byteCount;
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
  transforms: [createTransform(selectEntriesToPersist, null, { whitelist: ['queries'] })],
  throttle: 250,
};
