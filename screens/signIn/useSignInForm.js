import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorCode } from '../../functions/shared/errorCodes';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { PASSWORD_MISSING } from '../../utils/account/credentials';
import { getSignInErrorMessage } from '../../utils/account/getSignInErrorMessage';
import { AppError } from '../../utils/AppError';

const FIELD_NAMES_BY_ERROR_CODE = {
  [ErrorCode.EMAIL_INVALID]: 'email',
  [ErrorCode.EMAIL_IN_USE]: 'email',
  [ErrorCode.CREDENTIALS_INVALID]: 'password',
  [ErrorCode.PASSWORD_TOO_WEAK]: 'password',
  [PASSWORD_MISSING]: 'password',
  [ErrorCode.CODE_INVALID]: 'code',
  [ErrorCode.CODE_EXPIRED]: 'code',
};

/**
 * `validate()` returns an error code or null for each field. `errors` holds a message under the
 * name of the field that it concerns, or under `form`.
 */
export function useSignInForm({ validate, submit }) {
  const { t } = useTranslation();
  const [errorCodes, setErrorCodes] = useState([]);
  const [isBusy, setIsBusy] = useState(false);

  async function runRequest(request) {
    setErrorCodes([]);
    setIsBusy(true);
    try {
      await request();
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw error;
      }
      setErrorCodes([error.code]);
    } finally {
      setIsBusy(false);
    }
  }

  const submitForm = useGuardedAction(async () => {
    const validationCodes = validate().filter(Boolean);
    if (validationCodes.length > 0) {
      setErrorCodes(validationCodes);
    } else {
      await runRequest(submit);
    }
  });

  /** Returns an `onChangeText` that also clears the errors. */
  function createChangeHandler(setValue) {
    return (value) => {
      setValue(value);
      setErrorCodes([]);
    };
  }

  const errors = Object.fromEntries(
    errorCodes.map((code) => [
      FIELD_NAMES_BY_ERROR_CODE[code] ?? 'form',
      getSignInErrorMessage(code, t),
    ]),
  );

  return { errors, isBusy, submitForm, runRequest, createChangeHandler };
}
