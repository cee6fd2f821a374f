import NetInfo from '@react-native-community/netinfo';
import type { Action } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { buffers, type EventChannel, eventChannel, type SagaIterator } from 'redux-saga';
import { put, take } from 'redux-saga/effects';

import { appBackgrounded, appForegrounded, networkChanged } from './connectivity';

/** Calls `onChange` when the phone loses, regains or switches its network. */
function addNetworkListener(onChange: (hasNetwork: boolean) => void): () => void {
  let lastType: string | undefined;
  // NetInfo also emits its initial state, and repeats a state when only its details change.
  return NetInfo.addEventListener(({ isConnected, type }) => {
    const hasNetwork = isConnected !== false;
    const currentType = hasNetwork ? type : 'none';
    const hasChanged = lastType === undefined ? !hasNetwork : currentType !== lastType;
    lastType = currentType;
    if (hasChanged) onChange(hasNetwork);
  });
}

function createConnectivityChannel(): EventChannel<Action> {
  // By default NetInfo polls a third-party address to test the internet connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return eventChannel<Action>((emit) => {
    const removeNetworkListener = addNetworkListener((hasNetwork) =>
      emit(networkChanged(hasNetwork)),
    );
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') emit(appBackgrounded());
      if (appState !== 'active') return;
      emit(appForegrounded());
      // iOS does not report the network changes that happen while the app is in the background.
      void NetInfo.refresh();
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
