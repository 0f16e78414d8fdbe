import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { createAnalysisFunctions } from '../../../functions/createAnalysisFunctions.js';
import { parseChatResponse } from '../../../functions/model/parseChatResponse.js';
import { DEFAULT_ABUSE_LIMITS } from '../../../functions/rateLimits/defaultAbuseLimits.js';
import { getUserReference } from '../../../functions/users/getUserReference.js';
import { createTestUser } from './createTestUser.js';
import { createChatResponse, MODEL_ANSWERS } from './modelAnswers.js';
import { runCallable } from './runCallable.js';

export const START_TIME = Date.parse('2027-03-10T15:00:00Z');
export const JPEG_BASE64 = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0xff, 0xd9]).toString('base64');

const DEFAULT_DATA = {
  analyze: { mode: 'food', lang: 'en', images: [JPEG_BASE64] },
  translate: { text: 'Closed tomorrow', targetLang: 'es' },
  decodeVin: { lang: 'en', vin: '1HGCM82633A004352' },
};

/** Passes a scripted answer through the production parser and the request's own schema. */
function answerModelRequest({ name, schema }, overrides) {
  const answer = { isRecognized: true, ...MODEL_ANSWERS[name], ...overrides };
  return parseChatResponse(createChatResponse(JSON.stringify(answer)), schema);
}

/** The analysis functions for one new user on the emulators, with an injected clock and model. */
export async function createAnalysisHarness({ abuseLimits, modelClient } = {}) {
  const user = await createTestUser();
  const deadlineController = new AbortController();
  const clock = {
    now: jest.fn(() => START_TIME),
    createTimeoutSignal: jest.fn(() => deadlineController.signal),
  };
  const generate = jest.fn(async (modelRequest) => answerModelRequest(modelRequest));
  const functions = createAnalysisFunctions({
    clock,
    modelClient: modelClient ?? { generate },
    getHashKey: () => 'test',
    getAbuseLimits: () => ({ ...DEFAULT_ABUSE_LIMITS, ...abuseLimits }),
  });

  function callFunction(name, data, { caller = user, ipAddress } = {}) {
    const fullData = { requestId: randomUUID(), timeZone: 'UTC', ...DEFAULT_DATA[name], ...data };
    return runCallable(functions[name], caller, fullData, { ipAddress });
  }

  return {
    user,
    clock,
    generate,
    callFunction,
    expireDeadline: () => deadlineController.abort(),

    setNextAnswer(overrides) {
      generate.mockImplementationOnce(async (modelRequest) =>
        answerModelRequest(modelRequest, overrides),
      );
    },

    /** Runs `task` while the next request waits for the model, which then answers normally. */
    runDuringModelCall(task) {
      generate.mockImplementationOnce(async (modelRequest) => {
        await task(modelRequest);
        return answerModelRequest(modelRequest);
      });
    },

    async setUserFields(fields) {
      await callFunction('getOrCreateAccount');
      await getUserReference(user.uid).update(fields);
    },

    async getUsedToday() {
      const { account } = await callFunction('getOrCreateAccount');
      return account.usedToday;
    },
  };
}
