import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { createAppState } from './createAppState';
import { createConnectivity } from './createConnectivity';
import { createFilePicker } from './createFilePicker';
import { createImagePicker } from './createImagePicker';
import { createKeyValueStorage } from './createKeyValueStorage';

function getTimeZone() {
  return getCalendars()[0].timeZone ?? 'UTC';
}

function getDeviceLanguages() {
  return getLocales()
    .map((locale) => locale.languageCode)
    .filter(Boolean);
}

/** The adapters whose libraries work in every entry. */
export function createPortableServices() {
  const appState = createAppState();
  return {
    clock: { now: () => Date.now(), getTimeZone },
    createId: () => randomUUID(),
    getDeviceLanguages,
    keyValueStorage: createKeyValueStorage(),
    appState,
    connectivity: createConnectivity({ appState }),
    imagePicker: createImagePicker(),
    filePicker: createFilePicker(),
  };
}
