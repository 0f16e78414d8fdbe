import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../../utils/AppError.js';
import { assertManifest, MANIFEST_NAME } from '../../utils/archive/archiveFormat.js';
import { readZipDirectory } from '../../utils/archive/readZipDirectory.js';
import { readZipEntry } from '../../utils/archive/readZipEntry.js';
import { createTaskPacer } from '../../utils/createTaskPacer.js';
import { validateImportedScan } from '../../utils/scans/validateImportedScan.js';
import { isPaletteRecord } from '../palettes/isPaletteRecord.js';
import { parseStoredJson } from '../parseStoredJson.js';

const UNSAFE_NAME_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

/** An archive that was unpacked and zipped again has its entries in a parent directory. */
function findRootPrefix(entries) {
  const manifestEntry = entries.find(({ name }) => name.split('/').at(-1) === MANIFEST_NAME);
  if (!manifestEntry) {
    throw new AppError(ErrorCode.ARCHIVE_FOREIGN, `The archive has no ${MANIFEST_NAME}`);
  }
  return manifestEntry.name.slice(0, -MANIFEST_NAME.length);
}

/** Reads and checks every record of an archive. `readFile(path)` reads one of its files. */
export async function openArchive(reader, { signal }) {
  const entries = await readZipDirectory(reader);
  if (entries.some(({ name }) => UNSAFE_NAME_PATTERN.test(name))) {
    throw new AppError(ErrorCode.ARCHIVE_UNSAFE_PATH, 'An entry name leaves the archive');
  }
  const rootPrefix = findRootPrefix(entries);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));

  function readFile(path) {
    const entry = entriesByName.get(rootPrefix + path);
    if (!entry) {
      throw new AppError(ErrorCode.ARCHIVE_DAMAGED, 'An entry that the archive names is missing');
    }
    return readZipEntry(reader, entry);
  }

  const readJson = async (path) => parseStoredJson(new TextDecoder().decode(await readFile(path)));

  const manifest = await readJson(MANIFEST_NAME);
  assertManifest(manifest);
  if (!manifest.palettes.every(isPaletteRecord)) {
    throw new AppError(ErrorCode.ARCHIVE_DAMAGED, 'A palette record lacks a required field');
  }

  const reportProgress = createTaskPacer({ signal });
  const scanRecords = [];
  for (const name of new Set(manifest.recordEntryNames)) {
    await reportProgress(0);
    const records = await readJson(name);
    if (!Array.isArray(records)) {
      throw new AppError(ErrorCode.ARCHIVE_DAMAGED, 'A records entry is not an array');
    }
    const errorCode = records.map(validateImportedScan).find(Boolean);
    if (errorCode) {
      throw new AppError(errorCode, 'A records entry holds an invalid scan');
    }
    scanRecords.push(...records);
  }

  return {
    scanRecords,
    paletteRecords: manifest.palettes,
    missingFilePaths: new Set(manifest.missingFilePaths),
    readFile,
  };
}
