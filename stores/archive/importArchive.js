import { createTaskPacer } from '../../utils/createTaskPacer.js';
import { getScanFilePaths, SCANS_DIRECTORY } from '../../utils/scans/scanFilePaths.js';
import { openArchive } from './openArchive.js';

/** Files wait here until every one has passed its checksum. A scan id is a UUID, never this name. */
export const STAGING_DIRECTORY = `${SCANS_DIRECTORY}/staging`;

const getStagingPath = (path) => `${STAGING_DIRECTORY}/${path}`;
const isNewerThan = (record, existingRecord) =>
  !existingRecord || record.updatedAt > existingRecord.updatedAt;

async function mergeArchive({ services, scans, palettes }, archive, { onProgress, signal }) {
  const { files } = services;
  const getFilePaths = (record) =>
    getScanFilePaths(record).filter((path) => !archive.missingFilePaths.has(path));
  const newRecords = archive.scanRecords.filter((record) =>
    isNewerThan(record, scans.getScan(record.id)),
  );
  const filePaths = newRecords.flatMap(getFilePaths);
  const totalCount = filePaths.length + newRecords.length;
  const reportProgress = createTaskPacer({ totalCount, onProgress, signal });

  for (const [index, path] of filePaths.entries()) {
    await reportProgress(index);
    await files.writeFile(getStagingPath(path), await archive.readFile(path));
  }

  // A purge that ran later would remove the files of a deleted scan that the archive brings back.
  await scans.purgeDeletedScans();
  for (const [index, record] of newRecords.entries()) {
    await reportProgress(filePaths.length + index);
    for (const path of getFilePaths(record)) {
      await files.movePath(getStagingPath(path), path);
    }
    await scans.importScan(record, (existingScan) => isNewerThan(record, existingScan));
  }

  const importedPalettes = await Promise.all(
    archive.paletteRecords.map((record) =>
      palettes.importPalette(record, (existing) => isNewerThan(record, existing)),
    ),
  );
  return {
    scanCount: newRecords.length,
    skippedScanCount: archive.scanRecords.length - newRecords.length,
    paletteCount: importedPalettes.filter(Boolean).length,
  };
}

/**
 * Merges the archive at `uri` into the library; of two versions of a record, the later edit wins.
 * A refused archive changes nothing. An interrupted import keeps whole scans and can be repeated.
 */
export async function importArchive(parts, uri, options) {
  const { files } = parts.services;
  await parts.scans.waitUntilLoaded();
  const reader = await files.createUriReader(uri);
  try {
    return await mergeArchive(parts, await openArchive(reader, options), options);
  } finally {
    await reader.close();
    await files.removePath(STAGING_DIRECTORY);
  }
}
