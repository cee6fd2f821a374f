import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { api } from '@/api';
import type { PushPermission } from '@/services/pushClient';

import { signedOut, tokenRejected } from './session';

interface PushState {
  /** Null until the system has been asked. */
  permission: PushPermission | null;
  /** The user chose "Turn on" or "Not now" on this phone. */
  hasAnsweredPrompt: boolean;
  /** False if the phone has no token, or the server cannot push to it. */
  isAvailable: boolean;
  /** Set when a registration starts, because its reply can be lost. */
  mayBeRegistered: boolean;
}

const initialState: PushState = {
  permission: null,
  hasAnsweredPrompt: false,
  isAvailable: true,
  mayBeRegistered: false,
};

export const pushPersistOptions = { whitelist: ['hasAnsweredPrompt', 'mayBeRegistered'] };

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    permissionChecked(state, action: PayloadAction<PushPermission>) {
      state.permission = action.payload;
    },
    promptAnswered(state, action: PayloadAction<PushPermission>) {
      state.permission = action.payload;
      state.hasAnsweredPrompt = true;
    },
    availabilityChecked(state, action: PayloadAction<boolean>) {
      state.isAvailable = action.payload;
    },
  },
  extraReducers: (builder) => {
    const { registerDevice, unregisterDevice } = api.endpoints;
    builder
      .addMatcher(registerDevice.matchPending, (state) => {
        state.mayBeRegistered = true;
      })
      .addMatcher(isAnyOf(unregisterDevice.matchFulfilled, signedOut, tokenRejected), (state) => {
        state.mayBeRegistered = false;
      });
  },
});

export const { permissionChecked, promptAnswered, availabilityChecked } = pushSlice.actions;
export const selectPushState = pushSlice.selectSlice;
