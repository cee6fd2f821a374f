import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { RequestDependencies, SocketClient } from '@/api';
import type { Services } from '@/services';

import type { rootReducer } from './reducer';

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, RequestDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  RequestDependencies,
  UnknownAction
>;

export interface SagaDependencies {
  services: Services;
  socketClient: SocketClient;
  dispatch: AppDispatch;
  /** Resolves once the persisted state has been written. */
  flushStorage: () => Promise<unknown>;
}
