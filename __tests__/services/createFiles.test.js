import { Directory, File, Paths } from 'expo-file-system';
import { createFiles } from '../../services/createFiles';

jest.mock('expo-crypto', () => require('node:crypto'));

// expo-file-system runs on the in-memory native module that it publishes for Jest.
const files = createFiles();
const BYTES = Uint8Array.of(1, 2, 3, 4, 5);
const ANDROID_DISK_FULL_ERROR = new Error('write failed: ENOSPC (No space left on device)');

function listCacheFiles(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listCacheFiles(entry) : [entry.uri]));
}

function failNextWrite() {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw ANDROID_DISK_FULL_ERROR;
  });
}

afterEach(async () => {
  jest.restoreAllMocks();
  await files.removePath('scans');
  await files.clearCache();
});

describe('writeFile', () => {
  test('creates the parent directories', async () => {
    await files.writeFile('scans/a/page.jpg', BYTES);

    expect(await files.readFile('scans/a/page.jpg')).toEqual(BYTES);
  });

  test('replaces an existing file', async () => {
    await files.writeFile('scans/a/page.jpg', BYTES);

    await files.writeFile('scans/a/page.jpg', Uint8Array.of(9));

    expect(await files.getFileSize('scans/a/page.jpg')).toBe(1);
  });

  test('keeps the previous content when the write fails', async () => {
    await files.writeFile('scans/a/page.jpg', BYTES);
    failNextWrite();

    await Promise.allSettled([files.writeFile('scans/a/page.jpg', Uint8Array.of(9))]);

    expect(await files.readFile('scans/a/page.jpg')).toEqual(BYTES);
  });

  test('leaves no temporary file when the write fails', async () => {
    failNextWrite();

    await Promise.allSettled([files.writeFile('scans/a/page.jpg', BYTES)]);

    expect(listCacheFiles()).toEqual([]);
  });

  test("rejects with STORAGE_FULL on Android's ENOSPC", async () => {
    failNextWrite();

    await expect(files.writeFile('scans/a/page.jpg', BYTES)).rejects.toMatchObject({
      code: 'STORAGE_FULL',
    });
  });

  test('rejects with STORAGE_FULL without free space, in any system language', async () => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);

    await expect(files.writeFile('scans/a/page.jpg', BYTES)).rejects.toMatchObject({
      code: 'STORAGE_FULL',
    });
  });
});

describe('stored files', () => {
  test('readFile rejects with FILE_MISSING for a missing file', async () => {
    await expect(files.readFile('scans/missing.jpg')).rejects.toMatchObject({
      code: 'FILE_MISSING',
    });
  });

  test('getFileSize is null for a missing file', async () => {
    expect(await files.getFileSize('scans/missing.jpg')).toBeNull();
  });

  test('getFileUri follows the document directory when an iOS update moves it', () => {
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///moved/'));

    expect(files.getFileUri('scans/a/page.jpg')).toBe('file:///moved/scans/a/page.jpg');
  });

  test('listFiles returns the paths of nested files', async () => {
    await files.writeFile('scans/a/1.jpg', BYTES);
    await files.writeFile('scans/b/2.jpg', BYTES);

    expect(await files.listFiles('scans')).toEqual(['scans/a/1.jpg', 'scans/b/2.jpg']);
  });

  test('listFiles is empty for a missing directory', async () => {
    expect(await files.listFiles('scans/missing')).toEqual([]);
  });

  test('movePath moves a file into a new directory', async () => {
    await files.writeFile('scans/a/1.jpg', BYTES);

    await files.movePath('scans/a/1.jpg', 'scans/b/2.jpg');

    expect(await files.listFiles('scans')).toEqual(['scans/b/2.jpg']);
  });

  test('movePath replaces an existing directory instead of moving into it', async () => {
    await files.writeFile('scans/a/new.jpg', BYTES);
    await files.writeFile('scans/b/old.jpg', BYTES);

    await files.movePath('scans/a', 'scans/b');

    expect(await files.listFiles('scans')).toEqual(['scans/b/new.jpg']);
  });

  test('removePath accepts a missing path', async () => {
    await expect(files.removePath('scans/missing')).resolves.toBeUndefined();
  });
});

describe('cache files', () => {
  test('writeCacheFile gives the file the name that a recipient sees', async () => {
    const uri = await files.writeCacheFile('Menú del día.pdf', BYTES);

    expect(decodeURIComponent(uri)).toMatch(/\/Menú del día\.pdf$/);
  });

  test('field report 21: two consecutive exports of one name both keep their files', async () => {
    const firstUri = await files.writeCacheFile('Note.txt', Uint8Array.of(1));
    const secondUri = await files.writeCacheFile('Note.txt', Uint8Array.of(2));

    expect([...(await files.readUri(firstUri)), ...(await files.readUri(secondUri))]).toEqual([
      1, 2,
    ]);
  });

  test('a cache file writer appends each chunk', async () => {
    const writer = await files.createCacheFileWriter('Archive.zip');

    await writer.write(BYTES.slice(0, 2));
    await writer.write(BYTES.slice(2));

    expect(await files.readUri(await writer.close())).toEqual(BYTES);
  });

  test('a reader stops at the end of the file', async () => {
    const reader = await files.createUriReader(await files.writeCacheFile('Archive.zip', BYTES));

    expect(await reader.read(3, 100)).toEqual(Uint8Array.of(4, 5));
  });

  test.each(['Camera', 'ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Print'])(
    'clearCache removes what a native module left in %s',
    async (directoryName) => {
      new File(Paths.cache, directoryName, 'leftover').create({ intermediates: true });

      await files.clearCache();

      expect(listCacheFiles()).toEqual([]);
    },
  );

  test('field report 19: a stored file survives the removal of the cache', async () => {
    await files.writeFile('scans/a/page.jpg', BYTES);

    await files.clearCache();

    expect(await files.readFile('scans/a/page.jpg')).toEqual(BYTES);
  });
});
