import { createStore } from 'zustand/vanilla';

export const DEFAULT_DEV_SETTINGS = {
  isOffline: false,
  /** 'granted' leaves the decision to the device; 'undetermined' and 'denied' override it. */
  cameraPermission: 'granted',
  hasCameraError: false,
  /** What the preview's camera shows. With null it shows the sample of the current mode. */
  sampleName: null,
  /** What a gallery import returns. With null it opens the device's picker. */
  gallerySampleName: null,
  /** 'normal', or a behavior of the stand-in model server. */
  modelBehavior: 'normal',
  /** For both vendors, 'missing' launches the app without the service, as a release has it. */
  storeBehavior: 'normal',
  mediaStorageBehavior: 'normal',
  isDiskFull: false,
};

const STORAGE_KEY = 'dev:settings';

/** The faults of this device. The fakes read it; app code knows nothing of it. */
export const devSettings = createStore(() => DEFAULT_DEV_SETTINGS);

/** Restores the stored settings and stores every later change, so that they survive a reload. */
export async function loadDevSettings(keyValueStorage) {
  devSettings.setState(JSON.parse((await keyValueStorage.getItem(STORAGE_KEY)) ?? '{}'));
  devSettings.subscribe((settings) =>
    keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(settings)),
  );
}
