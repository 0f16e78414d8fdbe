import { ErrorCode } from '../../../functions/shared/errorCodes';
import { getPdfFile } from '../../../utils/document/documentRecord';
import { getScanFilePaths } from '../../../utils/scans/scanFilePaths';
import { createFakeServices } from '../../support/createFakeServices';
import { readPdfPages } from '../../support/readPdfPages';
import { createPageUri, seedDocument } from '../../support/seedDocument';
import { startStores } from '../../support/startStores';

async function startWithDocuments(...optionsList) {
  const services = createFakeServices();
  const sources = [];
  for (const options of optionsList) {
    sources.push(await seedDocument(services, { isSaved: true, ...options }));
  }
  const { stores } = await startStores(services);
  return { ...stores, files: services.files, sources, sourceIds: sources.map((scan) => scan.id) };
}

test('joins the pages in the order of scanIds', async () => {
  const { documents, files, sourceIds } = await startWithDocuments(
    { pageCount: 2 },
    { createUri: createPageUri },
  );

  const [merged] = await documents.mergeDocuments(sourceIds.reverse());

  const pdfPages = await readPdfPages(await files.readFile(getPdfFile(merged).uri));
  expect(pdfPages.map((page) => page.widthPt > 500)).toEqual([true, false, false]);
});

test('leaves the sources untouched', async () => {
  const { documents, scans, sources, sourceIds } = await startWithDocuments({}, {});

  await documents.mergeDocuments(sourceIds);

  expect(sourceIds.map(scans.getScan)).toEqual(sources);
});

test('the merged document keeps its files when the sources are deleted', async () => {
  const { documents, scans, files, sourceIds } = await startWithDocuments({}, {});
  const [merged] = await documents.mergeDocuments(sourceIds);

  await scans.deleteScans(sourceIds);
  await scans.purgeDeletedScans();

  expect([...files.documents.keys()].sort()).toEqual(getScanFilePaths(merged).sort());
});

test('skips a document that has no PDF yet', async () => {
  const { documents, sourceIds } = await startWithDocuments({}, { isSaved: false });

  const [merged] = await documents.mergeDocuments(sourceIds);

  expect(merged.pages).toHaveLength(1);
});

test('splits more than 30 pages into numbered documents', async () => {
  const { documents, sourceIds } = await startWithDocuments({ pageCount: 16 }, { pageCount: 16 });

  const mergedScans = await documents.mergeDocuments(sourceIds, { title: 'Taxes' });

  expect(mergedScans.map((scan) => [scan.title, scan.pages.length])).toEqual([
    ['Taxes (1/2)', 30],
    ['Taxes (2/2)', 2],
  ]);
});

test('an abort in the second document removes the first too', async () => {
  const { documents, scans, files, sourceIds } = await startWithDocuments(
    { pageCount: 16 },
    { pageCount: 16 },
  );
  const expectedFileCount = files.documents.size;
  const controller = new AbortController();
  const onProgress = ({ pageNumber }) => pageNumber === 32 && controller.abort();

  await expect(
    documents.mergeDocuments(sourceIds, { onProgress, signal: controller.signal }),
  ).rejects.toMatchObject({ code: ErrorCode.CANCELLED });

  expect([scans.getState().scans.length, files.documents.size]).toEqual([2, expectedFileCount]);
});
