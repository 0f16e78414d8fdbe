import { strFromU8, strToU8 } from 'fflate';
import { getScanDirectory, getScanFilePaths } from '../scans/scanFilePaths.js';
import { recoverInterruptedScan } from '../scans/scanRecord.js';

/*
 * An item is a scan or a palette. Its backup record lists file names of the form
 * `<revision>/<uploadId>/<baseName>`: the item's files, and the item itself as ITEM_BASE_NAME.
 * `uploadId` keeps apart two phones that upload the same revision.
 */
export const ITEM_BASE_NAME = 'item.json';

export function formatFileName({ revision, uploadId, baseName }) {
  return `${revision}/${uploadId}/${baseName}`;
}

export function parseFileName(fileName) {
  const [, uploadId, ...baseNameSegments] = fileName.split('/');
  return { uploadId, baseName: baseNameSegments.join('/') };
}

export function findFileName(fileNames, baseName) {
  return fileNames.find((fileName) => parseFileName(fileName).baseName === baseName);
}

/** `record` is null before the first backup. */
export function getNextRevision(record) {
  return (record?.revision ?? 0) + 1;
}

/** Whether `record` holds a version that the phone with `entry` has neither written nor read. */
export function isUnseenVersion(record, entry) {
  if (!record || record.isDeleted) {
    return false;
  }
  return !entry?.fileNames.includes(findFileName(record.fileNames, ITEM_BASE_NAME));
}

export function getCloudKey(uid, recordId, fileName) {
  return `users/${uid}/${recordId}/${fileName}`;
}

export function getLocalPath(item, baseName) {
  return `${getScanDirectory(item.id)}/${baseName}`;
}

/** The item's files, relative to its directory. A palette has none. */
export function listBaseNames(item) {
  return getScanFilePaths(item).map((path) => path.slice(getLocalPath(item, '').length));
}

/** Omits the fields that describe this phone's sync. */
function serializeItem(item) {
  const { userId, cloudKeys, syncState, ...content } = recoverInterruptedScan(item);
  return JSON.stringify(content);
}

export function encodeItem(item) {
  return strToU8(serializeItem(item));
}

export function decodeItemJson(bytes) {
  return strFromU8(bytes);
}

export function hasSameContent(firstItem, secondItem) {
  return serializeItem(firstItem) === serializeItem(secondItem);
}

/** Returns `item` under `copyId`, with its file paths in that id's directory. */
export function createItemCopy(item, copyId) {
  const copyPathsByPath = new Map(
    listBaseNames(item).map((baseName) => [
      getLocalPath(item, baseName),
      getLocalPath({ id: copyId }, baseName),
    ]),
  );
  const copy = JSON.parse(
    JSON.stringify(item),
    (_key, value) => copyPathsByPath.get(value) ?? value,
  );
  return { ...copy, id: copyId };
}
