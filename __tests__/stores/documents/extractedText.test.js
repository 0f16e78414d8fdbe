import { getScanShareText } from '../../../utils/results/describeScan';
import { createExtractionSource, getOutdatedText } from '../../../utils/results/extractions';
import { replaceText } from '../../../utils/results/ocr';
import { createAnalysisResult } from '../../support/analysisResults';
import { createFakeServices } from '../../support/createFakeServices';
import { createStripUri, seedDocument } from '../../support/seedDocument';
import { restartStores, startStores } from '../../support/startStores';

const CROPPED_CORNERS = [
  { x: 0, y: 0 },
  { x: 8, y: 0 },
  { x: 8, y: 300 },
  { x: 0, y: 300 },
];

/** Starts the stores with one saved document, and returns the steps of a test. */
async function startWithDocument(pageCount) {
  const services = createFakeServices();
  const { id, pages } = await seedDocument(services, { pageCount, isSaved: true });
  const app = await startStores(services);
  const { scans, documents } = app.stores;
  // Record writes are serialized, so an empty update resolves after the copy to the source.
  const waitForWrites = () => scans.updateScan(id, () => null);

  async function saveTextScan(text, source) {
    const result = createAnalysisResult('ocr', { text });
    const scan = await scans.createScan({
      mode: 'ocr',
      title: text,
      status: 'done',
      source,
      result,
    });
    await waitForWrites();
    return scan;
  }

  return {
    app,
    id,
    pageIds: pages.map((page) => page.id),
    scans,
    documents,
    saveTextScan,
    extractText: (text, pageIndex, count = 1) =>
      saveTextScan(text, createExtractionSource(scans.getScan(id), pageIndex, count)),
    editText: (textScan, text) =>
      scans.updateScan(textScan.id, (scan) => replaceText(scan, text)).then(waitForWrites),
    saveEdit: (edit) => edit.then(() => documents.saveDocument(id)),
    getText: () => getScanShareText(scans.getScan(id)),
  };
}

describe('page edits', () => {
  test('orders the texts as their pages', async () => {
    const { id, pageIds, documents, extractText, saveEdit, getText } = await startWithDocument(2);
    await extractText('First', 0);
    await extractText('Second', 1);

    await saveEdit(documents.movePage(id, pageIds[1], 0));

    expect(getText()).toBe('Second\n\nFirst');
  });

  test('leaves out the text of a deleted page', async () => {
    const { id, pageIds, documents, extractText, saveEdit, getText } = await startWithDocument(2);
    await extractText('First', 0);
    await extractText('Second', 1);

    await saveEdit(documents.deletePage(id, pageIds[0]));

    expect(getText()).toBe('Second');
  });

  test('leaves out the text of a retaken page', async () => {
    const { app, id, pageIds, documents, extractText, saveEdit, getText } =
      await startWithDocument(1);
    await extractText('First', 0);

    await saveEdit(documents.retakePage(id, pageIds[0], createStripUri(app.services)));

    expect(getText()).toBe('');
  });

  test.each([
    ['corners', { corners: CROPPED_CORNERS }, ''],
    ['rotation', { rotation: 90 }, 'First'],
    ['filter', { filter: 'bw' }, 'First'],
  ])('after a change of %s', async (_field, changes, expectedText) => {
    const { id, pageIds, documents, extractText, saveEdit, getText } = await startWithDocument(1);
    await extractText('First', 0);

    await saveEdit(documents.updatePages(id, pageIds, () => changes));

    expect(getText()).toBe(expectedText);
  });

  test('keeps outdated text in the record', async () => {
    const { id, pageIds, documents, extractText, saveEdit } = await startWithDocument(2);
    await extractText('Both pages', 0, 2);

    const scan = await saveEdit(documents.deletePage(id, pageIds[0]));

    expect(getOutdatedText(scan)).toBe('Both pages');
  });

  test('ignores edits that are not saved', async () => {
    const { id, pageIds, documents, extractText, getText } = await startWithDocument(2);
    await extractText('First', 0);

    await documents.deletePage(id, pageIds[0]);

    expect(getText()).toBe('First');
  });

  test('ignores a result that arrives after its page was deleted', async () => {
    const { id, pageIds, scans, documents, saveTextScan, saveEdit, getText } =
      await startWithDocument(2);
    const source = createExtractionSource(scans.getScan(id), 0, 1);
    await saveEdit(documents.deletePage(id, pageIds[0]));

    await saveTextScan('First', source);

    expect(getText()).toBe('');
  });
});

