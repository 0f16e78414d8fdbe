import { jest } from '@jest/globals';
import { decodeJwt } from 'jose';
import { getAdminAuth } from '../../../functions/firebaseAdmin.js';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import {
  createAccountHarness,
  createEmail,
  createEmailUser,
  expectErrorCode,
  MINUTE_MS,
  PASSWORD,
} from '../support/createAccountHarness.js';
import { createTestUser } from '../support/createTestUser.js';
import { postAuthRequest } from '../support/postAuthRequest.js';

let harness;
let anonymousUser;
let email;
let code;

beforeEach(async () => {
  harness = createAccountHarness();
  anonymousUser = await createTestUser();
  email = createEmail();
  code = await harness.issueCode(anonymousUser, email);
});

afterEach(() => jest.restoreAllMocks());

function verifyCode(submittedCode = code, caller = anonymousUser) {
  return harness.call('verifyEmailCode', caller, { email, code: submittedCode });
}

function createWrongCodes(codeCount) {
  return Array.from({ length: codeCount }, (_, index) =>
    String((Number(code) + index + 1) % 1_000_000).padStart(6, '0'),
  );
}

/** Submits in parallel and returns each errorCode, or 'accepted'. */
async function submitCodes(codes) {
  const results = await Promise.allSettled(codes.map((submittedCode) => verifyCode(submittedCode)));
  return results.map(({ reason }) => reason?.details.errorCode ?? 'accepted');
}

async function signInWithCode(caller) {
  const { customToken } = await verifyCode(code, caller);
  const { idToken } = await postAuthRequest('signInWithCustomToken', { token: customToken });
  return decodeJwt(idToken);
}

function signInWithPassword() {
  return postAuthRequest('signInWithPassword', { email, password: PASSWORD });
}

describe('the code', () => {
  test('signs in to a new, verified account when the address has none', async () => {
    expect(await signInWithCode()).toMatchObject({ email, email_verified: true });
  });

  test.each([' ', '-', '\u00a0'])('is accepted with %j in its middle', async (separator) => {
    const pastedCode = ` ${code.slice(0, 3)}${separator}${code.slice(3)}\n`;

    await expect(verifyCode(pastedCode)).resolves.toHaveProperty('customToken');
  });

  test.each(['12345', '1234567', 'abcdef', 123456])('is refused as %j', async (malformedCode) => {
    await expectErrorCode(verifyCode(malformedCode), ErrorCode.CODE_INVALID);
  });

  test('is refused for another address', async () => {
    email = createEmail();

    await expectErrorCode(verifyCode(), ErrorCode.CODE_EXPIRED);
  });

  test('is accepted until 10 minutes have passed', async () => {
    harness.clock.advance(10 * MINUTE_MS - 1);

    await expect(verifyCode()).resolves.toHaveProperty('customToken');
  });

  test('expires after 10 minutes', async () => {
    harness.clock.advance(10 * MINUTE_MS);

    await expectErrorCode(verifyCode(), ErrorCode.CODE_EXPIRED);
  });

  test('works once under parallel submissions', async () => {
    const outcomes = await submitCodes([code, code, code]);

    expect(outcomes.sort()).toEqual([ErrorCode.CODE_EXPIRED, ErrorCode.CODE_EXPIRED, 'accepted']);
  });

  test('is accepted at the fifth attempt', async () => {
    await submitCodes(createWrongCodes(4));

    await expect(verifyCode()).resolves.toHaveProperty('customToken');
  });

  test('is refused after five wrong attempts', async () => {
    await submitCodes(createWrongCodes(5));

    await expectErrorCode(verifyCode(), ErrorCode.CODE_EXPIRED);
  });

  test('is compared with only five of 30 parallel guesses', async () => {
    const outcomes = await submitCodes(createWrongCodes(30));

    expect(outcomes.filter((outcome) => outcome === ErrorCode.CODE_INVALID)).toHaveLength(5);
  });

  test('is replaced by a new code with five attempts of its own', async () => {
    await submitCodes(createWrongCodes(5));

    const newCode = await harness.issueCode(anonymousUser, email);

    await expect(verifyCode(newCode)).resolves.toHaveProperty('customToken');
  });
});

describe('an account with an unverified address', () => {
  let registrant;

  beforeEach(async () => {
    registrant = await createEmailUser(email);
  });

  test('is verified and signed in to', async () => {
    expect(await signInWithCode()).toMatchObject({ sub: registrant.uid, email_verified: true });
  });

  test.each([
    ['an anonymous user', createTestUser],
    ['another account', createEmailUser],
  ])('loses its password when %s proves the address', async (_description, createCaller) => {
    const { isPasswordRemoved } = await verifyCode(code, await createCaller());

    expect(isPasswordRemoved).toBe(true);
    expect(await signInWithPassword()).toMatchObject({ error: { message: 'INVALID_PASSWORD' } });
  });

  // Revocation has a resolution of one second, so the token's refusal would depend on timing.
  test('has its sessions revoked when an anonymous user proves the address', async () => {
    const revokeRefreshTokens = jest.spyOn(getAdminAuth(), 'revokeRefreshTokens');

    await verifyCode();

    expect(revokeRefreshTokens).toHaveBeenCalledWith(registrant.uid);
  });

  test('keeps its password when its signed-in owner proves the address', async () => {
    const { isPasswordRemoved } = await verifyCode(code, registrant);

    expect(isPasswordRemoved).toBe(false);
    expect(await signInWithPassword()).toMatchObject({ localId: registrant.uid });
  });

  test('is verified when its signed-in owner proves the address', async () => {
    expect(await signInWithCode(registrant)).toMatchObject({ email_verified: true });
  });

  test('keeps its password after a wrong code', async () => {
    await submitCodes(createWrongCodes(1));

    expect(await signInWithPassword()).toMatchObject({ localId: registrant.uid });
  });
});

test('an account with a verified address keeps its password', async () => {
  const { uid } = await getAdminAuth().createUser({
    email,
    password: PASSWORD,
    emailVerified: true,
  });

  const { isPasswordRemoved } = await verifyCode();

  expect(isPasswordRemoved).toBe(false);
  expect(await signInWithPassword()).toMatchObject({ localId: uid });
});

test('a disabled account gets no token', async () => {
  await getAdminAuth().createUser({ email, disabled: true });

  await expectErrorCode(verifyCode(), ErrorCode.ACCOUNT_DELETED);
});
