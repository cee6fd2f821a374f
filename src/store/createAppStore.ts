import { configureStore, type Store } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import createSagaMiddleware, { type Task } from 'redux-saga';

import { api, type RequestDependencies, SocketClient } from '@/api';
import type { Services } from '@/services';

import { rootReducer } from './reducer';
import { runSagas } from './sagas';
import { selectToken, tokenRejected } from './session';
import type { AppDispatch, RootState } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch; sagaTask: Task };

/** Resolves once the persisted state is restored and the sagas run. */
export async function createAppStore(services: Services): Promise<AppStore> {
  const sagaMiddleware = createSagaMiddleware({
    onError: (error) => services.crashReporter.recordError(error),
  });
  const socketClient = new SocketClient(services.openSocket);
  const extraArgument: RequestDependencies = {
    httpClient: services.httpClient,
    socketClient,
    getToken: () => selectToken(store.getState()),
    onTokenRejected: () => store.dispatch(tokenRejected()),
  };
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // Both checks walk the whole cache after every action.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, sagaMiddleware),
  });

  const flushStorage = await new Promise<() => Promise<unknown>>((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor.flush));
  });
  const sagaTask = sagaMiddleware.run(runSagas, {
    services,
    socketClient,
    dispatch: store.dispatch,
    flushStorage,
  });
  return { ...store, sagaTask };
}
