import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../../utils/AppError.js';

/**
 * The backup methods of the fake backend, with the checks of firestore.rules. Two backends that
 * share `recordsByPath` act as two phones of one server.
 */
export function createFakeBackupRecords({ createCallable, quota, recordsByPath = new Map() }) {
  function assertPremium(user) {
    if (quota.getAccount(user).plan !== 'premium') {
      throw new AppError(ErrorCode.PREMIUM_REQUIRED, 'The rules deny the write');
    }
  }

  const listRecords = createCallable((_data, { uid }) =>
    [...recordsByPath]
      .filter(([path, record]) => path.startsWith(`${uid}/`) && !record.isDeleted)
      .map(([, record]) => record),
  );

  return {
    setBackupEnabled: createCallable((backupEnabled, user) => {
      if (backupEnabled) {
        assertPremium(user);
      }
      quota.updateAccount(user, { backupEnabled });
    }),
    getBackupRecord: createCallable((id, { uid }) => recordsByPath.get(`${uid}/${id}`) ?? null),
    listBackupRecords: jest.fn((options) => listRecords(null, options)),
    commitBackupRecord: createCallable((record, user) => {
      const path = `${user.uid}/${record.id}`;
      if (record.revision !== (recordsByPath.get(path)?.revision ?? 0) + 1) {
        return false;
      }
      if (!record.isDeleted) {
        assertPremium(user);
      }
      recordsByPath.set(path, record);
      return true;
    }),
  };
}
