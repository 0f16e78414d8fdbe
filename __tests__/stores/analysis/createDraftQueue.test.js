import { AppError } from '../../../utils/AppError';
import { advanceTimers, restartStores, startStores } from '../../support/startStores';
import { createDraft, getUsedCount, holdModelAnswer } from './analysisTestApp';

const DAY_MS = 24 * 60 * 60 * 1000;

let app;
const getStatus = (scanId) => app.stores.scans.getScan(scanId).status;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startStores();
  await advanceTimers();
});

async function capture() {
  const scanId = await createDraft(app);
  await app.stores.analysis.startAnalysis(scanId);
  return scanId;
}

function captureOffline() {
  app.services.connectivity.setOnline(false);
  return capture();
}

function captureAfter(errorCode) {
  app.services.backend.analyze.mockRejectedValueOnce(new AppError(errorCode));
  return capture();
}

function captureAtLimit() {
  app.services.backend.server.updateAccount({ usedToday: 10 });
  return capture();
}

test.each(['NETWORK_UNAVAILABLE', 'RATE_LIMITED', 'UNAUTHENTICATED'])(
  'keeps a draft after %s',
  async (errorCode) => {
    const scanId = await captureAfter(errorCode);

    expect(getStatus(scanId)).toBe('draft');
  },
);

test('analyzes each draft once on reconnect', async () => {
  const scanIds = [await captureOffline(), await captureOffline()];

  app.services.connectivity.setOnline(true);
  app.services.appState.enterForeground();
  await advanceTimers(60_000);

  expect(scanIds.map(getStatus)).toEqual(['done', 'done']);
  expect(getUsedCount(app)).toBe(2);
});

test('runs one draft at a time, oldest first', async () => {
  const scanIds = [await captureOffline(), await captureOffline()];
  holdModelAnswer(app);

  app.services.connectivity.setOnline(true);
  await advanceTimers(10_000);

  expect(scanIds.map(getStatus)).toEqual(['analyzing', 'draft']);
});

test('runs on foreground', async () => {
  const scanId = await captureAfter('NETWORK_UNAVAILABLE');

  app.services.appState.enterForeground();
  await advanceTimers();

  expect(getStatus(scanId)).toBe('done');
});

test('runs at launch', async () => {
  const scanId = await captureAfter('NETWORK_UNAVAILABLE');

  app = await restartStores(app);

  expect(getStatus(scanId)).toBe('done');
});

test('backs off while the server is unreachable', async () => {
  app.services.backend.analyze.mockRejectedValue(new AppError('NETWORK_UNAVAILABLE'));
  await capture();

  await advanceTimers(10 * 60_000);

  expect(app.services.backend.analyze.mock.calls.length).toBeGreaterThan(3);
  expect(app.services.backend.analyze.mock.calls.length).toBeLessThan(10);
});

test('pauses at the quota', async () => {
  await captureAtLimit();

  await advanceTimers(60 * 60_000);

  expect(app.services.backend.analyze).toHaveBeenCalledTimes(1);
});

test('resumes after the quota resets', async () => {
  const scanId = await captureAtLimit();

  app.services.clock.advanceTime(DAY_MS);
  await advanceTimers(5 * 60_000);

  expect(getStatus(scanId)).toBe('done');
});

test('resumes when Premium raises the quota', async () => {
  const scanId = await captureAtLimit();

  app.services.backend.server.signIn({ plan: 'premium' });
  await advanceTimers();

  expect(getStatus(scanId)).toBe('done');
});

test('leaves a multi-page capture that was not submitted', async () => {
  await app.stores.scans.createScan({ mode: 'study', title: 'Notes', isCapturing: true });

  await advanceTimers(60_000);

  expect(app.services.backend.analyze).not.toHaveBeenCalled();
});
