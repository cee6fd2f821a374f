import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { api, type SessionResponse, type UserResponse } from '@/api';

interface SessionState {
  token: string | null;
  user: UserResponse | null;
  /** The profile after email confirmation. It replaces `user` on Continue or on the next start. */
  confirmedUser: UserResponse | null;
  /** Whether the server, and not the user, ended the last session. */
  wasTokenRejected: boolean;
  /** The group that the app opens on. */
  lastGroupId: number | null;
  /** Tokens of ended sessions that the server has not revoked yet. They outlive the session. */
  tokensToRevoke: string[];
}

const initialState: SessionState = {
  token: null,
  user: null,
  confirmedUser: null,
  wasTokenRejected: false,
  lastGroupId: null,
  tokensToRevoke: [],
};

const isProfileReceived = isAnyOf(
  api.endpoints.getProfile.matchFulfilled,
  api.endpoints.updateProfile.matchFulfilled,
  api.endpoints.confirmEmail.matchFulfilled,
  api.endpoints.correctEmail.matchFulfilled,
);

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: ({ tokensToRevoke }, action: PayloadAction<SessionResponse>) => ({
      ...initialState,
      ...action.payload,
      tokensToRevoke,
    }),
    signedOut: ({ token, tokensToRevoke }) => ({
      ...initialState,
      tokensToRevoke: token ? [...tokensToRevoke, token] : tokensToRevoke,
    }),
    tokenRejected: ({ tokensToRevoke }) => ({
      ...initialState,
      tokensToRevoke,
      wasTokenRejected: true,
    }),
    tokenRevoked(state, action: PayloadAction<string>) {
      state.tokensToRevoke = state.tokensToRevoke.filter((token) => token !== action.payload);
    },
    confirmationApplied(state) {
      state.user = state.confirmedUser ?? state.user;
      state.confirmedUser = null;
    },
    groupOpened(state, action: PayloadAction<number>) {
      state.lastGroupId = action.payload;
    },
    /** The user left the group with this id, or was removed from it. */
    membershipEnded(state, action: PayloadAction<number>) {
      if (state.lastGroupId === action.payload) state.lastGroupId = null;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isProfileReceived, (state, { payload }) => {
      if (state.user?.id !== payload.id) return;
      if (payload.emailVerified && !state.user.emailVerified) state.confirmedUser = payload;
      else state.user = payload;
    });
  },
  selectors: {
    selectToken: (state) => state.token,
    selectTokensToRevoke: (state) => state.tokensToRevoke,
    selectUser: (state) => state.user,
    selectHasJustConfirmedEmail: (state) => state.confirmedUser !== null,
    selectWasTokenRejected: (state) => state.wasTokenRejected,
    selectLastGroupId: (state) => state.lastGroupId,
  },
});

export const {
  signedIn,
  signedOut,
  tokenRejected,
  tokenRevoked,
  confirmationApplied,
  groupOpened,
  membershipEnded,
} = sessionSlice.actions;
export const {
  selectToken,
  selectTokensToRevoke,
  selectUser,
  selectHasJustConfirmedEmail,
  selectWasTokenRejected,
  selectLastGroupId,
} = sessionSlice.selectors;
