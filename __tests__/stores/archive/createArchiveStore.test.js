import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { seedBarcodeScan } from '../../support/barcodes';
import { createFakeServices } from '../../support/createFakeServices';
import { seedDocument } from '../../support/seedDocument';
import { seedScan } from '../../support/seedScan';
import { startStores } from '../../support/startStores';

let source;
let target;
let studyScan;
let archiveBytes;

async function exportBytes({ services, stores }) {
  const { uri } = await stores.archive.exportLibrary({ fileName: 'library.zip' });
  return services.files.getBytes(uri);
}

function importBytes({ services, stores }, bytes) {
  return stores.archive.importLibrary(services.files.addCacheFile('library.zip', bytes));
}

function readLibrary({ services }) {
  const records = [...services.keyValueStorage.entries].filter(([key]) =>
    /^(scan|palette):/.test(key),
  );
  const files = [...services.files.documents].map(([path, bytes]) => [
    path,
    Buffer.from(bytes).toString('base64'),
  ]);
  return Object.fromEntries([...records, ...files]);
}

const addEntries = (entries) => zipSync({ ...unzipSync(archiveBytes), ...entries });

function changeJson(name, change) {
  const value = JSON.parse(strFromU8(unzipSync(archiveBytes)[name]));
  return addEntries({ [name]: strToU8(JSON.stringify(change(value))) });
}

const changeScans = (fields) =>
  changeJson('records/1.json', (scans) => scans.map((scan) => ({ ...scan, ...fields })));

function renameEntries(rename) {
  return Object.fromEntries(
    Object.entries(unzipSync(archiveBytes)).map(([name, bytes]) => [rename(name), bytes]),
  );
}

function flipByteInLastPhoto() {
  const bytes = Buffer.from(archiveBytes);
  bytes[bytes.lastIndexOf('JFIF')] ^= 1;
  return bytes;
}

function declareEntrySize(byteCount) {
  const bytes = Buffer.from(archiveBytes);
  const uncompressedSizeOffset = 24;
  bytes.writeUInt32LE(byteCount, bytes.lastIndexOf('PK\x01\x02') + uncompressedSizeOffset);
  return bytes;
}

beforeAll(async () => {
  const services = createFakeServices();
  studyScan = await seedScan(services, { mode: 'study', title: 'Célula 細胞' });
  await seedDocument(services, { isSaved: true });
  await seedBarcodeScan(services, { rawValue: 'https://example.com' });
  source = await startStores(services);
  await source.stores.palettes.createPalette('Kitchen', [
    { id: 'red', scanId: null, hex: '#D8432F' },
  ]);
  archiveBytes = await exportBytes(source);
});

beforeEach(async () => {
  target = await startStores();
});

test('reproduces every record and file byte for byte', async () => {
  await importBytes(target, archiveBytes);

  expect(readLibrary(target)).toEqual(readLibrary(source));
});

test.each([
  ['deflated', () => zipSync(unzipSync(archiveBytes))],
  [
    'in a parent directory, with Finder metadata',
    () =>
      zipSync({
        '__MACOSX/Export/._kenlet.json': new Uint8Array(4),
        ...renameEntries((name) => `Export/${name}`),
      }),
  ],
  ['with backslashes', () => zipSync(renameEntries((name) => name.replaceAll('/', '\\')))],
])('imports an archive zipped again %s', async (_description, createBytes) => {
  await importBytes(target, createBytes());

  expect(readLibrary(target)).toEqual(readLibrary(source));
});

test('adds nothing on a second import', async () => {
  await importBytes(target, archiveBytes);

  const summary = await importBytes(target, archiveBytes);

  expect(summary).toEqual({ scanCount: 0, skippedScanCount: 3, paletteCount: 0 });
});

test('keeps a newer edit', async () => {
  await importBytes(target, archiveBytes);
  await target.stores.scans.updateScan(studyScan.id, () => ({ title: 'Newer' }));

  await importBytes(target, archiveBytes);

  expect(target.stores.scans.getScan(studyScan.id).title).toBe('Newer');
});

test('takes a newer edit from the archive', async () => {
  await importBytes(target, archiveBytes);

  await importBytes(target, changeScans({ title: 'Newer', updatedAt: Date.UTC(2030, 0) }));

  expect(target.stores.scans.getScan(studyScan.id).title).toBe('Newer');
});

test('brings back a scan that was just deleted, with its files', async () => {
  await importBytes(target, archiveBytes);
  await target.stores.scans.deleteScans([studyScan.id]);

  await importBytes(target, archiveBytes);
  await target.stores.scans.purgeDeletedScans();

  expect(readLibrary(target)).toEqual(readLibrary(source));
});

test('exports and imports a library that has lost a file', async () => {
  await importBytes(target, archiveBytes);
  await target.services.files.removePath(studyScan.thumbnailUri);
  const otherPhone = await startStores();

  await importBytes(otherPhone, await exportBytes(target));

  expect(readLibrary(otherPhone)).toEqual(readLibrary(target));
});

test('leaves no file after a cancelled export', async () => {
  const signal = { aborted: true };

  await expect(
    target.stores.archive.exportLibrary({ fileName: 'library.zip', signal }),
  ).rejects.toMatchObject({ code: 'CANCELLED' });
  expect(target.services.files.cache.size).toBe(0);
});

test.each([
  ['an empty file', 'ARCHIVE_FOREIGN', () => new Uint8Array()],
  ['a text file', 'ARCHIVE_FOREIGN', () => strToU8('This is not a ZIP file at all.')],
  ['another ZIP file', 'ARCHIVE_FOREIGN', () => zipSync({ 'photo.jpg': new Uint8Array(4) })],
  ['a truncated archive', 'ARCHIVE_DAMAGED', () => archiveBytes.slice(0, -100)],
  ['a flipped byte', 'ARCHIVE_DAMAGED', flipByteInLastPhoto],
  ['a malformed result', 'ARCHIVE_DAMAGED', () => changeScans({ mode: 'food', result: {} })],
  ['an oversized entry', 'ARCHIVE_TOO_LARGE', () => declareEntrySize(300_000_000)],
  [
    'an entry outside the archive',
    'ARCHIVE_UNSAFE_PATH',
    () => addEntries({ '../x': new Uint8Array(1) }),
  ],
  [
    'a record path outside its directory',
    'ARCHIVE_UNSAFE_PATH',
    () => changeScans({ thumbnailUri: 'scans/../x.jpg' }),
  ],
  ['an id that is a path', 'ARCHIVE_UNSAFE_PATH', () => changeScans({ id: '..' })],
  [
    'a later format',
    'ARCHIVE_NEWER_VERSION',
    () => changeJson('kenlet.json', (manifest) => ({ ...manifest, formatVersion: 2 })),
  ],
])('refuses %s with %s and changes nothing', async (_description, code, createBytes) => {
  await expect(importBytes(target, createBytes())).rejects.toMatchObject({ code });
  expect(readLibrary(target)).toEqual({});
});
