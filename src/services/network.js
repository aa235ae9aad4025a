import * as Network from 'expo-network';
import { AppState } from 'react-native';

export const network = {
  /** Calls `listener(isOnline)` with the current state and on every change. */
  subscribe(listener) {
    // isInternetReachable is ignored: the server can be on a local network without internet.
    const reportState = (state) => listener(state.isConnected !== false);
    const readState = () => Network.getNetworkStateAsync().then(reportState);
    readState();
    const subscriptions = [
      Network.addNetworkStateListener(reportState),
      // Android reports no network while it restricts a background app, and no event afterwards.
      AppState.addEventListener('change', (appState) => appState === 'active' && readState()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
