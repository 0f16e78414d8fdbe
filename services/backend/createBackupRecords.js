import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  runTransaction,
  updateDoc,
  where,
} from 'firebase/firestore/lite';

import { throwConvertedError } from './convertFirebaseError.js';

function getBackupsCollection(firestore, uid) {
  return collection(firestore, 'users', uid, 'backups');
}

function toRecord(snapshot) {
  return snapshot.exists() ? { id: snapshot.id, ...snapshot.data() } : null;
}

async function setBackupEnabled(backupEnabled, { firestore, uid }) {
  await updateDoc(doc(firestore, 'users', uid), { backupEnabled });
}

async function getBackupRecord(recordId, { firestore, uid }) {
  return toRecord(await getDoc(doc(getBackupsCollection(firestore, uid), recordId)));
}

/** Leaves out tombstones. */
async function listBackupRecords({ firestore, uid }) {
  const liveRecords = query(getBackupsCollection(firestore, uid), where('isDeleted', '==', false));
  const { docs } = await getDocs(liveRecords);
  return docs.map(toRecord);
}

/** Resolves to false, and writes nothing, unless `revision` follows the stored revision. */
function commitBackupRecord({ id, ...fields }, { firestore, uid }) {
  const reference = doc(getBackupsCollection(firestore, uid), id);

  async function writeNextRevision(transaction) {
    const storedRecord = toRecord(await transaction.get(reference));
    const isNextRevision = fields.revision === (storedRecord?.revision ?? 0) + 1;
    if (isNextRevision) {
      transaction.set(reference, fields);
    }
    return isNextRevision;
  }
  // The backup queue retries, with its own backoff.
  return runTransaction(firestore, writeNextRevision, { maxAttempts: 1 });
}

/** The Firestore part of backup. A record is `{ id, revision, fileNames, isDeleted }`. */
export function createBackupRecords(identities) {
  async function runAsUser(uid, operation) {
    const { firestore } = await identities.getAuthorizedClient(uid);
    return operation({ firestore, uid }).catch(throwConvertedError);
  }

  return {
    setBackupEnabled: (isEnabled, { uid }) =>
      runAsUser(uid, (client) => setBackupEnabled(isEnabled, client)),
    getBackupRecord: (recordId, { uid }) =>
      runAsUser(uid, (client) => getBackupRecord(recordId, client)),
    listBackupRecords: ({ uid }) => runAsUser(uid, listBackupRecords),
    commitBackupRecord: (record, { uid }) =>
      runAsUser(uid, (client) => commitBackupRecord(record, client)),
  };
}
