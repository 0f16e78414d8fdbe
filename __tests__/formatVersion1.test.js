// The fixtures are what version 1 stored and exported. Never regenerate them: add a migration.
import { readFileSync } from 'node:fs';
import { screen, waitFor } from 'expo-router/testing-library';
import { unzipSync } from 'fflate';
import { MODE_IDS } from '../constants/modes';
import { getScanSearchText } from '../utils/results/describeScan';
import { replaceText } from '../utils/results/ocr';
import { getScanFilePaths } from '../utils/scans/scanFilePaths';
import storedValues from './fixtures/storage-v1.json';
import { createFakeServices } from './support/createFakeServices';
import { renderApp } from './support/renderApp';
import { startStores } from './support/startStores';

const archiveBytes = new Uint8Array(readFileSync(`${__dirname}/fixtures/library-v1.zip`));
const storedScans = Object.values(storedValues).filter((value) => value.mode);
const storedDocument = storedScans.find((scan) => scan.extractedTexts);
const storedTextScan = storedScans.find((scan) => scan.source);

function createVersion1Phone() {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(storedValues)) {
    services.keyValueStorage.entries.set(key, JSON.stringify(value));
  }
  const scanFiles = unzipSync(archiveBytes, { filter: ({ name }) => name.startsWith('scans/') });
  Object.entries(scanFiles).forEach(([path, bytes]) => services.files.documents.set(path, bytes));
  return services;
}

function expectWholeLibrary({ services, stores }) {
  const { scans } = stores.scans.getState();
  expect(storedScans.map(({ id }) => stores.scans.getScan(id))).toMatchObject(storedScans);
  expect(scans.flatMap(getScanFilePaths).sort()).toEqual(
    [...services.files.documents.keys()].sort(),
  );
  expect(stores.palettes.getState().palettes).toMatchObject([
    { name: 'Kitchen', colors: [{ hex: '#D8432F' }] },
  ]);
}

test('opens the stored library', async () => {
  expectWholeLibrary(await startStores(createVersion1Phone()));
});

test('imports the exported library', async () => {
  const app = await startStores();

  await app.stores.archive.importLibrary(app.services.files.addCacheFile('v1.zip', archiveBytes));

  expectWholeLibrary(app);
});

test('opens the stored settings', async () => {
  const { stores } = await startStores(createVersion1Phone());

  expect(stores.settings.getState()).toMatchObject({ appearance: 'dark', targetLang: 'es' });
});

describe('extractedTexts', () => {
  const { id, pages, extractedTexts } = storedDocument;

  test('are searchable', async () => {
    const { stores } = await startStores(createVersion1Phone());

    expect(getScanSearchText(stores.scans.getScan(id))).toContain(extractedTexts[0]);
  });

  test('survive a reordering of the pages', async () => {
    const { stores } = await startStores(createVersion1Phone());
    await stores.documents.movePage(id, pages[1].id, 0);

    const scan = await stores.documents.saveDocument(id);

    expect(getScanSearchText(scan)).toContain(extractedTexts[0]);
  });

  test('are inherited by a merged document', async () => {
    const { stores } = await startStores(createVersion1Phone());

    const [mergedScan] = await stores.documents.mergeDocuments([id]);

    expect(getScanSearchText(mergedScan)).toContain(extractedTexts[0]);
  });

  test('follow an edit of their Text scan', async () => {
    const { scans } = (await startStores(createVersion1Phone())).stores;

    await scans.updateScan(storedTextScan.id, (scan) => replaceText(scan, 'Closed on Sundays'));

    await waitFor(() => expect(getScanSearchText(scans.getScan(id))).toContain('Sundays'));
  });
});

test.each(MODE_IDS)('shows the stored %s result', async (mode) => {
  const { id } = storedScans.find((scan) => scan.mode === mode);

  const { services } = await renderApp({ url: `/result/${id}`, services: createVersion1Phone() });

  expect(screen.getByRole('button', { name: 'More actions' })).toBeOnTheScreen();
  expect(services.crashReporter.reportError).not.toHaveBeenCalled();
});
