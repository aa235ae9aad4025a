import { createSlice } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useIsForeground } from '../../shared/hooks/useIsForeground';
import { sessionStarted } from '../../shared/state/session';

export const pushPermissionSlice = createSlice({
  name: 'pushPermission',
  initialState: null,
  reducers: { pushPermissionLoaded: (_state, { payload }) => payload },
});

/** Persisted, so that the prompt appears once for each sign-in. */
export const pushPromptSlice = createSlice({
  name: 'pushPrompt',
  initialState: { isAnswered: false },
  reducers: { pushPromptAnswered: () => ({ isAnswered: true }) },
  extraReducers: (builder) => builder.addCase(sessionStarted, () => ({ isAnswered: false })),
});

const { pushPermissionLoaded } = pushPermissionSlice.actions;
export const { pushPromptAnswered } = pushPromptSlice.actions;

export function loadPushPermission() {
  return async (dispatch, _getState, { services }) => {
    dispatch(pushPermissionLoaded(await services.push.getPermission()));
  };
}

export function requestPushPermission() {
  return async (dispatch, _getState, { services }) => {
    // Fetching the token fails offline. usePushRegistration repeats it and sends the token.
    await services.push.register().catch(() => null);
    await dispatch(loadPushPermission());
  };
}

/** Returns null until the permission is read. It is read again on return from the settings. */
export function usePushPermission() {
  const dispatch = useDispatch();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) dispatch(loadPushPermission());
  }, [isForeground, dispatch]);

  return useSelector((state) => state.pushPermission);
}
