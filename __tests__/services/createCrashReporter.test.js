import * as Sentry from '@sentry/react-native';
import { NativeModules } from 'react-native';
import { ErrorCode } from '../../functions/shared/errorCodes';
import { createCrashReporter } from '../../services/createCrashReporter';
import { AppError } from '../../utils/AppError';

// The native module receives each envelope and would upload it.
jest.mock('react-native', () => {
  const ReactNative = jest.requireActual('react-native');
  ReactNative.NativeModules.RNSentry = {
    initNativeSdk: jest.fn(async () => true),
    captureEnvelope: jest.fn(async () => true),
    fetchNativeRelease: async () => ({ id: 'app.kenlet', version: '1.0.0', build: '1' }),
    fetchNativeSdkInfo: async () => null,
    fetchNativeDeviceContexts: async () => ({
      contexts: { os: { name: 'iOS', version: '18.0' }, device: { name: 'secret phone name' } },
      breadcrumbs: [{ message: 'secret native breadcrumb' }],
      user: { id: 'secret-installation-id' },
    }),
    fetchModules: async () => null,
    fetchNativePackageName: () => null,
    disableNativeFramesTracking: () => undefined,
    closeNativeSdk: async () => undefined,
    addBreadcrumb: () => undefined,
    setContext: () => undefined,
    setExtra: () => undefined,
  };
  return ReactNative;
});

const { RNSentry } = NativeModules;
let crashReporter;

beforeAll(() => {
  // In development Sentry adds a symbolicator that calls Metro; a release has none.
  globalThis.__DEV__ = false;
  crashReporter = createCrashReporter({ dsn: 'https://key@sentry.invalid/1' });
});

afterAll(() => Sentry.close());

/** Resolves with the envelope that `report` sends, as text. */
function captureEnvelope(report) {
  return new Promise((resolve) => {
    RNSentry.captureEnvelope.mockImplementationOnce(async (base64) => {
      resolve(Buffer.from(base64, 'base64').toString());
      return true;
    });
    report();
  });
}

async function captureEvent(report) {
  const envelope = await captureEnvelope(report);
  return JSON.parse(envelope.split('\n')[2]);
}

test("sends an error's type, errorCode and stack positions", async () => {
  const error = new AppError(ErrorCode.FILE_MISSING, 'No such file');

  const event = await captureEvent(() => crashReporter.reportError(error));

  expect(event.tags).toEqual({ errorCode: ErrorCode.FILE_MISSING });
  expect(event.exception.values[0].type).toBe('AppError');
  expect(event.exception.values[0].stacktrace.frames.at(-1).lineno).toBeGreaterThan(0);
});

test.each([
  ['a file path', new Error('Cannot read file:///data/scans/secret.jpg')],
  ['an address', new TypeError('No user secret@example.com')],
  ['text that parses as a frame', new Error('Bad text\n    at my secret (/notes/secret.js:1:2)')],
  ['an image in the cause', new Error('Upload', { cause: new Error('data:image/jpeg;secret') })],
  ['a thrown object', { text: 'secret', secretKey: 1 }],
  ['a thrown string', 'secret note'],
])('omits %s', async (_description, error) => {
  const envelope = await captureEnvelope(() => crashReporter.reportError(error));

  expect(envelope).not.toContain('secret');
});

test('omits breadcrumbs and extras', async () => {
  Sentry.addBreadcrumb({ message: 'secret breadcrumb' });
  Sentry.setExtra('scanText', 'secret text');

  const envelope = await captureEnvelope(() => crashReporter.reportError(new RangeError('Bad')));

  expect(envelope).not.toContain('secret');
});

test("sends a scan's errorCode", async () => {
  const event = await captureEvent(() => crashReporter.reportErrorCode(ErrorCode.TIMEOUT));

  expect(event).toMatchObject({ message: 'TIMEOUT', tags: { errorCode: 'TIMEOUT' } });
});

test('replaces a value that is no ErrorCode', async () => {
  const event = await captureEvent(() => crashReporter.reportErrorCode('secret'));

  expect(event.message).toBe(ErrorCode.UNKNOWN);
});

test('turns off native crash events, which bypass the sanitizer', () => {
  expect(RNSentry.initNativeSdk.mock.calls[0][0].enableNativeCrashHandling).toBe(false);
});
