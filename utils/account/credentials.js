import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { EMAIL_CODE_DIGIT_COUNT } from '../../functions/shared/limits.js';

export const MIN_PASSWORD_CHARACTERS = 8;
/** An error code of the sign-in form alone. */
export const PASSWORD_MISSING = 'PASSWORD_MISSING';
const MAX_EMAIL_CHARACTERS = 254;
const EMAIL_PATTERN = /^[^@]+@[^@.]+(\.[^@.]+)+$/;
const WHITESPACE_AND_FORMAT_CHARACTERS = /[\s\p{Cf}]/gu;

export function normalizeEmail(input) {
  return input.replace(WHITESPACE_AND_FORMAT_CHARACTERS, '').toLowerCase();
}

/** Keeps only digits, so that a pasted "123 456" or "123-456" works. */
export function normalizeEmailCode(input) {
  return input.normalize('NFKC').replace(/\D/g, '');
}

/** Like the validators below, returns an ErrorCode, or null for valid input. */
export function validateEmail(input) {
  const email = normalizeEmail(input);
  const isValid = email.length <= MAX_EMAIL_CHARACTERS && EMAIL_PATTERN.test(email);
  return isValid ? null : ErrorCode.EMAIL_INVALID;
}

export function validatePassword(password) {
  return password === '' ? PASSWORD_MISSING : null;
}

export function validateNewPassword(password) {
  return password.length >= MIN_PASSWORD_CHARACTERS ? null : ErrorCode.PASSWORD_TOO_WEAK;
}

export function validateEmailCode(input) {
  const isComplete = normalizeEmailCode(input).length === EMAIL_CODE_DIGIT_COUNT;
  return isComplete ? null : ErrorCode.CODE_INVALID;
}
