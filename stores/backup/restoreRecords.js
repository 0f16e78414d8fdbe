import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { isUnseenVersion } from '../../utils/backup/backupFormat.js';
import { isPaletteRecordId } from './createBackupItems.js';
import { downloadRecord } from './downloadRecord.js';

function shouldDownload({ cloud, entries, items }, record) {
  const entry = entries.getEntry(record.id);
  const item = items.getItem(record.id);
  const ownerUid = item?.userId ?? entry?.uid ?? cloud.uid;
  if (ownerUid !== cloud.uid || entry?.isDeleted) {
    return false;
  }
  return !item || isUnseenVersion(record, entry);
}

/** Returns the count that `record` adds to. A damaged backup does not keep the others back. */
async function restoreRecord(run, record) {
  if (!shouldDownload(run, record)) {
    return 'skippedCount';
  }
  try {
    await downloadRecord(run, record);
  } catch (error) {
    if (error.code === ErrorCode.FILE_MISSING) {
      return 'damagedCount';
    }
    throw error;
  }
  return isPaletteRecordId(record.id) ? 'paletteCount' : 'scanCount';
}

/** Downloads what this phone lacks and deletes nothing. Calls `onProgress` with the counts so far. */
export async function restoreRecords(run, { scans, onProgress }) {
  const records = await run.cloud.listRecords();
  const counts = { scanCount: 0, paletteCount: 0, skippedCount: 0, damagedCount: 0 };

  for (const [index, record] of records.entries()) {
    onProgress({ ...counts, doneCount: index, totalCount: records.length });
    // A scan that waits for Undo is missing from the list, but must not come back.
    await scans.purgeDeletedScans([record.id]);
    counts[await restoreRecord(run, record)] += 1;
  }
  onProgress({ ...counts, doneCount: records.length, totalCount: records.length });
}
