import { act, screen, userEvent } from 'expo-router/testing-library';
import { ErrorCode } from '../../../functions/shared/errorCodes';
import ERRORS from '../../../locales/en/errors.json';
import { AppError } from '../../../utils/AppError';
import { SAMPLING_PAUSE_MS } from '../../../utils/color/startSamplingLoop';
import { seedColorScan, setCameraColor } from '../../support/colors';
import { createFakeServices } from '../../support/createFakeServices';
import { advanceTimers, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const advanceSamples = () => advanceTimers(5 * SAMPLING_PAUSE_MS);

async function openCamera(services = createFakeServices()) {
  setCameraColor(services, '#FF0000');
  const app = await renderApp({ url: '/camera?mode=color', services });
  await advanceSamples();
  return app;
}

async function showColor(services, color) {
  setCameraColor(services, color);
  await advanceSamples();
}

async function countNextCaptures({ camera }) {
  camera.captureCenterPng.mockClear();
  await advanceSamples();
  return camera.captureCenterPng.mock.calls.length;
}

async function failCaptures({ camera }, errorCode = ErrorCode.CAPTURE_FAILED) {
  camera.captureCenterPng.mockRejectedValue(new AppError(errorCode, 'No frame'));
  await advanceSamples();
}

test('the HEX value follows the camera', async () => {
  const { services } = await openCamera();

  await showColor(services, '#14214D');

  expect(screen.getByText('#14214D')).toBeOnTheScreen();
});

test('a tap on the preview freezes the sample', async () => {
  const { services } = await openCamera();

  await userEvent.press(screen.getByTestId('color-preview', { includeHiddenElements: true }));
  await showColor(services, '#14214D');

  expect(screen.getByRole('button', { name: /^Red, #FF0000, Frozen/ })).toBeOnTheScreen();
});

test('a second tap resumes sampling', async () => {
  const { services } = await openCamera();
  await pressButton('Tap to freeze');

  await pressButton(/tap to resume/);
  await showColor(services, '#14214D');

  expect(screen.getByText('#14214D')).toBeOnTheScreen();
});

test('the shutter saves the frozen color, not the one in view', async () => {
  const { services, stores } = await openCamera();
  await pressButton('Tap to freeze');
  await showColor(services, '#14214D');

  await pressButton('Save color');

  expect(stores.scans.getState().scans).toMatchObject([
    { title: 'Red', result: { hex: '#FF0000' } },
  ]);
});

test.each([
  ['the sample is frozen', () => pressButton('Tap to freeze')],
  ['another screen has focus', () => pressButton('Palettes')],
  ['the mode changes', () => userEvent.press(screen.getByRole('radio', { name: 'Food' }))],
  ['the app is in the background', ({ appState }) => act(() => appState.enterBackground())],
])('sampling stops when %s', async (_description, interruptSampling) => {
  const { services } = await openCamera();

  await interruptSampling(services);

  expect(await countNextCaptures(services)).toBe(0);
});

test('sampling resumes in the foreground', async () => {
  const { services } = await openCamera();
  act(() => services.appState.enterBackground());

  await act(async () => services.appState.enterForeground());

  expect(await countNextCaptures(services)).toBeGreaterThan(0);
});

test('sampling and saving leave no files', async () => {
  const { services } = await openCamera();

  await pressButton('Save color');

  expect([...services.files.cache.keys(), ...services.files.documents.keys()]).toEqual([]);
});

test('repeated capture failures remove the stale value', async () => {
  const { services } = await openCamera();

  await failCaptures(services);

  expect(screen.queryByText('#FF0000')).toBeNull();
});

test('a tap retries after capture failures', async () => {
  const { services } = await openCamera();
  await failCaptures(services);
  setCameraColor(services, '#14214D');

  await pressButton(/tap to retry/);

  expect(screen.getByText('#14214D')).toBeOnTheScreen();
});

test('a full disk is named as the cause of failed captures', async () => {
  const { services } = await openCamera();

  await failCaptures(services, ErrorCode.STORAGE_FULL);

  expect(screen.getByText(ERRORS.STORAGE_FULL)).toBeOnTheScreen();
});

test('Palettes is reachable without camera permission', async () => {
  const services = createFakeServices();
  services.cameraPermission.getStatus.mockResolvedValue('denied');
  await openCamera(services);

  await pressButton('Palettes');

  expect(screen).toHavePathname('/palettes');
});

test.each([
  [{ title: 'Red' }, 'Navy'],
  [{ title: 'Front door', hasCustomTitle: true }, 'Front door'],
])('re-analysis of %j replaces the color and gives the title "%s"', async (fields, title) => {
  const services = createFakeServices();
  const { id } = await seedColorScan(services, '#FF0000', fields);
  setCameraColor(services, '#14214D');
  const { stores } = await renderApp({ url: `/camera?mode=color&scanId=${id}`, services });

  await pressButton('Save color');

  expect(stores.scans.getState().scans).toMatchObject([{ id, title, result: { hex: '#14214D' } }]);
});
