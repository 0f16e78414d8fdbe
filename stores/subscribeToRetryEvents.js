/** Calls `listener` on reconnect and on foreground. Returns the unsubscribe function. */
export function subscribeToRetryEvents({ connectivity, appState }, listener) {
  const unsubscribeFromConnectivity = connectivity.subscribe((isOnline) => {
    if (isOnline) {
      listener();
    }
  });
  const unsubscribeFromForeground = appState.subscribeToForeground(() => listener());

  return () => {
    unsubscribeFromConnectivity();
    unsubscribeFromForeground();
  };
}
