import {
  createAction,
  createSlice,
  isFulfilled,
  isRejectedWithValue,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { isApiError } from '@/api';

export const appForegrounded = createAction('connectivity/appForegrounded');
export const appBackgrounded = createAction('connectivity/appBackgrounded');
export const socketConnected = createAction('connectivity/socketConnected');

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { hasNetwork: true, isServerReachable: true, isInForeground: true },
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.hasNetwork = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(appForegrounded, (state) => {
        state.isInForeground = true;
      })
      .addCase(appBackgrounded, (state) => {
        state.isInForeground = false;
      })
      .addMatcher(isFulfilled, (state) => {
        state.isServerReachable = true;
      })
      .addMatcher(isRejectedWithValue, (state, { payload }) => {
        state.isServerReachable = isApiError(payload) && payload.status !== null;
      });
  },
  selectors: {
    selectHasNetwork: (state) => state.hasNetwork,
    selectIsInForeground: (state) => state.isInForeground,
    selectIsOffline: (state) => !state.hasNetwork || !state.isServerReachable,
  },
});

export const { networkChanged } = connectivitySlice.actions;
export const { selectHasNetwork, selectIsInForeground, selectIsOffline } =
  connectivitySlice.selectors;
