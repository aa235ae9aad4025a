import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../../shared/api';
import { CACHE_TAGS } from '../../shared/api/baseApi';
import { useIsForeground } from '../../shared/hooks/useIsForeground';
import { useIsOnline } from '../../shared/state/network';
import { openLiveConnection } from './liveConnection';

const INVALIDATION_INTERVAL_MS = 500;
const POLLING_INTERVAL_MS = 30_000;

/** Invalidates the first tags of a burst at once, and the others together once per interval. */
function createThrottledInvalidator(dispatch) {
  const pendingTags = new Set();
  let timeoutId = null;

  function flushTags() {
    timeoutId = null;
    if (pendingTags.size === 0) return;
    dispatch(api.util.invalidateTags([...pendingTags]));
    pendingTags.clear();
    timeoutId = setTimeout(flushTags, INVALIDATION_INTERVAL_MS);
  }

  return {
    invalidateTags(tags) {
      tags.forEach((tag) => pendingTags.add(tag));
      if (timeoutId === null) flushTags();
    },
    cancelInvalidation: () => clearTimeout(timeoutId),
  };
}

function startLiveUpdates(navigation) {
  return (dispatch, _getState, { httpClient, services }) => {
    const { invalidateTags, cancelInvalidation } = createThrottledInvalidator(dispatch);
    let isConnected = false;

    function refetchIfDisconnected() {
      if (!isConnected) invalidateTags(CACHE_TAGS);
    }

    const closeConnection = openLiveConnection({
      openSocket: () => services.sockets.openSocket(`${services.apiUrl.replace(/\/$/, '')}/ws`),
      httpClient,
      onConnect() {
        isConnected = true;
        invalidateTags(CACHE_TAGS);
      },
      onChange: invalidateTags,
      onDisconnect: () => (isConnected = false),
    });
    const intervalId = setInterval(refetchIfDisconnected, POLLING_INTERVAL_MS);
    const unsubscribeFromNavigation = navigation.addListener('state', refetchIfDisconnected);

    return () => {
      closeConnection();
      clearInterval(intervalId);
      unsubscribeFromNavigation();
      cancelInvalidation();
    };
  };
}

/**
 * Refetches what the server reports as changed, while the app is online and in the foreground.
 * While the socket is down, it polls and refetches on each change of screen.
 */
export function useLiveUpdates() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) return undefined;
    return dispatch(startLiveUpdates(navigation));
  }, [isOnline, isForeground, dispatch, navigation]);
}
