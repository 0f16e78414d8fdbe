import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../../utils/AppError.js';
import {
  createItemCopy,
  decodeItemJson,
  findFileName,
  getCloudKey,
  getLocalPath,
  hasSameContent,
  ITEM_BASE_NAME,
  listBaseNames,
  parseFileName,
} from '../../utils/backup/backupFormat.js';
import { parseStoredJson } from '../parseStoredJson.js';

function assertValidItem({ items }, recordId, item) {
  if (!items.isValidItem(recordId, item)) {
    throw new AppError(ErrorCode.FILE_MISSING, `${ITEM_BASE_NAME} holds no valid item`);
  }
}

async function downloadItem(run, record) {
  const bytes = await run.cloud.getFile(record.id, findFileName(record.fileNames, ITEM_BASE_NAME));
  const item = parseStoredJson(decodeItemJson(bytes));
  assertValidItem(run, record.id, item);
  return item;
}

/** Writes the files of `record` into the directory of `item`. A file's content never changes. */
async function downloadFiles({ cloud, services: { files } }, record, item) {
  for (const baseName of listBaseNames(item)) {
    const path = getLocalPath(item, baseName);
    if ((await files.getFileSize(path)) === null) {
      const bytes = await cloud.getFile(record.id, findFileName(record.fileNames, baseName));
      await files.writeFile(path, bytes);
    }
  }
}

function getSyncedFields({ uid }, record) {
  const cloudKeys = record.fileNames.map((fileName) => getCloudKey(uid, record.id, fileName));
  return { userId: uid, cloudKeys, syncState: 'synced' };
}

function markSynced({ cloud, entries }, { id, fileNames }, { updatedAt }) {
  return entries.markSynced(id, { uid: cloud.uid, fileNames, updatedAt });
}

/** Files, then `saveEntry`, then the item: an item that is visible is whole and has its entry. */
async function addItem(run, record, item, { saveEntry, syncFields }) {
  const recordId = run.items.getSiblingRecordId(record.id, item.id);
  await downloadFiles(run, record, item);
  await saveEntry();
  await run.items.importItem(recordId, item, { syncFields, shouldReplace: () => false });
}

/** Resolves to false when the user has edited or deleted `localItem` during the download. */
async function replaceItem(run, record, { item, localItem }) {
  await downloadFiles(run, record, item);
  const importOptions = {
    syncFields: getSyncedFields(run.cloud, record),
    shouldReplace: ({ updatedAt }) => updatedAt === localItem.updatedAt,
  };
  const isReplaced =
    run.items.getItem(record.id) && (await run.items.importItem(record.id, item, importOptions));
  if (isReplaced) {
    await markSynced(run, record, item);
  }
  return Boolean(isReplaced);
}

/** The copy takes its id from the upload, so that a repeat after a failure adds no second copy. */
async function addCopy(run, record, item) {
  const { cloud, entries, items } = run;
  const { uid } = cloud;
  const { uploadId } = parseFileName(findFileName(record.fileNames, ITEM_BASE_NAME));
  const copy = createItemCopy(item, uploadId);
  const copyRecordId = items.getSiblingRecordId(record.id, copy.id);
  assertValidItem(run, copyRecordId, copy);

  if (!items.getItem(copyRecordId)) {
    await addItem(run, record, copy, {
      saveEntry: () => entries.updateEntry(copyRecordId, { uid }),
      syncFields: { userId: uid, cloudKeys: [], syncState: 'local' },
    });
  }
  await entries.markPending(record.id, { uid, fileNames: record.fileNames });
  run.onConflict();
}

/**
 * Brings the version in `record` onto this phone. If the local item has changes of its own, it
 * stays as it is and the downloaded version becomes a second item.
 */
export async function downloadRecord(run, record) {
  const localItem = run.items.getItem(record.id);
  const item = await downloadItem(run, record);

  if (!localItem) {
    await addItem(run, record, item, {
      saveEntry: () => markSynced(run, record, item),
      syncFields: getSyncedFields(run.cloud, record),
    });
    return;
  }
  if (hasSameContent(item, localItem)) {
    await markSynced(run, record, item);
    return;
  }
  const isUnchanged = run.entries.getEntry(record.id)?.updatedAt === localItem.updatedAt;
  const isReplaced = isUnchanged && (await replaceItem(run, record, { item, localItem }));
  if (!isReplaced) {
    await addCopy(run, record, item);
  }
}
