import { AppState } from 'react-native';
import { api } from '../shared/api';
import { networkChanged } from '../shared/state/network';

/** Reports connectivity and foreground changes to the store, which refetches on both. */
export function subscribeToDeviceState({ dispatch, getState }, { network }) {
  const { onFocus, onFocusLost, onOnline, onOffline } = api.internalActions;
  const unsubscribeFromNetwork = network.subscribe((isOnline) => {
    if (isOnline === getState().network.isOnline) return;
    dispatch(networkChanged(isOnline));
    dispatch(isOnline ? onOnline() : onOffline());
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    dispatch(state === 'active' ? onFocus() : onFocusLost());
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
