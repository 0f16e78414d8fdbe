import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createStore } from 'zustand/vanilla';

/** Reports online until the system says otherwise, so that startup never waits for it. */
export function createConnectivity({ appState }) {
  const onlineStore = createStore(() => true);

  function applyNetworkState({ isConnected, isInternetReachable }) {
    onlineStore.setState(isConnected !== false && isInternetReachable !== false);
  }

  function refreshNetworkState() {
    // If the state is unknown, calls are attempted and report their own transport errors.
    getNetworkStateAsync().then(applyNetworkState, () => onlineStore.setState(true));
  }

  // Never removed: iOS stops sending events for good once its last listener is gone.
  addNetworkStateListener(applyNetworkState);
  appState.subscribeToForeground(refreshNetworkState);
  refreshNetworkState();

  return {
    isOnline: onlineStore.getState,
    subscribe: (listener) => onlineStore.subscribe((isOnline) => listener(isOnline)),
  };
}
