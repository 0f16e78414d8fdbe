import { getScanFilePaths } from '../../utils/scans/scanFilePaths';
import { createFakeFiles } from '../support/createFakeFiles';
import { createFakeServices } from '../support/createFakeServices';
import { seedDocument } from '../support/seedDocument';
import { seedScan } from '../support/seedScan';
import { startStores } from '../support/startStores';

let services;

beforeEach(async () => {
  services = createFakeServices();
  await seedScan(services, { mode: 'food' });
  await seedDocument(services, { isSaved: true });
});

async function readEveryFile(launchServices) {
  const { stores } = await startStores(launchServices);
  const { files } = launchServices;
  const paths = stores.scans.getState().scans.flatMap(getScanFilePaths);
  return Promise.all(paths.map((path) => files.readUri(files.getFileUri(path))));
}

test('opens every file after the cache directory is cleared', async () => {
  await services.files.clearCache();

  expect(await readEveryFile(services)).toHaveLength(services.files.documents.size);
});

test('opens every file after the document directory moves', async () => {
  const { documents } = services.files;
  const files = createFakeFiles({ documentUri: 'file:///new-container/', documents });

  expect(await readEveryFile({ ...services, files })).toHaveLength(documents.size);
});

test.each(['', '{"id":', 'null', '[]', '{"formatVersion":99}'])(
  'keeps the files of the corrupt record %j',
  async (value) => {
    const fileCount = services.files.documents.size;
    const [key] = await services.keyValueStorage.getAllKeys();
    await services.keyValueStorage.setItem(key, value);

    const { stores } = await startStores(services);

    expect(stores.scans.getState()).toMatchObject({
      scans: [expect.anything()],
      unreadableCount: 1,
    });
    expect(services.files.documents.size).toBe(fileCount);
  },
);
