import { api } from '../../shared/api';
import { sessionEnded, sessionStarted } from '../../shared/state/session';

/** @param {import('../../shared/api').Schemas['AuthTokensRead']} authTokens */
export function startSession(authTokens) {
  return async (dispatch, _getState, { httpClient }) => {
    await httpClient.saveTokens(authTokens);
    dispatch(sessionStarted(authTokens.member));
  };
}

/** Returns to Sign-in, and erases the tokens, cached lists and downloaded files. */
export function endSession({ hasExpired = false } = {}) {
  return async (dispatch, _getState, { httpClient, services }) => {
    dispatch(sessionEnded({ hasExpired }));
    await httpClient.clearTokens();
    dispatch(api.util.resetApiState());
    services.files.clearCache();
  };
}

/** Signs out on this device even if the server cannot be reached. */
export function signOut() {
  return async (dispatch) => {
    await dispatch(api.endpoints.signOut.initiate());
    await dispatch(endSession());
  };
}
