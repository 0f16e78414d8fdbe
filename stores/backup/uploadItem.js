import {
  encodeItem,
  findFileName,
  formatFileName,
  getCloudKey,
  getLocalPath,
  getNextRevision,
  isUnseenVersion,
  ITEM_BASE_NAME,
  listBaseNames,
} from '../../utils/backup/backupFormat.js';
import { downloadRecord } from './downloadRecord.js';

/** A retry of one version keeps its id, so that it overwrites its own files. */
function getUpload({ entries, services }, recordId, { updatedAt }) {
  const { upload } = entries.getEntry(recordId);
  return upload?.updatedAt === updatedAt ? upload : { id: services.createId(), updatedAt };
}

/** Uploads `item` as the revision after `baseRecord`, reusing the files that it already has. */
async function uploadRevision(run, recordId, { item, baseRecord }) {
  const { cloud, entries, services } = run;
  const upload = getUpload(run, recordId, item);
  const revision = getNextRevision(baseRecord);
  const baseFileNames = baseRecord?.fileNames ?? [];
  const getNewFileName = (baseName) => formatFileName({ revision, uploadId: upload.id, baseName });

  const baseNames = listBaseNames(item);
  const newBaseNames = baseNames.filter((baseName) => !findFileName(baseFileNames, baseName));
  const fileNames = [
    getNewFileName(ITEM_BASE_NAME),
    ...baseNames.map(
      (baseName) => findFileName(baseFileNames, baseName) ?? getNewFileName(baseName),
    ),
  ];

  // Stored first, so that the files of an interrupted upload can be found and removed.
  await entries.markPending(recordId, { upload, fileNames });
  for (const baseName of newBaseNames) {
    const bytes = await services.files.readFile(getLocalPath(item, baseName));
    await cloud.putFile(recordId, getNewFileName(baseName), bytes);
  }
  await cloud.putFile(recordId, getNewFileName(ITEM_BASE_NAME), encodeItem(item));
  await cloud.commitRecord(recordId, baseRecord, { fileNames, isDeleted: false });
  await entries.markSynced(recordId, { uid: cloud.uid, fileNames, updatedAt: item.updatedAt });
}

async function uploadChanges(run, recordId) {
  const { cloud, entries, items } = run;
  const baseRecord = await cloud.getRecord(recordId);
  if (isUnseenVersion(baseRecord, entries.getEntry(recordId)) && items.getItem(recordId)) {
    await downloadRecord(run, baseRecord);
  }
  const item = items.getItem(recordId);
  if (item && item.updatedAt !== entries.getEntry(recordId).updatedAt) {
    await uploadRevision(run, recordId, { item, baseRecord });
  }
}

/** Copies the entry's state to the scan and removes the files of earlier revisions. */
export async function finishUpload({ cloud, entries, items }, recordId) {
  const { uid } = cloud;
  const { fileNames, staleFileNames, updatedAt } = entries.getEntry(recordId);
  await items.updateSyncFields(recordId, (scan) => ({
    userId: uid,
    cloudKeys: fileNames.map((fileName) => getCloudKey(uid, recordId, fileName)),
    syncState: scan.updatedAt === updatedAt ? 'synced' : 'local',
  }));
  if (staleFileNames.length > 0) {
    await cloud.removeFiles(recordId, staleFileNames);
    await entries.updateEntry(recordId, { staleFileNames: [] });
  }
}

export async function uploadItem(run, recordId) {
  const { cloud, entries, items } = run;
  if (!items.getItem(recordId) || entries.getEntry(recordId)?.isDeleted) {
    return;
  }
  await entries.updateEntry(recordId, { uid: cloud.uid });
  await items.updateSyncFields(recordId, () => ({ userId: cloud.uid, syncState: 'uploading' }));
  try {
    await uploadChanges(run, recordId);
  } catch (error) {
    if (!cloud.isCancelled()) {
      await items.updateSyncFields(recordId, () => ({ syncState: 'error' }));
    }
    throw error;
  }
  await finishUpload(run, recordId);
}

/** Writes the tombstone of a deleted item, unless another phone has changed the item since. */
export async function uploadDeletion({ cloud, entries }, recordId) {
  const entry = entries.getEntry(recordId);
  const record = await cloud.getRecord(recordId);
  const isChangedElsewhere = isUnseenVersion(record, entry);
  if (!isChangedElsewhere) {
    await cloud.commitRecord(recordId, record, { fileNames: [], isDeleted: true });
  }

  const keptFileNames = isChangedElsewhere ? record.fileNames : [];
  const fileNames = [...entry.fileNames, ...entry.staleFileNames];
  await cloud.removeFiles(
    recordId,
    fileNames.filter((fileName) => !keptFileNames.includes(fileName)),
  );
  await entries.removeEntry(recordId);
}
