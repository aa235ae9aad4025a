import * as Network from 'expo-network';

export const network = {
  /** Calls `listener(isOnline)` with the current state and on every change. */
  subscribe(listener) {
    // isInternetReachable is ignored: the server can be on a local network without internet.
    const reportState = (state) => listener(state.isConnected !== false);
    Network.getNetworkStateAsync().then(reportState);
    const subscription = Network.addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
