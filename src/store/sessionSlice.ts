import type { Business } from '@domain/business';
import type { Member } from '@domain/member';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';

import type { Invitation } from '../api/onboarding';

/**
 * `suspended`: storage is being opened or deleted, and nothing renders. `connecting`: signed in,
 * with the account not loaded yet. `firstSync`: a member whose first pull is not complete.
 */
export type SessionStatus =
  'suspended' | 'signedOut' | 'connecting' | 'needsBusiness' | 'firstSync' | 'active';

/** Why the user was taken out of their business. */
export type SessionNotice =
  'sessionExpired' | 'membershipEnded' | 'membershipLost' | 'accountDeleted';

export interface Membership {
  member: Member;
  business: Business;
}

interface SessionState {
  status: SessionStatus;
  notice: SessionNotice | null;
  invitations: Invitation[];
  memberId: string | null;
  membership: Membership | null;
  /** True from a sign-in until the user has been offered to sign their other phones out. */
  isNewSignIn: boolean;
}

const initialState: SessionState = {
  status: 'suspended',
  notice: null,
  invitations: [],
  memberId: null,
  membership: null,
  isNewSignIn: false,
};

export const { actions: sessionActions, reducer: sessionReducer } = createSlice({
  name: 'session',
  initialState,
  reducers: {
    suspend: () => initialState,
    endSession(_, { payload: notice }: PayloadAction<SessionNotice | null>): SessionState {
      return { ...initialState, status: 'signedOut', notice };
    },
    startConnecting(_, { payload: notice }: PayloadAction<SessionNotice | null>): SessionState {
      return { ...initialState, status: 'connecting', notice };
    },
    completeSignIn: (): SessionState => ({
      ...initialState,
      status: 'connecting',
      isNewSignIn: true,
    }),
    clearNewSignIn(state) {
      state.isNewSignIn = false;
    },
    requireBusiness(
      { notice, isNewSignIn },
      { payload: invitations }: PayloadAction<Invitation[]>,
    ): SessionState {
      return { ...initialState, status: 'needsBusiness', notice, invitations, isNewSignIn };
    },
    setMembership(
      state,
      { payload }: PayloadAction<Pick<SessionState, 'memberId' | 'membership'>>,
    ): SessionState {
      const status = payload.membership ? 'active' : 'firstSync';
      // Every pull dispatches this. Unchanged objects keep their identity, so nothing re-renders.
      return replaceEqualDeep(original(state), {
        ...initialState,
        ...payload,
        status,
        isNewSignIn: state.isNewSignIn,
      });
    },
  },
});
