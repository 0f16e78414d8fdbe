import { createStoredValue } from '../createStoredValue.js';
import { reportUnexpectedError } from '../reportUnexpectedError.js';

const STORAGE_KEY = 'imageImportTarget';

/**
 * Opens the image picker. Android can destroy the activity behind it and return the images to the
 * next launch, so their `target` is stored while it is open. A target is the route parameters
 * that reopen the camera: `{ mode, draftId, scanId, retakePageId }`, all but `mode` optional.
 */
export function createImageImportStore({ services }) {
  const { crashReporter, imagePicker, keyValueStorage } = services;
  const storedTarget = createStoredValue(keyValueStorage, STORAGE_KEY);
  const reportError = (error) => reportUnexpectedError(crashReporter, error);
  let interruptedImport = null;

  /** A storage failure does not block the picker: `target` only serves a relaunch. */
  async function pickImages({ limit, target }) {
    await storedTarget.write(target).catch(reportError);
    try {
      return await imagePicker.pickImages({ limit });
    } finally {
      await storedTarget.remove().catch(reportError);
    }
  }

  async function load() {
    const target = await storedTarget.read();
    if (!target) {
      return;
    }
    const uris = await imagePicker.getPendingImages();
    interruptedImport = uris.length > 0 ? { target, uris } : null;
    await storedTarget.remove();
  }

  /** Resolves, once, to the images that were picked for the camera of `mode` before this launch. */
  async function takePendingImages(mode) {
    if (interruptedImport?.target.mode !== mode) {
      return imagePicker.getPendingImages();
    }
    const { uris } = interruptedImport;
    interruptedImport = null;
    return uris;
  }

  function reset() {
    interruptedImport = null;
  }

  return {
    pickImages,
    takePendingImages,
    getInterruptedTarget: () => interruptedImport?.target ?? null,
    load,
    reset,
  };
}
