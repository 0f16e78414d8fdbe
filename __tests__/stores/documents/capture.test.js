import { ErrorCode } from '../../../functions/shared/errorCodes';
import { AppError } from '../../../utils/AppError';
import { getScanFilePaths } from '../../../utils/scans/scanFilePaths';
import { createFakeServices } from '../../support/createFakeServices';
import { createPageUri, createStripUri, seedDocument } from '../../support/seedDocument';
import { restartStores, startStores } from '../../support/startStores';

async function startWithDraft(options) {
  const services = createFakeServices();
  const draft = await seedDocument(services, options);
  const app = await startStores(services);
  return {
    ...app,
    ...app.stores,
    draft,
    getPages: () => app.stores.scans.getScan(draft.id).draftPages,
  };
}

const getIds = (pages) => pages.map((page) => page.id);

test('a captured page survives a restart', async () => {
  const app = await startWithDraft();
  await app.documents.addPages(app.draft.id, [createPageUri(app.services)]);

  const { stores } = await restartStores(app);

  expect(stores.scans.getScan(app.draft.id).draftPages).toHaveLength(2);
});

test('refuses the images past 30 pages and keeps the rest', async () => {
  const { documents, services, draft, getPages } = await startWithDraft({ pageCount: 29 });

  const { refusedCount } = await documents.addPages(draft.id, [
    createStripUri(services),
    createStripUri(services),
  ]);

  expect([getPages().length, refusedCount]).toEqual([30, 1]);
});

test('skips an unreadable image and adds those after it', async () => {
  const { documents, services, draft, getPages } = await startWithDraft();
  const corruptUri = services.files.addCacheFile('corrupt.jpg', Uint8Array.of(1, 2, 3));

  const { unreadableCount } = await documents.addPages(draft.id, [
    corruptUri,
    createStripUri(services),
  ]);

  expect([getPages().length, unreadableCount]).toEqual([2, 1]);
});

test('an aborted import keeps the pages added so far', async () => {
  const { documents, services, draft, getPages } = await startWithDraft();
  const controller = new AbortController();

  await documents.addPages(draft.id, [createStripUri(services), createStripUri(services)], {
    signal: controller.signal,
    onPageAdded: () => controller.abort(),
  });

  expect(getPages()).toHaveLength(2);
});

test('a page whose record cannot be written leaves no file', async () => {
  const { documents, services, draft } = await startWithDraft();
  jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValue(new AppError(ErrorCode.STORAGE_FULL));

  await expect(documents.addPages(draft.id, [createStripUri(services)])).rejects.toMatchObject({
    code: ErrorCode.STORAGE_FULL,
  });

  expect([...services.files.documents.keys()]).toEqual(getScanFilePaths(draft));
});

test('a new page takes the filter of the page before it', async () => {
  const { documents, services, draft, getPages } = await startWithDraft();
  await documents.updatePages(draft.id, getIds(getPages()), () => ({ filter: 'bw' }));

  await documents.addPages(draft.id, [createStripUri(services)]);

  expect(getPages()[1].filter).toBe('bw');
});

test('a retake replaces the photo at the same index', async () => {
  const { documents, services, draft, getPages } = await startWithDraft({ pageCount: 2 });

  await documents.retakePage(draft.id, draft.draftPages[0].id, createPageUri(services));

  expect(getPages().map((page) => page.width)).toEqual([300, 8]);
});

test('deleting a page removes its photo', async () => {
  const { documents, services, draft } = await startWithDraft({ pageCount: 2 });
  const [firstPage] = draft.draftPages;

  await documents.deletePage(draft.id, firstPage.id);

  expect(services.files.documents.has(firstPage.imageUri)).toBe(false);
});

test('discarding an unfinished document removes its record and files', async () => {
  const { documents, scans, services, draft } = await startWithDraft();

  await documents.discardDraft(draft.id);

  expect([scans.getScan(draft.id), services.files.documents.size]).toEqual([null, 0]);
});

test.each([false, true])(
  'field report 19: every image opens after the cache is cleared, with isSaved=%s',
  async (isSaved) => {
    const { services, draft } = await startWithDraft({ isSaved });

    await services.files.clearCache();

    const sizes = await Promise.all(getScanFilePaths(draft).map(services.files.getFileSize));
    expect(sizes).toEqual(Array(isSaved ? 5 : 2).fill(expect.any(Number)));
  },
);
