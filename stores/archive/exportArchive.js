import { ErrorCode } from '../../functions/shared/errorCodes.js';
import {
  createManifest,
  MANIFEST_NAME,
  SCANS_PER_RECORD_ENTRY,
} from '../../utils/archive/archiveFormat.js';
import { getScanFilePaths } from '../../utils/scans/scanFilePaths.js';
import { splitIntoChunks } from '../../utils/splitIntoChunks.js';
import { writeZipFile } from './writeZipFile.js';

const encodeJson = (value) => new TextEncoder().encode(JSON.stringify(value));

/** Writes the whole library to a cache file. Resolves to `{ uri, scanCount, paletteCount }`. */
export async function exportArchive(
  { services, scans, palettes },
  { fileName, onProgress, signal },
) {
  const { files } = services;
  await Promise.all([scans.waitUntilLoaded(), palettes.ensureLoaded()]);
  const allScans = scans.getState().scans;
  const allPalettes = palettes.getState().palettes;
  const missingFilePaths = [];

  // One lost file must not stop the rest of the library from leaving the phone.
  async function readScanFile(path) {
    try {
      return await files.readFile(path);
    } catch (error) {
      if (error.code !== ErrorCode.FILE_MISSING) {
        throw error;
      }
      missingFilePaths.push(path);
      return null;
    }
  }

  const recordEntries = splitIntoChunks(allScans, SCANS_PER_RECORD_ENTRY).map((records, index) => ({
    name: `records/${index + 1}.json`,
    readBytes: () => encodeJson(records),
  }));
  const fileEntries = allScans
    .flatMap(getScanFilePaths)
    .map((path) => ({ name: path, readBytes: () => readScanFile(path) }));
  const recordEntryNames = recordEntries.map((entry) => entry.name);
  const manifestEntry = {
    name: MANIFEST_NAME,
    readBytes: () =>
      encodeJson(createManifest({ palettes: allPalettes, recordEntryNames, missingFilePaths })),
  };

  const entries = [...recordEntries, ...fileEntries, manifestEntry];
  const uri = await writeZipFile({ files, fileName, entries, onProgress, signal });
  return { uri, scanCount: allScans.length, paletteCount: allPalettes.length };
}
