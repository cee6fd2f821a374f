import { afterEach, beforeEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { UserResponse } from '@/api';
import type { Services } from '@/services';
import { type AppStore, createAppStore } from '@/store/createAppStore';
import { signedIn } from '@/store/session';

import { buildUser } from './builders/accounts';
import { createTestServices } from './createTestServices';
import type { FakeServer } from './FakeServer';

/** Three days before the default event of the builders. */
const testStartTime = new Date('2027-01-09T12:00:00+01:00');

const runningStores: AppStore[] = [];

beforeEach(() => {
  jest.useFakeTimers({ now: testStartTime });
});

afterEach(async () => {
  for (const store of runningStores.splice(0)) store.sagaTask.cancel();
  // Stores share the write timers of redux-persist, which never restarts one that was cleared.
  await jest.advanceTimersByTimeAsync(1_000);
  jest.clearAllTimers();
  await AsyncStorage.clear();
});

export interface TestStoreOptions {
  /** Who signs in. With `null`, the store keeps whatever session the storage holds. */
  user?: UserResponse | null;
  services?: Partial<Services>;
}

export interface TestApp {
  store: AppStore;
  services: Services;
}

/** Starts the real store and its sagas against `server`, under fake timers. */
export async function createTestStore(
  server: FakeServer,
  { user = buildUser(), services: overrides }: TestStoreOptions = {},
): Promise<TestApp> {
  const services = { ...createTestServices(server), ...overrides };
  const store = await createAppStore(services);
  runningStores.push(store);
  if (user) store.dispatch(signedIn({ token: `token-${user.id}`, user }));
  return { store, services };
}
