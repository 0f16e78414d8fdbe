import { randomUUID } from 'node:crypto';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import {
  createAccountHarness,
  createEmail,
  createEmailUser,
  expectErrorCode,
  HOUR_MS,
} from '../support/createAccountHarness.js';
import { createTestUser } from '../support/createTestUser.js';
import { readAllDocuments } from '../support/readAllDocuments.js';

let harness;
let caller;
let email;

beforeEach(async () => {
  harness = createAccountHarness();
  caller = await createTestUser();
  email = createEmail();
});

function issueEmailCode(data, options) {
  return harness.call('issueEmailCode', caller, { email, lang: 'en', ...data }, options);
}

async function issueCodesFromNewCallers(codeCount) {
  for (let index = 0; index < codeCount; index += 1) {
    await harness.issueCode(await createTestUser(), email);
  }
}

test.each([
  ['en', /^\d{6} is your Kenlet code$/, 'expires in 10 minutes'],
  ['es', /^\d{6} es tu código de Kenlet$/, 'caduca en 10 minutos'],
  ['es-MX', /^\d{6} es tu código de Kenlet$/, 'caduca en 10 minutos'],
  ['fr', /^\d{6} is your Kenlet code$/, 'expires in 10 minutes'],
])('mails six digits for lang %s', async (lang, subjectPattern, expectedText) => {
  await issueEmailCode({ lang });

  expect(harness.mailer.sendMail).toHaveBeenCalledWith({
    to: email,
    subject: expect.stringMatching(subjectPattern),
    text: expect.stringContaining(expectedText),
  });
});

test('normalizes capitals and surrounding spaces in email', async () => {
  await issueEmailCode({ email: `  ${email.toUpperCase()} ` });

  expect(harness.mailer.sendMail).toHaveBeenCalledWith(expect.objectContaining({ to: email }));
});

test.each([
  '',
  'ana',
  'ana@kenlet',
  'ana@kenlet.test, bo@kenlet.test',
  'ana@kenlet.test\r\nBcc: bo@kenlet.test',
  'Ana <ana@kenlet.test>',
  null,
])('refuses the address %j', async (invalidEmail) => {
  await expectErrorCode(issueEmailCode({ email: invalidEmail }), ErrorCode.EMAIL_INVALID);
});

test('refuses a call without an ID token', async () => {
  caller = null;

  await expectErrorCode(issueEmailCode(), ErrorCode.UNAUTHENTICATED);
});

test('replies the same whether or not the address has an account', async () => {
  const registeredUser = await createEmailUser();

  const replies = [await issueEmailCode(), await issueEmailCode({ email: registeredUser.email })];

  expect(replies).toEqual([{}, {}]);
});

test('stores neither the code nor the address', async () => {
  const code = await harness.issueCode(caller, email);

  const codeDocuments = (await readAllDocuments()).filter((json) => json.includes('/emailCodes/'));

  expect(codeDocuments).not.toHaveLength(0);
  expect(codeDocuments.join()).not.toMatch(new RegExp(`"${code}"|${email}`));
});

test('reports MAIL_UNAVAILABLE when the SMTP server fails', async () => {
  harness.mailer.sendMail.mockRejectedValue(new Error('Connection closed'));

  await expectErrorCode(issueEmailCode(), ErrorCode.MAIL_UNAVAILABLE);
});

describe('rate limits', () => {
  test('refuses the sixth code for one address in an hour', async () => {
    await issueCodesFromNewCallers(5);

    await expectErrorCode(issueEmailCode(), ErrorCode.RATE_LIMITED);
  });

  test('issues a code for that address in the next hour', async () => {
    await issueCodesFromNewCallers(5);
    harness.clock.advance(HOUR_MS);

    await expect(issueEmailCode()).resolves.toEqual({});
  });

  test('refuses the sixteenth code for one address in a day', async () => {
    for (let hourIndex = 0; hourIndex < 3; hourIndex += 1) {
      await issueCodesFromNewCallers(5);
      harness.clock.advance(HOUR_MS);
    }

    await expectErrorCode(issueEmailCode(), ErrorCode.RATE_LIMITED);
  });

  test('refuses the eleventh code for one caller in an hour', async () => {
    for (let index = 0; index < 10; index += 1) {
      await issueEmailCode({ email: createEmail() });
    }

    await expectErrorCode(issueEmailCode(), ErrorCode.RATE_LIMITED);
  });

  test('refuses a new caller past the limit of its IP address', async () => {
    harness = createAccountHarness({ getMaxEmailCodesPerIpPerHour: () => 1 });
    const ipAddress = randomUUID();
    await issueEmailCode({ email: createEmail() }, { ipAddress });
    caller = await createTestUser();

    await expectErrorCode(issueEmailCode({}, { ipAddress }), ErrorCode.RATE_LIMITED);
  });
});
