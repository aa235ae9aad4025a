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
    // iOS is 'inactive' under a system dialog or Control Centre, where the app keeps running.
    if (state === 'inactive') return;
    const isForeground = state === 'active';
    if (isForeground === getState()[api.reducerPath].config.focused) return;
    dispatch(isForeground ? onFocus() : onFocusLost());
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
