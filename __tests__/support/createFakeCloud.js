import { UPLOAD_DELAY_MS } from '../../stores/backup/createUploadQueue';
import { getScanFilePaths } from '../../utils/scans/scanFilePaths';
import { createFakeBackend } from './createFakeBackend';
import { createFakeServices } from './createFakeServices';

/** The media storage in memory. `objects` maps keys to bytes. */
function createFakeMediaStorage(objects = new Map()) {
  return {
    objects,
    put: jest.fn(async (key, bytes) => void objects.set(key, bytes)),
    get: jest.fn(async (key) => objects.get(key) ?? null),
    remove: jest.fn(async (key) => void objects.delete(key)),
  };
}

/** One server and media storage. Each `createPhoneServices()` is a phone of the same account. */
export function createFakeCloud() {
  const objects = new Map();
  const recordsByPath = new Map();

  function createPhoneServices(accountFields) {
    const services = createFakeServices({ mediaStorage: createFakeMediaStorage(objects) });
    const backend = createFakeBackend({ ...services, backupRecordsByPath: recordsByPath });
    backend.server.signIn({ plan: 'premium', backupEnabled: true, ...accountFields });
    return { ...services, backend };
  }

  return {
    objects,
    createPhoneServices,
    listRecords: () => [...recordsByPath.values()],
    listKeys: () => [...objects.keys()].sort(),
    /** The keys that the records list; the same as `listKeys()` when nothing is lost or left over. */
    listReferencedKeys: () =>
      [...recordsByPath]
        .flatMap(([path, { fileNames }]) => fileNames.map((name) => `users/${path}/${name}`))
        .sort(),
  };
}

/** Needs fake timers. Lets the upload delay pass and the queue run. */
export function waitForUploads() {
  return jest.advanceTimersByTimeAsync(UPLOAD_DELAY_MS);
}

/** Saves a done scan whose two files have contents that name the scan. */
export async function saveScan({ services, stores: { scans } }, title) {
  const id = services.createId();
  const storeFile = (name) => scans.storeFile(id, 'jpg', new TextEncoder().encode(name));
  services.clock.advanceTime(1);
  return scans.createScan({
    id,
    title,
    mode: 'ocr',
    status: 'done',
    imageUris: [await storeFile(`${title} image`)],
    thumbnailUri: await storeFile(`${title} thumbnail`),
    result: { text: `${title}: año 😀` },
  });
}

/** The scans as a user sees them, by title, with the text of each file. */
export function describeScans({ services, stores }) {
  const readText = (path) => new TextDecoder().decode(services.files.documents.get(path));
  return stores.scans
    .getState()
    .scans.map((scan) => ({
      title: scan.title,
      result: scan.result,
      files: getScanFilePaths(scan).map(readText),
    }))
    .sort((first, second) => first.title.localeCompare(second.title));
}

export function listTitles(phone) {
  return describeScans(phone).map(({ title }) => title);
}
