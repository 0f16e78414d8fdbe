import { act, fireEvent, screen, userEvent } from 'expo-router/testing-library';
import { createFakeServices } from '../../support/createFakeServices';
import { advanceTimers, renderApp } from '../../support/renderApp';
import { createPhotoUri } from '../../support/seedScan';

const getButton = (name) => screen.getByRole('button', { name });
const getScans = ({ stores }) => stores.scans.getState().scans;

function renderCamera({ mode = 'food', permission = 'granted' } = {}) {
  const services = createFakeServices();
  services.cameraPermission.getStatus.mockResolvedValue(permission);
  return renderApp({ url: `/camera?mode=${mode}`, services });
}

async function takePages(pageCount) {
  await userEvent.press(screen.getByRole('switch', { name: 'Several pages' }));
  for (let index = 0; index < pageCount; index += 1) {
    await userEvent.press(getButton('Take photo'));
  }
}

test('opens the result of a photo', async () => {
  const app = await renderCamera();

  await userEvent.press(getButton('Take photo'));

  expect(screen).toHavePathname(`/result/${getScans(app)[0].id}`);
});

test('makes one scan from a double tap', async () => {
  const app = await renderCamera();
  const shutter = getButton('Take photo');

  fireEvent.press(shutter);
  fireEvent.press(shutter);
  await advanceTimers();

  expect(getScans(app)).toHaveLength(1);
});

/** Presses the shutter, and returns the function that lets the camera deliver the photo. */
async function startSlowPhoto(services) {
  let resolvePhoto;
  services.camera.capturePhoto.mockReturnValueOnce(
    new Promise((resolve) => (resolvePhoto = resolve)),
  );
  await userEvent.press(getButton('Take photo'));
  return () => act(async () => resolvePhoto(createPhotoUri(services)));
}

test('stays on Home when the camera is closed before its photo arrives', async () => {
  const { services } = await renderCamera();
  const deliverPhoto = await startSlowPhoto(services);
  await userEvent.press(getButton('Close'));

  await deliverPhoto();
  await advanceTimers();

  expect(screen).toHavePathname('/');
});

test('holds the analysis back while a page is being taken', async () => {
  const { services } = await renderCamera({ mode: 'study' });
  await takePages(1);

  await startSlowPhoto(services);

  expect(getButton('Analyze 1 page')).toBeDisabled();
});

test('removes the temporary photo', async () => {
  const { services } = await renderCamera();

  await userEvent.press(getButton('Take photo'));

  expect(services.files.cache.size).toBe(0);
});

test('refuses a file that is no image', async () => {
  const { services } = await renderCamera();
  services.imagePicker.pickImages.mockResolvedValue([
    services.files.addCacheFile('notes.jpg', new TextEncoder().encode('text')),
  ]);

  await userEvent.press(getButton('Choose a photo'));

  expect(screen.getByText(/isn't an image Kenlet can open/)).toBeOnTheScreen();
});

test('imports the images that the picker returned after Android restarted the activity', async () => {
  const services = createFakeServices();
  services.imagePicker.getPendingImages.mockResolvedValueOnce([createPhotoUri(services)]);

  const app = await renderApp({ url: '/camera?mode=food', services });

  expect(getScans(app)).toHaveLength(1);
});

test('turns the flash on', async () => {
  const { services } = await renderCamera();

  await userEvent.press(screen.getByRole('switch', { name: 'Flash' }));

  expect(services.camera.props.isLightOn).toBe(true);
});

test('switches the tool', async () => {
  await renderCamera();

  await userEvent.press(screen.getByRole('radio', { name: 'Math' }));

  expect(screen.getByRole('heading', { name: 'Math' })).toBeOnTheScreen();
});

test('sends several pages as one analysis', async () => {
  const { services } = await renderCamera({ mode: 'study' });
  await takePages(3);

  await userEvent.press(getButton('Analyze 3 pages'));

  expect(services.backend.analyze.mock.calls.map(([data]) => data.images.length)).toEqual([3]);
});

test('refuses a sixth page', async () => {
  const app = await renderCamera({ mode: 'ocr' });

  await takePages(6);

  expect(screen.getByText('One analysis takes up to 5 pages.')).toBeOnTheScreen();
  expect(getScans(app)[0].imageUris).toHaveLength(5);
});

test('explains before it asks for permission', async () => {
  await renderCamera({ permission: 'undetermined' });

  await userEvent.press(getButton('Continue'));

  expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
});

test('opens Settings when permission is denied', async () => {
  const { services } = await renderCamera({ permission: 'denied' });

  await userEvent.press(getButton('Open Settings'));

  expect(services.links.openSettings).toHaveBeenCalledTimes(1);
});

test('reads the permission again on foreground', async () => {
  const { services } = await renderCamera({ permission: 'denied' });
  services.cameraPermission.getStatus.mockResolvedValue('granted');

  await act(async () => services.appState.enterForeground());

  expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
});

test('restarts the camera after an error', async () => {
  const { services } = await renderCamera();
  act(() => services.camera.props.onError(new Error('Camera in use')));

  await userEvent.press(getButton('Try again'));

  expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
});
