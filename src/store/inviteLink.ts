import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: { code: string | null } = { code: null };

/** Holds the code of an invite link through sign-up, until the Join screen can show it. */
export const inviteLinkSlice = createSlice({
  name: 'inviteLink',
  initialState,
  reducers: {
    inviteLinkOpened: (_state, action: PayloadAction<string>) => ({ code: action.payload }),
    inviteCodeShown: () => initialState,
  },
  selectors: {
    selectPendingInviteCode: (state) => state.code,
  },
});

export const { inviteLinkOpened, inviteCodeShown } = inviteLinkSlice.actions;
export const { selectPendingInviteCode } = inviteLinkSlice.selectors;
