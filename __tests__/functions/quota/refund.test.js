import { getDatabase } from '../../../functions/firebaseAdmin.js';
import { getUserReference } from '../../../functions/users/getUserReference.js';
import { createAnalysisHarness } from '../support/createAnalysisHarness.js';
import { createTestUser } from '../support/createTestUser.js';
import { startScriptedModelServer } from '../support/startScriptedModelServer.js';

const REQUEST = { requestId: 'request' };
/** Above zero, so that a second refund would show. */
const INITIAL_COUNT = 3;

let harness;
let modelServer;

async function createHarness(options) {
  harness = await createAnalysisHarness(options);
  await harness.setUserFields({ usedToday: INITIAL_COUNT });
}

async function useModelServer(handler) {
  modelServer = await startScriptedModelServer(handler);
  await createHarness({ modelClient: modelServer.modelClient });
}

function cancelRequest(options) {
  return harness.callFunction('cancelAnalysis', REQUEST, options);
}

function expectRefundedFailure(errorCode) {
  return expect(harness.callFunction('analyze', REQUEST)).rejects.toMatchObject({
    details: { errorCode, account: { usedToday: INITIAL_COUNT } },
  });
}

beforeEach(() => createHarness());

afterEach(async () => {
  await modelServer?.stop();
  modelServer = undefined;
});

test('refunds a model failure exactly once, although the app also cancels', async () => {
  await useModelServer((_request, response) => response.sendStatus(500));
  await expectRefundedFailure('MODEL_UNAVAILABLE');

  expect((await cancelRequest()).account.usedToday).toBe(INITIAL_COUNT);
});

test('refunds a timeout exactly once, although the app also cancels', async () => {
  await useModelServer(() => harness.expireDeadline());
  await expectRefundedFailure('TIMEOUT');

  expect((await cancelRequest()).account.usedToday).toBe(INITIAL_COUNT);
});

test('sets the deadline to 40 seconds', async () => {
  await harness.callFunction('analyze');

  expect(harness.clock.createTimeoutSignal).toHaveBeenCalledWith(40_000);
});

test('refunds a cancel in flight exactly once and withholds the result', async () => {
  harness.runDuringModelCall(() => cancelRequest());

  await expectRefundedFailure('CANCELLED');
});

test('refunds once when the model fails after a cancel', async () => {
  harness.runDuringModelCall(async () => {
    await cancelRequest();
    throw new Error('The model crashed');
  });

  await expectRefundedFailure('SERVER_ERROR');
});

test('refunds a completed request once for several parallel cancels', async () => {
  await harness.callFunction('analyze', REQUEST);

  await Promise.all([cancelRequest(), cancelRequest(), cancelRequest()]);

  expect(await harness.getUsedToday()).toBe(INITIAL_COUNT);
});

test('blocks a request whose cancel arrived first', async () => {
  await cancelRequest();

  await expectRefundedFailure('CANCELLED');
  expect(harness.generate).not.toHaveBeenCalled();
});

test('refunds when nothing is recognized', async () => {
  harness.setNextAnswer({ isRecognized: false });

  await expectRefundedFailure('NOT_RECOGNIZED');
});

test('refunds invalid model output', async () => {
  harness.setNextAnswer({ steps: [] });

  await expectRefundedFailure('MODEL_OUTPUT_INVALID');
});

test("does not refund yesterday's request against today", async () => {
  await harness.callFunction('analyze', REQUEST);
  harness.clock.now.mockReturnValue(Date.parse('2027-03-11T00:00Z'));
  await harness.callFunction('analyze');

  expect((await cancelRequest()).account.usedToday).toBe(1);
});

test('ignores a cancel from another user', async () => {
  await harness.callFunction('analyze', REQUEST);

  await cancelRequest({ caller: await createTestUser() });

  expect(await harness.getUsedToday()).toBe(INITIAL_COUNT + 1);
});

test('does not re-create a record that was erased during the analysis', async () => {
  const userReference = getUserReference(harness.user.uid);
  harness.runDuringModelCall(() => getDatabase().recursiveDelete(userReference));

  await Promise.allSettled([harness.callFunction('analyze')]);

  expect((await userReference.get()).exists).toBe(false);
});
