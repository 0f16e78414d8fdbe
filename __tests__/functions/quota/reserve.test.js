import {
  createAnalysisHarness,
  JPEG_BASE64,
  START_TIME,
} from '../support/createAnalysisHarness.js';
import { postCallable } from '../support/postCallable.js';

let harness;
beforeEach(async () => {
  harness = await createAnalysisHarness();
});

async function startAndCancel(requestCount) {
  for (let index = 0; index < requestCount; index += 1) {
    await harness.callFunction('analyze', { requestId: `request-${index}` });
    await harness.callFunction('cancelAnalysis', { requestId: `request-${index}` });
  }
}

test.each(['analyze', 'translate', 'decodeVin'])('%s counts as one analysis', async (name) => {
  const { account } = await harness.callFunction(name);

  expect(account.usedToday).toBe(1);
});

test('fifty parallel calls by one free user let exactly ten through', async () => {
  const calls = Array.from({ length: 50 }, () => harness.callFunction('analyze'));

  const outcomes = await Promise.allSettled(calls);

  const errorCodes = outcomes
    .filter(({ reason }) => reason)
    .map(({ reason }) => reason.details.errorCode);
  expect(errorCodes).toEqual(Array(40).fill('QUOTA_EXCEEDED'));
  expect(await harness.getUsedToday()).toBe(10);
});

test('responds with 429 and the unchanged quota at the limit', async () => {
  await postCallable('getOrCreateAccount', harness.user, { timeZone: 'UTC' });
  await harness.setUserFields({ usedToday: 10, quotaResetAt: Number.MAX_SAFE_INTEGER });
  const data = {
    requestId: 'request',
    timeZone: 'UTC',
    mode: 'food',
    lang: 'en',
    images: [JPEG_BASE64],
  };

  const response = await postCallable('analyze', harness.user, data);

  expect(response).toMatchObject({
    status: 429,
    error: { details: { errorCode: 'QUOTA_EXCEEDED', account: { usedToday: 10 } } },
  });
});

test('lets a Premium user pass the free limit', async () => {
  await harness.setUserFields({ usedToday: 10, premiumUntil: START_TIME + 1 });

  expect((await harness.callFunction('analyze')).account.usedToday).toBe(11);
});

test('replies with a plan that changed during the analysis', async () => {
  harness.runDuringModelCall(() => harness.setUserFields({ premiumUntil: START_TIME + 1 }));

  expect((await harness.callFunction('analyze')).account.plan).toBe('premium');
});

test('rejects a repeated requestId without charging or refunding', async () => {
  await harness.callFunction('analyze', { requestId: 'request' });

  await expect(harness.callFunction('analyze', { requestId: 'request' })).rejects.toMatchObject({
    details: { errorCode: 'DUPLICATE_REQUEST', account: { usedToday: 1 } },
  });
});

describe('abuse limits', () => {
  const RATE_LIMITED = { code: 'failed-precondition', details: { errorCode: 'RATE_LIMITED' } };

  async function startTwentyAnalyses() {
    await harness.setUserFields({ premiumUntil: Number.MAX_SAFE_INTEGER });
    await Promise.all(Array.from({ length: 20 }, () => harness.callFunction('analyze')));
  }

  test('refuses the 21st start within a minute', async () => {
    await startTwentyAnalyses();
    harness.clock.now.mockReturnValue(START_TIME + 59_999);

    await expect(harness.callFunction('analyze')).rejects.toMatchObject(RATE_LIMITED);
  });

  test('allows the 21st start a minute later', async () => {
    await startTwentyAnalyses();
    harness.clock.now.mockReturnValue(START_TIME + 60_000);

    expect((await harness.callFunction('analyze')).account.usedToday).toBe(21);
  });

  test('refuses a start once refunds of completed requests equal dailyQuota', async () => {
    await startAndCancel(10);

    await expect(harness.callFunction('analyze')).rejects.toMatchObject(RATE_LIMITED);
  });

  test('forgets refunds of completed requests at the reset', async () => {
    await startAndCancel(10);
    harness.clock.now.mockReturnValue(Date.parse('2027-03-11T00:00Z'));

    expect((await harness.callFunction('analyze')).account.usedToday).toBe(1);
  });

  test('does not count refunds of failed requests', async () => {
    for (let index = 0; index < 10; index += 1) {
      harness.setNextAnswer({ isRecognized: false });
      await Promise.allSettled([harness.callFunction('analyze')]);
    }

    expect((await harness.callFunction('analyze')).account.usedToday).toBe(1);
  });
});
