import { createAnalysisHarness } from '../support/createAnalysisHarness.js';

let harness;
beforeEach(async () => {
  harness = await createAnalysisHarness();
});

test('returns the translation with the detected source language', async () => {
  const { result } = await harness.callFunction('translate', { sourceLang: null });

  expect(result).toEqual({ translatedText: 'Cerrado mañana', sourceLang: 'en', targetLang: 'es' });
});

test('counts a character outside the Basic Multilingual Plane once', async () => {
  const { account } = await harness.callFunction('translate', { text: '𠮷'.repeat(10_000) });

  expect(account.usedToday).toBe(1);
});

test.each([
  ['TEXT_EMPTY', { text: ' \n' }],
  ['TEXT_TOO_LONG', { text: 'a'.repeat(10_001) }],
  ['SAME_LANGUAGE', { sourceLang: 'es' }],
  ['INVALID_REQUEST', { targetLang: 'xx' }],
  ['INVALID_REQUEST', { text: 7 }],
])('refuses with %s at no cost', async (errorCode, data) => {
  await expect(harness.callFunction('translate', data)).rejects.toMatchObject({
    code: 'invalid-argument',
    details: { errorCode },
  });
  expect(await harness.getUsedToday()).toBe(0);
});

test.each([
  ['SAME_LANGUAGE', { sourceLang: 'es-MX' }],
  ['MODEL_OUTPUT_INVALID', { translatedText: '' }],
])('refunds %s after the model answers %j', async (errorCode, answer) => {
  harness.setNextAnswer(answer);

  await expect(harness.callFunction('translate')).rejects.toMatchObject({
    details: { errorCode, account: { usedToday: 0 } },
  });
});
