import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { createPortableServices } from '../../services/createPortableServices';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({}),
}));

const services = createPortableServices();

test.each([
  ['Europe/Madrid', 'Europe/Madrid'],
  [null, 'UTC'],
])('the system time zone %s is reported as %s', (timeZone, expectedTimeZone) => {
  getCalendars.mockReturnValue([{ timeZone }]);

  expect(services.clock.getTimeZone()).toBe(expectedTimeZone);
});

test('lists the known device languages in order of preference', () => {
  getLocales.mockReturnValue([
    { languageCode: 'es' },
    { languageCode: null },
    { languageCode: 'en' },
  ]);

  expect(services.getDeviceLanguages()).toEqual(['es', 'en']);
});

test('reports the foreground only for the active app state', () => {
  const listener = jest.fn();
  services.appState.subscribeToForeground(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach((state) => emitAppState(state));

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports the background for every other app state', () => {
  const listener = jest.fn();
  services.appState.subscribeToBackground(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach((state) => emitAppState(state));

  expect(listener).toHaveBeenCalledTimes(2);
});
