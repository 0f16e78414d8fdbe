import { ErrorCode } from '../../../functions/shared/errorCodes';
import {
  normalizeEmail,
  normalizeEmailCode,
  validateEmail,
  validateEmailCode,
  validateNewPassword,
} from '../../../utils/account/credentials';

test.each([' Reader@Example.COM ', 'reader @example.com', '\u200breader@example.com\n'])(
  'normalizes the address %j',
  (input) => {
    expect(normalizeEmail(input)).toBe('reader@example.com');
  },
);

test.each(['', 'reader', 'reader@example', 'reader@@example.com', 'reader@example..com'])(
  'refuses the address %j',
  (input) => {
    expect(validateEmail(input)).toBe(ErrorCode.EMAIL_INVALID);
  },
);

test('accepts an address with a tag and a subdomain', () => {
  expect(validateEmail("o'neil+scans@mail.example.co.uk")).toBeNull();
});

test.each(['482 913', ' 482-913\n', '４８２９１３'])('normalizes the code %j', (input) => {
  expect(normalizeEmailCode(input)).toBe('482913');
});

test.each(['48291', '4829137'])('refuses the code %j', (input) => {
  expect(validateEmailCode(input)).toBe(ErrorCode.CODE_INVALID);
});

test.each([
  ['1234567', ErrorCode.PASSWORD_TOO_WEAK],
  ['12345678', null],
])('validates the new password %j as %s', (password, expected) => {
  expect(validateNewPassword(password)).toBe(expected);
});
