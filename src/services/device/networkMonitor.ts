import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface NetworkMonitor {
  /** Calls `listener` with the current state and with each change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const nativeNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let hasReportedState = false;
    function reportState(state: NetworkState): void {
      hasReportedState = true;
      listener(state.isConnected !== false);
    }

    const subscription = addNetworkStateListener(reportState);
    getNetworkStateAsync().then(
      (initialState) => {
        if (!hasReportedState) reportState(initialState);
      },
      // The state stays "online", and a request reports its own connection failure.
      () => {},
    );
    return () => subscription.remove();
  },
};
