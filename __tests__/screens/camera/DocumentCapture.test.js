import { router } from 'expo-router';
import { act, screen, userEvent } from 'expo-router/testing-library';
import { createFakeServices } from '../../support/createFakeServices';
import { advanceTimers, renderApp } from '../../support/renderApp';
import { createStripUri, seedDocument } from '../../support/seedDocument';

async function openCamera(services) {
  const app = await renderApp({ url: '/camera?mode=document', services });
  return { ...app, getScans: () => app.stores.scans.getState().scans };
}

async function press(name, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTimers(20);
}

test('the default title holds the date and time', async () => {
  const { getScans } = await openCamera();

  await press('Take photo');

  expect(getScans()[0].title).toMatch(/^Scan Jan 11, 2027.*12:00/);
});

test('adds several gallery images at once', async () => {
  const { services } = await openCamera();
  services.imagePicker.pickImages.mockResolvedValue([
    createStripUri(services),
    createStripUri(services),
  ]);

  await press('Choose a photo');

  expect(screen.getByRole('button', { name: 'Next, 2 pages' })).toBeOnTheScreen();
});

test('gallery images lead on to Crop when the camera is denied', async () => {
  const services = createFakeServices();
  services.cameraPermission.getStatus.mockResolvedValue('denied');
  services.imagePicker.pickImages.mockResolvedValue([createStripUri(services)]);
  await openCamera(services);
  await press('Choose a photo');

  await press('Next, 1 page');

  expect(screen.getByRole('heading', { name: 'Page 1 of 1' })).toBeOnTheScreen();
});

test('offers to resume an unfinished document', async () => {
  const services = createFakeServices();
  await seedDocument(services, { pageCount: 2 });
  await openCamera(services);

  await press('Resume');

  expect(screen.getByRole('button', { name: 'Next, 2 pages' })).toBeOnTheScreen();
});

test('refuses the 31st page with a message', async () => {
  const services = createFakeServices();
  await seedDocument(services, { pageCount: 30 });
  await openCamera(services);
  await press('Resume');

  await press('Take photo');

  expect(screen.getByText(/holds up to 30 pages/)).toBeOnTheScreen();
  expect(services.camera.capturePhoto).not.toHaveBeenCalled();
});

test.each([
  ['the close button', () => press('Close')],
  ['the system back action', () => act(async () => router.back())],
  ['another mode', () => press('Food', 'radio')],
])('field report 13: leaving by %s asks first', async (_name, leaveCamera) => {
  await openCamera();
  await press('Take photo');

  await leaveCamera();

  expect(screen.getByText('Leave this document?')).toBeOnTheScreen();
  expect(screen).toHavePathnameWithParams('/camera?mode=document');
});

test.each([
  ['Keep for later', 1],
  ['Discard page', 0],
])('"%s" leaves the camera with %i scans', async (choice, expectedCount) => {
  const { getScans } = await openCamera();
  await press('Take photo');
  await press('Close');

  await press(choice);

  expect(screen).toHavePathname('/');
  expect(getScans()).toHaveLength(expectedCount);
});
