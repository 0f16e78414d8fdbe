import { ErrorCode } from '../../functions/shared/errorCodes';
import { AppError } from '../../utils/AppError';

/** Makes the next record write of `services` fail as on a full disk. */
export function rejectNextWrite({ keyValueStorage }) {
  jest
    .spyOn(keyValueStorage, 'setItem')
    .mockRejectedValueOnce(new AppError(ErrorCode.STORAGE_FULL));
}
