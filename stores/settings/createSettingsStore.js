import { createStore } from 'zustand/vanilla';
import { createSerialQueue } from '../../utils/createSerialQueue.js';
import { createStoredValue } from '../createStoredValue.js';

const DEFAULT_SETTINGS = {
  appearance: 'system',
  language: 'system',
  targetLang: null,
  isContinuousScan: false,
};

/** The first is the fallback. */
export const APP_LANGUAGES = ['en', 'es'];

export function createSettingsStore({ services }) {
  const { keyValueStorage, getDeviceLanguages } = services;
  const store = createStore(() => DEFAULT_SETTINGS);
  const storedSettings = createStoredValue(keyValueStorage, 'settings');
  const enqueueWrite = createSerialQueue();

  async function load() {
    store.setState((await storedSettings.read()) ?? {});
  }

  function updateSettings(changes) {
    store.setState(changes);
    return enqueueWrite(() => storedSettings.write(store.getState()));
  }

  /** The language of the interface and of AI answers: the setting, else the phone's preference. */
  function getLanguage() {
    const candidates = [store.getState().language, ...getDeviceLanguages()];
    return candidates.find((language) => APP_LANGUAGES.includes(language)) ?? APP_LANGUAGES[0];
  }

  return {
    ...store,
    load,
    updateSettings,
    getLanguage,
    reset: () => store.setState(DEFAULT_SETTINGS),
  };
}
