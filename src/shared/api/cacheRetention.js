import { api } from '.';
import { CACHE_RETENTION_SECONDS } from './baseApi';
import { getEndpointDefinition } from './endpointDefinition';

function isWithinRetention({ endpointName, fulfilledTimeStamp }) {
  const { keepUnusedDataFor = CACHE_RETENTION_SECONDS } = getEndpointDefinition(endpointName) ?? {};
  return Date.now() - fulfilledTimeStamp < keepUnusedDataFor * 1000;
}

/**
 * Middleware. RTK Query removes every result that is not on screen when its tag is invalidated,
 * the app returns to the foreground or the network reconnects. Those results must stay readable
 * offline, and each is refetched when its screen opens.
 */
export const retainCachedResults = (store) => (next) => (action) => {
  if (api.internalActions.removeQueryResult.match(action)) {
    const entry = store.getState()[api.reducerPath].queries[action.payload.queryCacheKey];
    if (entry && isWithinRetention(entry)) return action;
  }
  return next(action);
};
