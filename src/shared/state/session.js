import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { api } from '../api';

const { getProfile, updateProfile } = api.endpoints;

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { member: null, hasExpired: false },
  reducers: {
    sessionStarted: (_state, { payload: member }) => ({ member, hasExpired: false }),
    sessionEnded: (_state, { payload }) => ({ member: null, hasExpired: payload.hasExpired }),
  },
  extraReducers: (builder) =>
    builder.addMatcher(
      isAnyOf(getProfile.matchFulfilled, updateProfile.matchFulfilled),
      (state, { payload: member }) => {
        if (state.member?.id === member.id) state.member = member;
      },
    ),
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;

/** @returns {import('../api').Schemas['MemberRead'] | null} */
export function useCurrentMember() {
  return useSelector((state) => state.session.member);
}

/** An admin is staff too. */
export function useIsStaff() {
  return useCurrentMember().role !== 'member';
}

export function useIsAdmin() {
  return useCurrentMember().role === 'admin';
}
