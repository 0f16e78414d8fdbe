import { ErrorCode } from '../../../functions/shared/errorCodes';
import { AppError } from '../../../utils/AppError';
import { getEditablePages, getPdfFile } from '../../../utils/document/documentRecord';
import { getScanFilePaths } from '../../../utils/scans/scanFilePaths';
import { createFakeServices } from '../../support/createFakeServices';
import { isRed, readColor, RED_MARK } from '../../support/documentPhotos';
import { readPdfPages } from '../../support/readPdfPages';
import { createPageUri, seedDocument } from '../../support/seedDocument';
import { startStores } from '../../support/startStores';

async function startWithDocument(options) {
  const services = createFakeServices();
  const { id } = await seedDocument(services, options);
  const { documents, scans } = (await startStores(services)).stores;
  const getScan = () => scans.getScan(id);
  const getPageId = (index) => getEditablePages(getScan())[index].id;
  return {
    id,
    services,
    documents,
    scans,
    getScan,
    getPageId,
    editPage: (index, changes) => documents.updatePages(id, [getPageId(index)], () => changes),
    readPdf: async () => readPdfPages(await services.files.readFile(getPdfFile(getScan()).uri)),
    listFiles: () => [...services.files.documents.keys()].sort(),
  };
}

describe('field report 14: the images in the PDF', () => {
  let pdfPages;
  beforeAll(async () => {
    const { id, documents, editPage, getPageId, readPdf } = await startWithDocument({
      pageCount: 3,
      createUri: createPageUri,
    });
    await editPage(1, { filter: 'bw' });
    await editPage(2, { filter: 'original', rotation: 90 });
    await documents.movePage(id, getPageId(2), 0);
    await documents.saveDocument(id);
    pdfPages = await readPdf();
  });

  test('are in the order shown', () => {
    expect(pdfPages.map((page) => page.widthPt > page.heightPt)).toEqual([true, false, false]);
  });

  test('have their rotation and original color', () => {
    expect(isRed(readColor(pdfPages[0].images[0], { x: 1 - RED_MARK.y, y: RED_MARK.x }))).toBe(
      true,
    );
  });

  test('have the grayscale filter', () => {
    const [red, green, blue] = readColor(pdfPages[1].images[0], RED_MARK);

    expect([green, blue]).toEqual([red, red]);
    expect(red).toBeGreaterThan(10);
  });

  test('have the black-and-white filter', () => {
    expect(readColor(pdfPages[2].images[0], RED_MARK)).toEqual([0, 0, 0]);
  });
});

test('field report 13: a 30-page document saves', async () => {
  const { id, documents, readPdf } = await startWithDocument({ pageCount: 30 });

  await documents.saveDocument(id);

  expect(await readPdf()).toHaveLength(30);
});

test('reports each page as it starts', async () => {
  const { id, documents } = await startWithDocument({ pageCount: 2 });
  const onProgress = jest.fn();

  await documents.saveDocument(id, { onProgress });

  expect(onProgress.mock.calls).toEqual([
    [{ pageNumber: 1, pageCount: 2 }],
    [{ pageNumber: 2, pageCount: 2 }],
  ]);
});

test('refuses corners that are not convex', async () => {
  const { id, documents, editPage, getScan } = await startWithDocument();
  await editPage(0, { corners: [...getScan().draftPages[0].corners].reverse() });

  await expect(documents.saveDocument(id)).rejects.toMatchObject({
    code: ErrorCode.INVALID_REQUEST,
  });
});

test('a cancelled save leaves the draft and its files as they were', async () => {
  const { id, documents, getScan, listFiles } = await startWithDocument({ pageCount: 2 });
  const expectedState = [getScan(), listFiles()];
  const controller = new AbortController();
  const onProgress = ({ pageNumber }) => pageNumber === 2 && controller.abort();

  await expect(
    documents.saveDocument(id, { onProgress, signal: controller.signal }),
  ).rejects.toMatchObject({ code: ErrorCode.CANCELLED });

  expect([getScan(), listFiles()]).toEqual(expectedState);
});

test('a document deleted during its save is not restored', async () => {
  const { id, documents, scans } = await startWithDocument();

  const savedScan = await documents.saveDocument(id, { onProgress: () => scans.deleteScans([id]) });

  expect([savedScan, scans.getScan(id)]).toEqual([null, null]);
});

describe('editing a saved document', () => {
  const startWithSaved = () => startWithDocument({ pageCount: 2, isSaved: true });

  test('changes nothing that Result shows', async () => {
    const { id, documents, getPageId, getScan, listFiles } = await startWithSaved();
    const { pages, exportFiles, thumbnailUri } = getScan();
    const expectedFiles = listFiles();

    await documents.deletePage(id, getPageId(0));

    expect(getScan()).toMatchObject({ pages, exportFiles, thumbnailUri, status: 'done' });
    expect(listFiles()).toEqual(expectedFiles);
  });

  test('with the same values starts no draft', async () => {
    const { editPage, getScan } = await startWithSaved();

    await editPage(0, { rotation: 0 });

    expect(getScan().draftPages).toBeNull();
  });

  test('is undone by discardDraft', async () => {
    const { id, documents, editPage, getScan } = await startWithSaved();
    await editPage(0, { rotation: 90 });

    await documents.discardDraft(id);

    expect(getEditablePages(getScan())[0].rotation).toBe(0);
  });

  test('renders only the edited page again', async () => {
    const { id, documents, editPage, getScan } = await startWithSaved();
    const previousUris = getScan().pages.map((page) => page.renderedUri);
    await editPage(0, { rotation: 90 });

    const { pages } = await documents.saveDocument(id);

    expect(pages.map((page) => previousUris.includes(page.renderedUri))).toEqual([false, true]);
  });

  test('removes the previous PDF once the new one is saved', async () => {
    const { id, documents, editPage, listFiles } = await startWithSaved();
    await editPage(0, { rotation: 90 });

    const savedScan = await documents.saveDocument(id);

    expect(listFiles()).toEqual(getScanFilePaths(savedScan).sort());
  });

  test.each([
    ['files', 'writeFile'],
    ['keyValueStorage', 'setItem'],
  ])(
    'loses no page and keeps the previous PDF when %s.%s fails',
    async (serviceName, methodName) => {
      const { id, documents, services, editPage, getScan, listFiles } = await startWithSaved();
      await editPage(0, { rotation: 90 });
      const expectedState = [getScan(), listFiles()];
      jest
        .spyOn(services[serviceName], methodName)
        .mockRejectedValue(new AppError(ErrorCode.STORAGE_FULL));

      await expect(documents.saveDocument(id)).rejects.toMatchObject({
        code: ErrorCode.STORAGE_FULL,
      });

      expect([getScan(), listFiles()]).toEqual(expectedState);
    },
  );
});
