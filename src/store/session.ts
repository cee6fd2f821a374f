import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { api, type SessionResponse, type UserResponse } from '@/api';

interface SessionState {
  token: string | null;
  user: UserResponse | null;
  /** The group that the app opens on. */
  lastGroupId: number | null;
}

const initialState: SessionState = { token: null, user: null, lastGroupId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<SessionResponse>) => ({
      ...initialState,
      ...action.payload,
    }),
    signedOut: () => initialState,
    tokenRejected: () => initialState,
    groupOpened(state, action: PayloadAction<number>) {
      state.lastGroupId = action.payload;
    },
    /** The user left the group with this id, or was removed from it. */
    membershipEnded(state, action: PayloadAction<number>) {
      if (state.lastGroupId === action.payload) state.lastGroupId = null;
    },
  },
  extraReducers: (builder) => {
    const { confirmEmail, getProfile } = api.endpoints;
    builder.addMatcher(
      isAnyOf(confirmEmail.matchFulfilled, getProfile.matchFulfilled),
      (state, { payload }) => {
        if (state.user?.id === payload.id) state.user = payload;
      },
    );
  },
  selectors: {
    selectToken: (state) => state.token,
    selectUser: (state) => state.user,
    selectLastGroupId: (state) => state.lastGroupId,
  },
});

export const { signedIn, signedOut, tokenRejected, groupOpened, membershipEnded } =
  sessionSlice.actions;
export const { selectToken, selectUser, selectLastGroupId } = sessionSlice.selectors;
