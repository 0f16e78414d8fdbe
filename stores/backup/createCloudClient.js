import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../../utils/AppError.js';
import { getCloudKey, getNextRevision } from '../../utils/backup/backupFormat.js';
import { rejectAfterTimeout } from '../../utils/rejectAfterTimeout.js';

/** Long enough for a 30-page PDF on a slow connection. */
const FILE_TIMEOUT_MS = 10 * 60_000;
const RECORD_TIMEOUT_MS = 60_000;

/** A storage vendor's error can quote the key, so it is not passed on to the crash reporter. */
function throwStorageError(cause) {
  throw new AppError(ErrorCode.SERVER_ERROR, 'The media storage request failed', { cause });
}

/**
 * The backup records and files of `uid`. After `cancel()` every pending and later call rejects with
 * CANCELLED, so that work for one user cannot outlive a sign-out or a data deletion.
 */
export function createCloudClient({ backend, mediaStorage }, uid) {
  const pendingRejecters = new Set();
  let isCancelled = false;

  const createCancelError = () => new AppError(ErrorCode.CANCELLED, 'The backup run is cancelled');

  async function send(sendRequest, timeoutMs = RECORD_TIMEOUT_MS) {
    if (isCancelled) {
      throw createCancelError();
    }
    let rejectRequest;
    const request = new Promise((resolve, reject) => {
      rejectRequest = reject;
      sendRequest().then(resolve, reject);
    });
    pendingRejecters.add(rejectRequest);
    try {
      return await rejectAfterTimeout(request, timeoutMs);
    } finally {
      pendingRejecters.delete(rejectRequest);
    }
  }

  function accessFile(recordId, fileName, sendRequest) {
    const key = getCloudKey(uid, recordId, fileName);
    return send(() => sendRequest(key).catch(throwStorageError), FILE_TIMEOUT_MS);
  }

  async function getFile(recordId, fileName) {
    const bytes = await accessFile(recordId, fileName, (key) => mediaStorage.get(key));
    if (!bytes) {
      throw new AppError(ErrorCode.FILE_MISSING, 'The media storage lacks a file of the backup');
    }
    return bytes;
  }

  async function removeFiles(recordId, fileNames) {
    await Promise.all(
      fileNames.map((fileName) =>
        accessFile(recordId, fileName, (key) => mediaStorage.remove(key)),
      ),
    );
  }

  /** Writes the revision after `baseRecord`, and rejects if another phone has written it first. */
  async function commitRecord(recordId, baseRecord, fields) {
    const record = { id: recordId, revision: getNextRevision(baseRecord), ...fields };
    if (!(await send(() => backend.commitBackupRecord(record, { uid })))) {
      throw new AppError(ErrorCode.DUPLICATE_REQUEST, `revision=${record.revision} already exists`);
    }
  }

  function cancel() {
    isCancelled = true;
    pendingRejecters.forEach((rejectRequest) => rejectRequest(createCancelError()));
  }

  return {
    uid,
    getRecord: (recordId) => send(() => backend.getBackupRecord(recordId, { uid })),
    listRecords: () => send(() => backend.listBackupRecords({ uid })),
    commitRecord,
    putFile: (recordId, fileName, bytes) =>
      accessFile(recordId, fileName, (key) => mediaStorage.put(key, bytes)),
    getFile,
    removeFiles,
    cancel,
    isCancelled: () => isCancelled,
  };
}
