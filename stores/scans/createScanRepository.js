import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../../utils/AppError.js';
import { isScanRecord } from '../../utils/scans/scanRecord.js';
import { readStoredValues } from '../readStoredRecords.js';

const RECORD_KEY_PREFIX = 'scan:';
const DELETION_KEY_PREFIX = 'deleted:';
const TIMESTAMP_DIGIT_COUNT = 15;
/** Android stores a value over 2 MB but cannot read it back; a character takes up to 3 bytes. */
const MAX_RECORD_CHARACTERS = 500_000;

function getRecordKey({ createdAt, id }) {
  return `${RECORD_KEY_PREFIX}${String(createdAt).padStart(TIMESTAMP_DIGIT_COUNT, '0')}:${id}`;
}

function parseRecordKey(key) {
  const [createdAt, id] = key.slice(RECORD_KEY_PREFIX.length).split(':');
  return { createdAt: Number(createdAt), id };
}

/** One key per scan. A `deleted:` key marks a record whose files are yet to be removed. */
export function createScanRepository(keyValueStorage) {
  /** Returns the keys of live records, newest first, and the keys of records marked as deleted. */
  async function listRecordKeys() {
    const allKeys = await keyValueStorage.getAllKeys();
    const deletedKeys = new Set(
      allKeys
        .filter((key) => key.startsWith(DELETION_KEY_PREFIX))
        .map((key) => key.slice(DELETION_KEY_PREFIX.length)),
    );
    const liveKeys = allKeys.filter(
      (key) => key.startsWith(RECORD_KEY_PREFIX) && !deletedKeys.has(key),
    );
    return { liveKeys: liveKeys.sort().reverse(), deletedKeys: [...deletedKeys] };
  }

  /** Returns the readable records of `keys`; an unreadable one stays in storage. */
  async function readRecords(keys) {
    const values = await readStoredValues(keyValueStorage, keys);
    return values.filter(isScanRecord);
  }

  /** An interrupted purge may have removed the record, which leaves what its key says. */
  async function readDeletedRecords(keys) {
    const scans = await readRecords(keys);
    const scansByKey = new Map(scans.map((scan) => [getRecordKey(scan), scan]));
    return keys.map((key) => scansByKey.get(key) ?? parseRecordKey(key));
  }

  async function writeRecord(scan) {
    const json = JSON.stringify(scan);
    if (json.length > MAX_RECORD_CHARACTERS) {
      throw new AppError(
        ErrorCode.RECORD_TOO_LARGE,
        `Record has ${json.length} characters; the maximum is ${MAX_RECORD_CHARACTERS}`,
      );
    }
    await keyValueStorage.setItem(getRecordKey(scan), json);
  }

  return {
    listRecordKeys,
    readRecords,
    readDeletedRecords,
    writeRecord,
    removeRecord: (scan) => keyValueStorage.removeItem(getRecordKey(scan)),
    markDeleted: (scan) => keyValueStorage.setItem(DELETION_KEY_PREFIX + getRecordKey(scan), '1'),
    unmarkDeleted: (scan) => keyValueStorage.removeItem(DELETION_KEY_PREFIX + getRecordKey(scan)),
  };
}
