import NetInfo from '@react-native-community/netinfo';
import type { Action } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { buffers, type EventChannel, eventChannel, type SagaIterator } from 'redux-saga';
import { put, take } from 'redux-saga/effects';

import { appBackgrounded, appForegrounded, networkChanged } from './connectivity';

function createConnectivityChannel(): EventChannel<Action> {
  // By default NetInfo polls a third-party address to test the internet connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return eventChannel<Action>((emit) => {
    const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) => {
      emit(networkChanged(isConnected !== false));
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') emit(appForegrounded());
      if (appState === 'background') emit(appBackgrounded());
    });
    return () => {
      removeNetworkListener();
      appStateSubscription.remove();
    };
  }, buffers.expanding());
}

export function* watchConnectivity(): SagaIterator {
  const channel = createConnectivityChannel();
  try {
    while (true) yield put(yield take(channel));
  } finally {
    channel.close();
  }
}
