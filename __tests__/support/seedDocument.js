import { createDocumentStore } from '../../stores/documents/createDocumentStore';
import { createScanStore } from '../../stores/scans/createScanStore';
import { createDocumentPhoto } from './documentPhotos';
import { createSolidPng } from './createFakeImages';

/** A temporary photo of a page on a desk. `options` are those of createDocumentPhoto. */
export function createPageUri(services, options) {
  const { bytes } = createDocumentPhoto({ width: 300, height: 400, ...options });
  return services.files.addCacheFile('page.jpg', bytes);
}

/** A narrow image without a page, which renders many times faster than a sheet. */
export function createStripUri(services) {
  return services.files.addCacheFile('strip.png', createSolidPng({ width: 8, height: 400 }));
}

/** Stores a document before the app launches: a draft, or with `isSaved` a PDF. */
export async function seedDocument(
  services,
  { pageCount = 1, title = 'Lease', isSaved = false, createUri = createStripUri } = {},
) {
  // An earlier renderApp leaves fake timers on, under which the store's pauses never end.
  jest.useRealTimers();
  const scans = createScanStore({ services });
  const documents = createDocumentStore({ services, scans });
  const sourceUris = Array.from({ length: pageCount }, () => createUri(services));
  services.clock.advanceTime(1);
  await documents.addPages(null, sourceUris, { title });
  const [draft] = scans.getState().scans;
  return isSaved ? documents.saveDocument(draft.id) : draft;
}