describe('Text scans', () => {
  test('an edit reaches the text of a moved page', async () => {
    const { id, pageIds, documents, extractText, editText, saveEdit, getText } =
      await startWithDocument(2);
    const textScan = await extractText('First', 0);
    await extractText('Second', 1);
    await saveEdit(documents.movePage(id, pageIds[1], 0));

    await editText(textScan, 'Typed');

    expect(getText()).toBe('Second\n\nTyped');
  });

  test('a later extraction of the same pages replaces the earlier one', async () => {
    const { extractText, getText } = await startWithDocument(2);
    await extractText('First', 0);

    await extractText('Both pages', 0, 2);

    expect(getText()).toBe('Both pages');
  });
});

describe('records with extractedTexts', () => {
  async function startWithIndexedTexts() {
    const steps = await startWithDocument(6);
    const { id, scans, saveTextScan } = steps;
    await scans.updateScan(id, () => ({ extractedTexts: { 0: 'One to five', 5: 'Six' } }));
    return { ...steps, textScan: await saveTextScan('Six', { scanId: id, pageIndex: 5 }) };
  }

  test('an edit of the Text scan reaches the text of a moved page', async () => {
    const { id, pageIds, documents, textScan, editText, saveEdit, getText } =
      await startWithIndexedTexts();
    await saveEdit(documents.movePage(id, pageIds[5], 0));

    await editText(textScan, 'Typed');

    expect(getText()).toBe('Typed\n\nOne to five');
  });

  test('the text of a deleted page does not return at launch', async () => {
    const { app, id, pageIds, documents, saveEdit } = await startWithIndexedTexts();
    await saveEdit(documents.deletePage(id, pageIds[5]));

    const { stores } = await restartStores(app);

    expect(getScanShareText(stores.scans.getScan(id))).toBe('One to five');
  });
});

describe('merging', () => {
  test('inherits the text of each source in page order', async () => {
    const { id, documents, saveTextScan, extractText } = await startWithDocument(1);
    const [copy] = await documents.mergeDocuments([id]);
    await saveTextScan('Copy', createExtractionSource(copy, 0, 1));
    await extractText('Original', 0);

    const [merged] = await documents.mergeDocuments([copy.id, id]);

    expect(getScanShareText(merged)).toBe('Copy\n\nOriginal');
  });

  test('gives a text only to the document that holds its pages', async () => {
    const { id, documents, extractText } = await startWithDocument(16);
    const [copy] = await documents.mergeDocuments([id]);
    await extractText('Last', 15);

    const mergedScans = await documents.mergeDocuments([copy.id, id]);

    expect(mergedScans.map((scan) => getScanShareText(scan))).toEqual(['', 'Last']);
  });
});

describe('persistence', () => {
  async function startWithExtraction() {
    const steps = await startWithDocument(1);
    const textScan = await steps.extractText('First', 0);
    // Otherwise the Text scan would supply a lost text again.
    await steps.scans.deleteScans([textScan.id]);
    return steps;
  }

  test('the text survives export and import', async () => {
    const { app, id } = await startWithExtraction();
    const { uri } = await app.stores.archive.exportLibrary({ fileName: 'library.zip' });
    const { services, stores } = await startStores();

    await stores.archive.importLibrary(
      services.files.addCacheFile('library.zip', app.services.files.getBytes(uri)),
    );

    expect(getScanShareText(stores.scans.getScan(id))).toBe('First');
  });

  test('the text survives an undone deletion and a restart', async () => {
    const { app, id, scans } = await startWithExtraction();
    const { undo } = await scans.deleteScans([id]);

    await undo();

    const { stores } = await restartStores(app);
    expect(getScanShareText(stores.scans.getScan(id))).toBe('First');
  });
});
