import {
  createAction,
  createSlice,
  isFulfilled,
  isRejectedWithValue,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { isApiError } from '@/api';

export const appForegrounded = createAction('connectivity/appForegrounded');

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { hasNetwork: true, isServerReachable: true },
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.hasNetwork = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addMatcher(isFulfilled, (state) => {
        state.isServerReachable = true;
      })
      .addMatcher(isRejectedWithValue, (state, { payload }) => {
        state.isServerReachable = isApiError(payload) && payload.status !== null;
      });
  },
  selectors: {
    selectHasNetwork: (state) => state.hasNetwork,
    selectIsOffline: (state) => !state.hasNetwork || !state.isServerReachable,
  },
});

export const { networkChanged } = connectivitySlice.actions;
export const { selectHasNetwork, selectIsOffline } = connectivitySlice.selectors;
