import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { createFakeServices } from '../../support/createFakeServices';
import { renderApp } from '../../support/renderApp';
import { createStripUri, seedDocument } from '../../support/seedDocument';
import { pressControl } from '../../support/userActions';

async function openCamera(services) {
  const app = await renderApp({ url: '/camera?mode=document', services });
  return { ...app, getScans: () => app.stores.scans.getState().scans };
}

test('the default title holds the date and time', async () => {
  const { getScans } = await openCamera();

  await pressControl('Take photo');

  expect(getScans()[0].title).toMatch(/^Scan Jan 11, 2027.*12:00/);
});

test('adds several gallery images at once', async () => {
  const { services } = await openCamera();
  services.imagePicker.pickImages.mockResolvedValue([
    createStripUri(services),
    createStripUri(services),
  ]);

  await pressControl('Choose a photo');

  expect(screen.getByRole('button', { name: 'Next, 2 pages' })).toBeOnTheScreen();
});

test('gallery images lead on to Crop when the camera is denied', async () => {
  const services = createFakeServices();
  services.cameraPermission.getStatus.mockResolvedValue('denied');
  services.imagePicker.pickImages.mockResolvedValue([createStripUri(services)]);
  await openCamera(services);
  await pressControl('Choose a photo');

  await pressControl('Next, 1 page');

  expect(screen.getByRole('heading', { name: 'Page 1 of 1' })).toBeOnTheScreen();
});

test('offers to resume an unfinished document', async () => {
  const services = createFakeServices();
  await seedDocument(services, { pageCount: 2 });
  await openCamera(services);

  await pressControl('Resume');

  expect(screen.getByRole('button', { name: 'Next, 2 pages' })).toBeOnTheScreen();
});

test('the offer to resume can be dismissed', async () => {
  const services = createFakeServices();
  await seedDocument(services);
  await openCamera(services);

  await pressControl('Not now');

  expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
});

test('refuses the 31st page with a message', async () => {
  const services = createFakeServices();
  await seedDocument(services, { pageCount: 30 });
  await openCamera(services);
  await pressControl('Resume');

  await pressControl('Take photo');

  expect(screen.getByText(/holds up to 30 pages/)).toBeOnTheScreen();
  expect(services.camera.capturePhoto).not.toHaveBeenCalled();
});

test.each([
  ['the close button', () => pressControl('Close')],
  ['the system back action', () => act(async () => router.back())],
  ['another mode', () => pressControl('Food', 'radio')],
])('field report 13: leaving by %s asks first', async (_name, leaveCamera) => {
  await openCamera();
  await pressControl('Take photo');

  await leaveCamera();

  expect(screen.getByText('Leave this document?')).toBeOnTheScreen();
  expect(screen).toHavePathnameWithParams('/camera?mode=document');
});

test.each([
  ['Keep for later', 1],
  ['Discard page', 0],
])('"%s" leaves the camera with %i scans', async (choice, expectedCount) => {
  const { getScans } = await openCamera();
  await pressControl('Take photo');
  await pressControl('Close');

  await pressControl(choice);

  expect(screen).toHavePathname('/');
  expect(getScans()).toHaveLength(expectedCount);
});
