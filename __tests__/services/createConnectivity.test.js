import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createConnectivity } from '../../services/createConnectivity';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const ONLINE = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const OFFLINE = { type: 'NONE', isConnected: false, isInternetReachable: false };

async function setUpConnectivity(initialState = ONLINE) {
  const nativeSubscription = { remove: jest.fn() };
  const appState = { subscribeToForeground: jest.fn() };
  addNetworkStateListener.mockReset().mockReturnValue(nativeSubscription);
  getNetworkStateAsync.mockResolvedValue(initialState);
  const connectivity = createConnectivity({ appState });
  await getNetworkStateAsync();
  return {
    connectivity,
    nativeSubscription,
    emitNetworkState: addNetworkStateListener.mock.calls[0][0],
    emitForeground: appState.subscribeToForeground.mock.calls[0][0],
  };
}

test.each([
  ['Wi-Fi', ONLINE, true],
  ['airplane mode', OFFLINE, false],
  ["Android's unvalidated network", { ...ONLINE, isInternetReachable: false }, false],
  ['an unknown state', { type: 'UNKNOWN' }, true],
])('isOnline at launch with %s', async (_name, networkState, expected) => {
  const { connectivity } = await setUpConnectivity(networkState);

  expect(connectivity.isOnline()).toBe(expected);
});

test('notifies only when the state changes', async () => {
  const { connectivity, emitNetworkState } = await setUpConnectivity();
  const listener = jest.fn();
  connectivity.subscribe(listener);

  [ONLINE, OFFLINE, OFFLINE, ONLINE].forEach((state) => emitNetworkState(state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('reads the state again in the foreground', async () => {
  const { connectivity, emitForeground } = await setUpConnectivity(OFFLINE);
  getNetworkStateAsync.mockResolvedValue(ONLINE);

  emitForeground();
  await getNetworkStateAsync();

  expect(connectivity.isOnline()).toBe(true);
});

test('keeps the native listener after the last unsubscribe, or iOS would stop its events', async () => {
  const { connectivity, nativeSubscription } = await setUpConnectivity();
  const unsubscribe = connectivity.subscribe(jest.fn());

  unsubscribe();

  expect(nativeSubscription.remove).not.toHaveBeenCalled();
});
