import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { type PersistConfig, persistReducer } from 'redux-persist';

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
