// Metro resolves '@reduxjs/toolkit/query' to a second copy of RTK Query.
import { QueryStatus } from '@reduxjs/toolkit/query/react';
import { createTransform, type PersistConfig } from 'redux-persist';

import { type api, isRefusal } from '@/api';

type ApiState = ReturnType<typeof api.reducer>;
type QueryEntries = ApiState['queries'];
type QueryEntry = QueryEntries[string];

/** Increase this when the app reads a response field that an earlier release did not store. */
const cacheVersion = 2;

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

/** Their replies go to the share sheet, and no screen reads them again. */
const fileEndpointNames = ['exportResults', 'exportStandings'];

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
    if (fileEndpointNames.includes(entry.endpointName)) continue;
    // Errors are not stored, so a restart would show data that the server has since refused.
    if (isRefusal(entry.error)) continue;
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
  version: cacheVersion,
  migrate: async (state) => (state?._persist.version === cacheVersion ? state : undefined),
  whitelist: ['queries'],
  transforms: [createTransform(selectEntriesToPersist, null, { whitelist: ['queries'] })],
  throttle: 250,
};
