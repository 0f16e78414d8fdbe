import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, screen, userEvent } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { MAX_IMAGE_BYTES } from '../../../functions/shared/limits';
import ERRORS from '../../../locales/en/errors.json';
import { drawToImage } from '../../../utils/image/skiaImage';
import { seedColorScan } from '../../support/colors';
import { createFakeServices } from '../../support/createFakeServices';
import { advanceTimers, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const IMAGE_SIZE = { width: 400, height: 400 };
/** Shows the image at half a point per pixel, 50 points from the left edge. */
const STAGE_LAYOUT = { width: 300, height: 200 };

/** White, with 5×5 red pixels at the center, which a JPEG would blur, and a blue upper left corner. */
function createImageBytes() {
  const image = drawToImage(IMAGE_SIZE, (canvas) => {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color('#FF0000'));
    canvas.drawRect(Skia.XYWHRect(198, 198, 5, 5), paint);
    paint.setColor(Skia.Color('#14214D'));
    canvas.drawRect(Skia.XYWHRect(0, 0, 100, 100), paint);
  });
  return new Uint8Array(image.encodeToBytes());
}

async function importImage(services = createFakeServices(), bytes = createImageBytes()) {
  const app = await renderApp({ url: '/camera?mode=color', services });
  services.imagePicker.pickImages.mockResolvedValue([services.files.addCacheFile('a.png', bytes)]);
  await pressButton('Choose a photo');
  return app;
}

function fireGesture(testId, events) {
  fireEvent(screen.getByTestId('color-stage'), 'layout', { nativeEvent: { layout: STAGE_LAYOUT } });
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

async function saveColor(stores) {
  await pressButton('Save color');
  return stores.scans.getState().scans[0];
}

async function reanalyzeScan() {
  await pressButton('More actions');
  await pressButton('Re-analyze');
  await advanceTimers();
}

test('samples the center of the image before any JPEG encoding', async () => {
  await importImage();

  expect(screen.getByText('#FF0000')).toBeOnTheScreen();
});

test('turns the camera off behind the image', async () => {
  const { services } = await importImage();

  expect(services.camera.props).toBeNull();
});

test('a tap moves the crosshair to the pixel under it', async () => {
  const { stores } = await importImage();

  fireGesture('photo', [{ x: 70, y: 30 }]);

  expect(await saveColor(stores)).toMatchObject({
    samplePoint: { x: 40, y: 60 },
    result: { hex: '#14214D' },
  });
});

test('a drag past the edge stops at the last pixel', async () => {
  const { stores } = await importImage();

  fireGesture('crosshair', [
    { x: 70, y: 30 },
    { x: 80, y: 30 },
    { x: 900, y: -40 },
  ]);

  expect((await saveColor(stores)).samplePoint).toEqual({ x: 399, y: 0 });
});

test('an arrow button moves the crosshair by a fortieth of the image', async () => {
  const { stores } = await importImage();

  await pressButton('Move crosshair up');

  expect((await saveColor(stores)).samplePoint).toEqual({ x: 200, y: 190 });
});

test('a fine step moves the sampled area by one pixel', async () => {
  await importImage();
  await userEvent.press(screen.getByRole('switch', { name: 'Fine steps' }));

  await pressButton('Move crosshair right');

  expect(screen.getByText('#FF3333')).toBeOnTheScreen();
});

test('Back returns to the live camera', async () => {
  const { services } = await importImage();

  await pressButton('Back');

  expect(services.camera.props).toMatchObject({ purpose: 'color' });
});

test.each(['Back', 'Save color'])('"%s" leaves no temporary file', async (buttonName) => {
  const { services } = await importImage();

  await pressButton(buttonName);

  expect([...services.files.cache.keys()]).toEqual([]);
});

test('an unreadable image shows a message and keeps the camera', async () => {
  await importImage(createFakeServices(), new Uint8Array([1, 2, 3]));

  expect(screen.getByText(ERRORS.IMAGE_UNREADABLE)).toBeOnTheScreen();
  expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
});

test('stores a PNG above MAX_IMAGE_BYTES as a JPEG', async () => {
  const services = createFakeServices();
  const paddedBytes = new Uint8Array(MAX_IMAGE_BYTES + 1);
  paddedBytes.set(createImageBytes());
  jest.spyOn(services.images, 'createPng').mockResolvedValue({ bytes: paddedBytes });
  const { stores } = await importImage(services);

  const { imageUris } = await saveColor(stores);

  expect(imageUris).toEqual([expect.stringMatching(/\.jpg$/)]);
});

describe('re-analysis', () => {
  test('reopens the same pixels at the saved point', async () => {
    const { stores } = await importImage();
    await userEvent.press(screen.getByRole('switch', { name: 'Fine steps' }));
    await pressButton('Move crosshair right');
    await saveColor(stores);

    await reanalyzeScan();

    expect(screen).toHavePathname('/camera');
    expect(screen.getByText('#FF3333')).toBeOnTheScreen();
  });

  test('updates the scan and keeps its image', async () => {
    const { stores } = await importImage();
    const { id, imageUris } = await saveColor(stores);
    await reanalyzeScan();

    await pressButton('Move crosshair up');
    await saveColor(stores);

    expect(stores.scans.getState().scans).toMatchObject([
      { id, imageUris, result: { hex: '#FFFFFF' } },
    ]);
  });

  test('falls back to the camera when the saved image is missing', async () => {
    const services = createFakeServices();
    const { id } = await seedColorScan(services, '#FF0000', { imageUris: ['scans/missing.png'] });

    await renderApp({ url: `/camera?mode=color&scanId=${id}`, services });

    expect(screen.getByText(/The saved photo can't be opened/)).toBeOnTheScreen();
    expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
  });
});
