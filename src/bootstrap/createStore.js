import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED, rememberEnhancer, rememberReducer } from 'redux-remember';
import { endSession } from '../features/auth/session';
import { pushPermissionSlice, pushPromptSlice } from '../features/push/permission';
import { api } from '../shared/api';
import { selectPersistedCache } from '../shared/api/cachePersistence';
import { retainCachedResults } from '../shared/api/cacheRetention';
import { createHttpClient } from '../shared/api/httpClient';
import { clockSlice } from '../shared/state/clock';
import { networkSlice } from '../shared/state/network';
import { preferencesSlice } from '../shared/state/preferences';
import { sessionSlice } from '../shared/state/session';
import { sheetsSlice } from '../shared/state/sheets';
import { snackbarAnchorSlice, snackbarSlice } from '../shared/state/snackbar';

const PERSISTED_SLICES = [api, clockSlice, preferencesSlice, pushPromptSlice, sessionSlice];
const TRANSIENT_SLICES = [
  networkSlice,
  pushPermissionSlice,
  sheetsSlice,
  snackbarAnchorSlice,
  snackbarSlice,
];
const PERSIST_THROTTLE_MS = 500;

function serializeSlice(state, key) {
  return JSON.stringify(key === api.reducerPath ? selectPersistedCache(state) : state);
}

/** Resolves with the store once the persisted state and the tokens are loaded. */
export async function createStore(services) {
  const httpClient = createHttpClient({
    baseURL: services.apiUrl,
    adapter: services.httpAdapter,
    tokenStorage: services.tokenStorage,
    onSessionExpired: () => store.dispatch(endSession({ hasExpired: true })),
  });
  const listeners = createListenerMiddleware();
  const rehydration = new Promise((resolve) => {
    listeners.startListening({ type: REMEMBER_REHYDRATED, effect: resolve });
  });
  const store = configureStore({
    reducer: rememberReducer(combineSlices(...PERSISTED_SLICES, ...TRANSIENT_SLICES)),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { httpClient, services } },
        // Both checks traverse the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listeners.middleware, retainCachedResults, api.middleware),
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }).prepend(
        rememberEnhancer(
          services.cacheStorage,
          PERSISTED_SLICES.map((slice) => slice.reducerPath),
          { prefix: 'mezanino.', serialize: serializeSlice, persistThrottle: PERSIST_THROTTLE_MS },
        ),
      ),
  });

  const [tokens] = await Promise.all([httpClient.loadTokens(), rehydration]);
  // The iOS keychain outlives a reinstall, and a backup can restore the cache without the tokens.
  if (!tokens || !store.getState().session.member) await store.dispatch(endSession());
  return store;
}
