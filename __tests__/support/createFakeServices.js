import { randomUUID } from 'node:crypto';
import { Tabs } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { createFakeBackend } from './createFakeBackend';
import { createFakeCamera } from './createFakeCamera';
import { createFakeFiles } from './createFakeFiles';
import { createFakeImages } from './createFakeImages';
import { createFakeKeyValueStorage } from './createFakeKeyValueStorage';

const START_TIME = new Date(2027, 0, 11, 12).getTime();

function createEmitter() {
  const listeners = new Set();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createFakeClock() {
  let time = START_TIME;
  return {
    now: () => time,
    getTimeZone: () => 'UTC',
    advanceTime: (durationMs) => void (time += durationMs),
  };
}

function createFakeConnectivity() {
  const { emit, subscribe } = createEmitter();
  let isOnline = true;
  function setOnline(nextIsOnline) {
    isOnline = nextIsOnline;
    emit(isOnline);
  }
  return { isOnline: () => isOnline, subscribe, setOnline };
}

function TabLayout({ tabs }) {
  return (
    <Tabs screenOptions={{ headerShown: false }}>
      {tabs.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}

/** Every service in memory. Passing the same object to a second app simulates a restart. */
export function createFakeServices(overrides = {}) {
  const clock = createFakeClock();
  const connectivity = createFakeConnectivity();
  const files = overrides.files ?? createFakeFiles();
  const foreground = createEmitter();
  const background = createEmitter();

  return {
    ...createFakeCamera(files),
    clock,
    connectivity,
    files,
    createId: randomUUID,
    getDeviceLanguages: () => ['en'],
    keyValueStorage: createFakeKeyValueStorage(),
    appState: {
      subscribeToForeground: foreground.subscribe,
      enterForeground: foreground.emit,
      subscribeToBackground: background.subscribe,
      enterBackground: background.emit,
    },
    images: createFakeImages(files),
    imagePicker: { pickImages: jest.fn(async () => []), getPendingImages: jest.fn(async () => []) },
    filePicker: { pickFile: jest.fn(async () => null) },
    sharing: { shareFile: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
    printer: { createPdfFromHtml: jest.fn(async (html) => new TextEncoder().encode(html)) },
    links: { openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
    cameraPermission: {
      getStatus: jest.fn(async () => 'granted'),
      request: jest.fn(async () => 'granted'),
    },
    systemAppearance: { setAppearance: jest.fn() },
    crashReporter: { reportError: jest.fn(), reportErrorCode: jest.fn() },
    backend: createFakeBackend({ clock, connectivity }),
    PdfViewer: () => <View testID="pdf-viewer" />,
    TabLayout,
    AdBanner: null,
    billing: null,
    mediaStorage: null,
    ...overrides,
  };
}
